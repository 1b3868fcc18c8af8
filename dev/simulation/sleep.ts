import type { Measurements } from '../../core/nights/night-record';
import type { Day } from '../../core/time/day';
import type { TimeOfDay } from '../../core/time/zone';
import type { Sleep } from '../bracelet/night-recorder';
import type { HormonalState } from '../bracelet/physiology';
import { simulateSleep } from '../bracelet/simulate-night';
import { BASELINE_HORMONAL_STATE } from './hormonal-state';

export const PHYSIOLOGY_SEED = 7;

/** The time at which she picks up the phone after a night's sleep. */
export const WAKE_TIME = '07:30';
const DAY_SLEEP_WAKE_TIME = '16:15';

export const SLEEP_KIND_LABELS = {
  natural: 'Follows her cycle',
  baseline: 'At her baseline',
  fertileSigns: 'Pulse +3 bpm, HRV −8%',
  warm: 'Temperature +0.25 °C',
  short: 'Short, 3.2 hours',
  daytime: 'By day, 08:30 to 15:30',
};

export type SleepKind = keyof typeof SLEEP_KIND_LABELS;

interface SleepContext {
  day: Day;
  timeZone: string;
  hormonalState: HormonalState;
  noiseScale: number;
}

export function getWakeTime(kind: SleepKind): TimeOfDay {
  return kind === 'daytime' ? DAY_SLEEP_WAKE_TIME : WAKE_TIME;
}

function overrideMeasurements(sleep: Sleep, overrides: Measurements): Sleep {
  return { ...sleep, measurements: { ...sleep.measurements, ...overrides } };
}

export function createSleep(kind: SleepKind, context: SleepContext): Sleep {
  const options = { ...context, seed: PHYSIOLOGY_SEED };
  const baseline = simulateSleep({
    ...options,
    hormonalState: BASELINE_HORMONAL_STATE,
    noiseScale: 0,
  });
  const { pulseBpm = 0, hrvMs = 0, skinTempC = 0 } = baseline.measurements;
  switch (kind) {
    case 'natural':
      return simulateSleep(options);
    case 'baseline':
      return baseline;
    case 'fertileSigns':
      return overrideMeasurements(baseline, { pulseBpm: pulseBpm + 3, hrvMs: hrvMs * 0.92 });
    case 'warm':
      return overrideMeasurements(baseline, { skinTempC: skinTempC + 0.25 });
    case 'short':
      return simulateSleep({ ...options, noiseScale: 0, bedtime: '03:38', wakeTime: '06:50' });
    case 'daytime':
      return simulateSleep({ ...options, noiseScale: 0, bedtime: '08:30', wakeTime: '15:30' });
  }
}
