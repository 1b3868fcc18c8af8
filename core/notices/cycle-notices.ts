import { listBleeds } from '../cycles/bleeds';
import {
  getCycleLength,
  isCountedCycle,
  listRecentCycles,
  RECENT_CYCLE_COUNT,
  type ClosedCycleSpan,
} from '../cycles/cycle-length';
import { listCycleSpans } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import type { Outlook } from '../fertility/outlook';
import { getMedian } from '../math/statistics';
import { listRejections } from '../periods/period-confirmation';
import { getRangeLength, toIsoDate, type Day } from '../time/day';
import { isDismissed, GUIDANCE_SOURCES, type Notice } from './notice';

export const USUAL_CYCLE_LENGTH = { min: 24, max: 38 };
const MIN_UNUSUAL_CYCLE_COUNT = 3;
export const MAX_USUAL_BLEED_DAYS = 8;
const NO_RECENT_PERIOD_DAYS = 90;
const UNANSWERED_OVERDUE_DAYS = 14;

/** Just under 2, because two shorter-than-usual cycles can also merge into one. */
const UNLOGGED_PERIOD_LENGTH_RATIO = 1.75;

type UnloggedPeriodNotice = Extract<Notice, { code: 'unlogged_period' }>;

function findUnloggedPeriodNotice(
  facts: FactTable,
  cycle: ClosedCycleSpan,
  recentCycles: ClosedCycleSpan[],
): UnloggedPeriodNotice | null {
  const { typicalCycleLength, isIrregular } = getSetting(facts, 'cycleSettings');
  const otherLengths = recentCycles.filter((other) => other !== cycle).map(getCycleLength);
  const usualLength = Math.round(getMedian(otherLengths) ?? typicalCycleLength);
  const referenceLength = isIrregular ? Math.max(typicalCycleLength, ...otherLengths) : usualLength;
  if (getCycleLength(cycle) < referenceLength * UNLOGGED_PERIOD_LENGTH_RATIO) return null;
  return {
    code: 'unlogged_period',
    id: `unlogged_period/${toIsoDate(cycle.start)}`,
    cycle: { first: cycle.start, last: cycle.end },
    usualLength,
    likelyStart: cycle.start + usualLength,
  };
}

export function listUnloggedPeriodNotices(facts: FactTable, today: Day): UnloggedPeriodNotice[] {
  const cycles = listRecentCycles(facts, today);
  return cycles.flatMap((cycle) => findUnloggedPeriodNotice(facts, cycle, cycles) ?? []).reverse();
}

/** A cycle older than her recent ones is compared with the cycles that follow it. */
export function findUnloggedPeriodQuestion(
  facts: FactTable,
  cycleStart: Day,
  today: Day,
): UnloggedPeriodNotice | null {
  const laterCycles = listCycleSpans(facts).filter(
    (span) => span.start >= cycleStart && isCountedCycle(span),
  );
  const notices = listUnloggedPeriodNotices(facts, laterCycles[RECENT_CYCLE_COUNT]?.start ?? today);
  return (
    notices.find((notice) => notice.cycle.first === cycleStart && !isDismissed(facts, notice)) ??
    null
  );
}

export function findCycleLengthNotice(facts: FactTable, today: Day): Notice | null {
  const { min, max } = USUAL_CYCLE_LENGTH;
  const lengths = listRecentCycles(facts, today).map(getCycleLength);
  const unusualCount = lengths.filter((length) => length < min || length > max).length;
  if (unusualCount < MIN_UNUSUAL_CYCLE_COUNT) return null;
  return {
    code: 'unusual_cycle_lengths',
    // The id has no date, so one dismissal applies to every later cycle.
    id: 'unusual_cycle_lengths',
    source: GUIDANCE_SOURCES.figo,
    unusualCount,
    cycleCount: lengths.length,
  };
}

export function findLongBleedNotice(
  facts: FactTable,
  { cycle }: Outlook,
  today: Day,
): Notice | null {
  const bleed = listBleeds(facts, { first: cycle.start, last: today }).findLast(
    (candidate) => getRangeLength(candidate) > MAX_USUAL_BLEED_DAYS,
  );
  if (!bleed) return null;
  return {
    code: 'long_bleed',
    id: `long_bleed/${toIsoDate(bleed.first)}`,
    source: GUIDANCE_SOURCES.figo,
    dayCount: getRangeLength(bleed),
  };
}

/** Only a rejected confirmation shows that an overdue period is late and not just unlogged. */
function isPeriodLikelyUnlogged(facts: FactTable, outlook: Outlook, today: Day): boolean {
  if (outlook.nextPeriod === null) return true;
  const isUnanswered = listRejections(facts, outlook.cycle, today).length === 0;
  return isUnanswered && today - outlook.periodDueDay >= UNANSWERED_OVERDUE_DAYS;
}

/** Asks about unlogged periods first, so coming back after months away raises no health notice. */
export function findAbsentPeriodNotice(
  facts: FactTable,
  outlook: Outlook,
  today: Day,
): Notice | null {
  const lastPeriodDay = outlook.cycle.start;
  const date = toIsoDate(lastPeriodDay);
  const question: Notice = {
    code: 'missing_periods',
    id: `missing_periods/${date}`,
    lastPeriodDay,
  };
  if (isPeriodLikelyUnlogged(facts, outlook, today) && !isDismissed(facts, question))
    return question;

  const dayCount = today - lastPeriodDay;
  if (dayCount < NO_RECENT_PERIOD_DAYS) return null;
  return {
    code: 'no_recent_period',
    id: `no_recent_period/${date}`,
    source: GUIDANCE_SOURCES.aafp,
    dayCount,
  };
}
