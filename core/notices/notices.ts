import type { FactTable } from '../facts/fact-table';
import { deriveTrackingState } from '../status/daily-status';
import type { Day } from '../time/day';
import {
  findPositiveTestNotice,
  findTestDueNotice,
  findTryingDurationNotice,
} from './conception-notices';
import {
  findAbsentPeriodNotice,
  findCycleLengthNotice,
  findLongBleedNotice,
  listUnloggedPeriodNotices,
} from './cycle-notices';
import { isDismissed, type Notice } from './notice';
import { findSleepWindowNotice } from './sleep-window-notice';

function listModeNotices(facts: FactTable, today: Day): (Notice | null)[] {
  const tracking = deriveTrackingState(facts, today);
  // A positive test supersedes every notice about periods or trying to conceive.
  const positiveTest = findPositiveTestNotice(facts, today);
  if (positiveTest || tracking.mode !== 'cycle') return [positiveTest];
  return [
    findLongBleedNotice(facts, tracking.outlook, today),
    findAbsentPeriodNotice(facts, tracking.outlook, today),
    findTestDueNotice(facts, tracking.outlook, today),
    ...listUnloggedPeriodNotices(facts, today),
    findCycleLengthNotice(facts, today),
    findTryingDurationNotice(facts, today),
  ];
}

/** Returns the notices that she has not dismissed, highest priority first. */
export function listNotices(facts: FactTable, today: Day): Notice[] {
  return [...listModeNotices(facts, today), findSleepWindowNotice(facts, today)]
    .filter((notice) => notice !== null)
    .filter((notice) => !isDismissed(facts, notice));
}
