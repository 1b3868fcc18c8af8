import { getExpectedCycleLength } from '../cycles/cycle-length';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { getExpectedValue } from '../forecast/distribution';
import { MIN_OVULATION_CYCLE_DAY } from '../forecast/timing-prior';
import { learnPersonalModel } from '../forecast/personal-model';
import type { Day, DayRange } from '../time/day';
import { getWindowAround } from './derive-cycle';
import { deriveOutlook } from './derive-outlook';
import { getPeakRange } from './peak';

interface PredictedCycle {
  period: DayRange;
  window: DayRange;
  peak: DayRange;
  ovulation: Day;
}

/** The `count` cycles after the open one, the first starting with the next period. */
export function predictCycles(facts: FactTable, today: Day, count: number): PredictedCycle[] {
  const outlook = deriveOutlook(facts, today);
  if (!outlook?.nextPeriod) return [];
  const { cycle, nextPeriod } = outlook;
  const cycleLength = getExpectedCycleLength(facts, cycle);
  const lutealLength = getExpectedValue(learnPersonalModel(facts, cycle.start).usualLutealLength);
  const ovulationCycleDay = Math.max(
    Math.round(cycleLength - lutealLength),
    MIN_OVULATION_CYCLE_DAY,
  );
  const { typicalPeriodLength } = getSetting(facts, 'cycleSettings');

  return Array.from({ length: count }, (_, index) => {
    const start = nextPeriod.day + index * cycleLength;
    const ovulation = start + ovulationCycleDay - 1;
    return {
      period: { first: start, last: start + typicalPeriodLength - 1 },
      window: getWindowAround(ovulation, start),
      peak: getPeakRange(ovulation),
      ovulation,
    };
  });
}
