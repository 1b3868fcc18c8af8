import type { ParameterId } from './parameters';
import { convertTemperatureDeviation, type TemperatureUnit } from './temperature';

/** Presentation thresholds, not clinical ones. */
const NOTICEABLE_CHANGES: Record<ParameterId, number> = {
  temperature: 0.1,
  pulse: 1,
  hrv: 2,
  breathing: 0.2,
  sleep: 0.25,
  movement: 2,
  heatLoss: 1,
  perfusion: 0.05,
  bioImpedance: 5,
  sleepQuality: 3,
  stress: 3,
};

/** The smallest change that charts and insights treat as meaningful, in display units. */
export function getNoticeableChange(parameter: ParameterId, unit: TemperatureUnit): number {
  const change = NOTICEABLE_CHANGES[parameter];
  return parameter === 'temperature' ? convertTemperatureDeviation(change, unit) : change;
}
