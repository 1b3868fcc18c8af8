import { isAtLeast } from '../math/decimal';
import { getPercentChange } from '../math/statistics';
import type { Measurement, Measurements } from '../nights/night-record';
import type { SignalChange } from './outlook';

export interface Threshold {
  measurement: Measurement;
  size: number;
  unit: 'absolute' | 'percent';
  direction: 'up' | 'down' | 'either';
}

export const TEMPERATURE_THRESHOLD: Threshold = {
  measurement: 'skinTempC',
  size: 0.2,
  unit: 'absolute',
  direction: 'up',
};

export const OPENING_THRESHOLDS: Threshold[] = [
  { measurement: 'pulseBpm', size: 2, unit: 'absolute', direction: 'up' },
  { measurement: 'hrvMs', size: 5, unit: 'percent', direction: 'down' },
  { measurement: 'breathingRpm', size: 0.5, unit: 'absolute', direction: 'up' },
  { measurement: 'perfusionIndex', size: 5, unit: 'percent', direction: 'either' },
  { measurement: 'bioImpedanceOhm', size: 3, unit: 'percent', direction: 'either' },
];

const MIN_OPENING_SIGNAL_COUNT = 2;

export function meetsThreshold(
  { size, unit, direction }: Threshold,
  value: number,
  baseline: number,
): boolean {
  const change = unit === 'percent' ? getPercentChange(value, baseline) : value - baseline;
  if (direction === 'either') return isAtLeast(Math.abs(change), size);
  return isAtLeast(direction === 'up' ? change : -change, size);
}

/** The signals that meet their thresholds, or none when they are too few to open the window. */
export function listOpeningSignals(night: Measurements, means: Measurements): SignalChange[] {
  const signals: SignalChange[] = [];
  for (const threshold of OPENING_THRESHOLDS) {
    const { measurement } = threshold;
    const value = night[measurement];
    const baseline = means[measurement];
    if (value === undefined || baseline === undefined) continue;
    if (meetsThreshold(threshold, value, baseline)) signals.push({ measurement, value, baseline });
  }
  return signals.length >= MIN_OPENING_SIGNAL_COUNT ? signals : [];
}
