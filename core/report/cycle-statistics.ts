import { isCountedCycle } from '../cycles/cycle-length';
import { getCycleDay } from '../cycles/cycle-spans';
import { getMedian } from '../math/statistics';
import type { CycleSummary } from './cycle-summary';

/** In whole days. */
export interface Statistic {
  median: number;
  min: number;
  max: number;
  sampleCount: number;
}

/** A statistic is null when no cycle has a value for it. */
export interface CycleStatistics {
  cycleCount: number;
  /** The cycles with enough nights to show a temperature rise. */
  recordedCount: number;
  confirmedCount: number;
  cycleLength: Statistic | null;
  periodLength: Statistic | null;
  ovulationCycleDay: Statistic | null;
  lutealLength: Statistic | null;
}

function computeStatistic(samples: (number | null)[]): Statistic | null {
  const values = samples.filter((sample) => sample !== null);
  const median = getMedian(values);
  if (median === null) return null;
  return {
    median: Math.round(median),
    min: Math.min(...values),
    max: Math.max(...values),
    sampleCount: values.length,
  };
}

/** Uses the counted cycles among `summaries`, and only their confirmed ovulations. */
export function computeCycleStatistics(summaries: readonly CycleSummary[]): CycleStatistics {
  const cycles = summaries.filter(isCountedCycle);
  const ovulationCycleDays = cycles.flatMap((cycle) =>
    cycle.ovulation?.isConfirmed ? getCycleDay(cycle, cycle.ovulation.day) : [],
  );
  return {
    cycleCount: cycles.length,
    recordedCount: cycles.filter(({ hasTooFewNights }) => !hasTooFewNights).length,
    confirmedCount: ovulationCycleDays.length,
    cycleLength: computeStatistic(cycles.map(({ length }) => length)),
    periodLength: computeStatistic(cycles.map(({ periodLength }) => periodLength)),
    ovulationCycleDay: computeStatistic(ovulationCycleDays),
    lutealLength: computeStatistic(cycles.map(({ lutealLength }) => lutealLength)),
  };
}
