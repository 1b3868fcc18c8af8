import { listParameterValues } from '../charts/nightly-series';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { isAtLeast } from '../math/decimal';
import { getMean } from '../math/statistics';
import type { DayRange } from '../time/day';
import { getNoticeableChange } from '../units/noticeable-change';
import type { ParameterId } from '../units/parameters';

export const MIN_INSIGHT_CYCLE_COUNT = 2;
const MIN_PHASE_NIGHT_COUNT = 3;

/** A change within this many standard errors of zero could be night-to-night noise. */
const MIN_STANDARD_ERRORS = 2.5;

/** Two parts of one cycle. */
interface PhasePair {
  reference: DayRange;
  phase: DayRange;
}

interface Estimate {
  mean: number;
  /** The variance of `mean`, not of the values. */
  variance: number;
}

function estimateMean(facts: FactTable, parameter: ParameterId, range: DayRange): Estimate | null {
  const values = listParameterValues(facts, parameter, range);
  const mean = getMean(values);
  if (mean === null || values.length < MIN_PHASE_NIGHT_COUNT) return null;
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return { mean, variance: sumOfSquares / (values.length - 1) / values.length };
}

/**
 * The mean change from `reference` to `phase`, taken within each cycle so that drift between cycles
 * does not count. Null when too few cycles have enough nights; `change` is null when it is unclear.
 */
export function measurePhaseChange(
  facts: FactTable,
  parameter: ParameterId,
  pairs: PhasePair[],
): { change: number | null; cycleCount: number } | null {
  const differences = pairs.flatMap((pair): Estimate[] => {
    const reference = estimateMean(facts, parameter, pair.reference);
    const phase = estimateMean(facts, parameter, pair.phase);
    if (!reference || !phase) return [];
    return [{ mean: phase.mean - reference.mean, variance: phase.variance + reference.variance }];
  });
  const cycleCount = differences.length;
  const change = getMean(differences.map(({ mean }) => mean));
  if (change === null || cycleCount < MIN_INSIGHT_CYCLE_COUNT) return null;

  const standardError =
    Math.sqrt(differences.reduce((sum, { variance }) => sum + variance, 0)) / cycleCount;
  const noticeableChange = getNoticeableChange(parameter, getSetting(facts, 'temperatureUnit'));
  const minChange = Math.max(noticeableChange, MIN_STANDARD_ERRORS * standardError);
  return { change: isAtLeast(Math.abs(change), minChange) ? change : null, cycleCount };
}
