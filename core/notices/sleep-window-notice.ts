import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { listNights } from '../nights/nights';
import { getInsufficientReason } from '../nights/sleep-window';
import type { Day } from '../time/day';
import type { Notice } from './notice';

const LOOKBACK_DAY_COUNT = 14;
const MIN_DISCARDED_NIGHT_COUNT = 2;

export function findSleepWindowNotice(facts: FactTable, today: Day): Notice | null {
  const reasons = listNights(facts, { first: today - LOOKBACK_DAY_COUNT + 1, last: today })
    .map((night) => getInsufficientReason(facts, night))
    .filter((reason) => reason?.code === 'outside_sleep_window');
  const latestReason = reasons.at(-1);
  if (!latestReason || reasons.length < MIN_DISCARDED_NIGHT_COUNT) return null;
  const { start, end } = getSetting(facts, 'sleepWindow');
  return {
    code: 'sleep_window',
    id: `sleep_window/${start}-${end}`.replaceAll(':', ''),
    nightCount: reasons.length,
    suggestedWindow: latestReason.suggestedWindow,
  };
}
