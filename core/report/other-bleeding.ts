import { MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import { isBleeding } from '../cycles/flow';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { formatDay } from '../format/dates';
import { formatCount } from '../format/text';
import type { Pregnancy } from '../pregnancy/pregnancy';
import type { Day, DayRange } from '../time/day';
import type { CycleSummary } from './cycle-summary';

/** Null when she logged no bleeding in `ranges`. */
function describeBleeding(facts: FactTable, ranges: DayRange[], timing: string): string | null {
  const days = ranges
    .flatMap((range) => listFacts(facts, 'flow', range))
    .filter(({ value }) => isBleeding(value.flow))
    .map(getFactDay);
  const latestDay = days.at(-1);
  if (latestDay === undefined) return null;
  return `Bleeding or spotting ${timing}: ${formatCount(days.length, 'day')}, most recently ${formatDay(latestDay, 'withYear')}.`;
}

export function describeIntermenstrualBleeding(
  facts: FactTable,
  cycles: readonly CycleSummary[],
): string | null {
  const ranges = cycles.map(({ periodEnd, days }) => ({ first: periodEnd + 1, last: days.last }));
  return describeBleeding(facts, ranges, 'outside period days');
}

export function describePregnancyBleeding(
  facts: FactTable,
  { lastPeriodDay }: Pregnancy,
  lastDay: Day,
): string | null {
  const range = { first: lastPeriodDay + MIN_CYCLE_LENGTH, last: lastDay };
  return describeBleeding(facts, [range], 'during the pregnancy');
}
