import { getMean } from '../math/statistics';
import type { Measurements } from '../nights/night-record';
import { listMeasuredValues, type Night } from '../nights/nights';
import {
  listOpeningSignals,
  meetsThreshold,
  OPENING_THRESHOLDS,
  TEMPERATURE_THRESHOLD,
  type Threshold,
} from './signals';

const STRAY_THRESHOLDS = [TEMPERATURE_THRESHOLD, ...OPENING_THRESHOLDS].map(
  (threshold): Threshold => ({ ...threshold, direction: 'either' }),
);

/** Signals count from cycle day 6, which has two baseline nights before it. */
const MIN_EARLIER_NIGHT_COUNT = 2;

function getMeans(nights: Night[]): Measurements {
  const means: Measurements = {};
  for (const { measurement } of OPENING_THRESHOLDS) {
    means[measurement] = getMean(listMeasuredValues(nights, measurement)) ?? undefined;
  }
  return means;
}

function hasStrayNight(nights: Night[]): boolean {
  return STRAY_THRESHOLDS.some((threshold) => {
    const values = listMeasuredValues(nights, threshold.measurement);
    const mean = getMean(values);
    return mean !== null && values.some((value) => meetsThreshold(threshold, value, mean));
  });
}

function omitOpeningNights(nights: Night[]): Night[] {
  const kept: Night[] = [];
  for (const night of nights) {
    const isOpening =
      kept.length >= MIN_EARLIER_NIGHT_COUNT &&
      listOpeningSignals(night, getMeans(kept)).length > 0;
    if (!isOpening) kept.push(night);
  }
  return kept;
}

/**
 * Whether none of one cycle's baseline nights strays from their mean by a rule's threshold. The
 * window can open inside the baseline range, and the nights that open it are signal, not noise.
 */
export function areNightsSteady(baselineNights: Night[]): boolean {
  return !hasStrayNight(baselineNights) || !hasStrayNight(omitOpeningNights(baselineNights));
}
