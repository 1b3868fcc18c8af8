import type { Night } from '../nights/nights';
import type { Day } from '../time/day';
import type { Vector } from './vector';

/** Earlier nights still carry the previous cycle's rise. */
export const FIRST_READING_CYCLE_DAY = 4;

export interface NightReading {
  cycleDay: number;
  day: Day;
  deviceId: string;
  /** An absent measurement is NaN. */
  signals: Vector;
}

/** HRV is on a log scale because both its noise and its cycle effect are proportional. */
export function createNightReading(night: Night, cycleStart: Day): NightReading {
  const { day, deviceId, skinTempC = NaN, pulseBpm = NaN, hrvMs = NaN, breathingRpm = NaN } = night;
  const signals: Vector = [skinTempC, pulseBpm, Math.log(hrvMs), breathingRpm];
  return { cycleDay: day - cycleStart + 1, day, deviceId, signals };
}
