import CRC32 from 'crc-32';
import { DateTime } from 'luxon';
import type { FactValue } from '../../core/facts/fact';
import { DEFAULT_SETTINGS } from '../../core/facts/settings';
import type { Measurements, NightRecord } from '../../core/nights/night-record';
import { toIsoDate, type Day } from '../../core/time/day';
import { getInstantAt, type Instant, type TimeOfDay } from '../../core/time/zone';
import { createRandom } from '../random';
import { countSleep, summarizeSleeps, toMinuteWindow, type Sleep } from './night-recorder';
import { getHormonalEffect, type HormonalState, type HormonalEffect } from './physiology';

const MS_PER_MINUTE = 60_000;

interface SleepOptions {
  /** Determines the baseline levels and, with `day`, the noise of each night. */
  seed: number;
  /** The date on which the sleep ends. */
  day: Day;
  timeZone: string;
  hormonalState: HormonalState;
  /** Multiplies all night-to-night noise; 0 gives steady nights. */
  noiseScale?: number;
  bedtime?: TimeOfDay;
  wakeTime?: TimeOfDay;
}

type DrawNoise = (standardDeviation: number) => number;

function createNoiseSource(key: string, scale: number): DrawNoise {
  const random = createRandom(CRC32.str(key));
  return (standardDeviation) => random.drawNormal(0, scale * standardDeviation);
}

function simulateSensors(seed: number, effect: HormonalEffect, drawNoise: DrawNoise): Measurements {
  const drawTrait = createNoiseSource(`traits/${seed}`, 1);
  // One shared factor, as a late meal or a hard day moves several signals together.
  const strain = drawNoise(1);
  const skinTempShift = effect.skinTempC + 0.03 * strain + drawNoise(0.06);
  const hrvFactor = (1 + effect.hrvRatio) * Math.exp(-0.03 * strain + drawNoise(0.03));
  return {
    pulseBpm: 59 + drawTrait(3) + effect.pulseBpm + 0.8 * strain + drawNoise(0.6),
    breathingRpm: 14.5 + drawTrait(0.8) + effect.breathingRpm + 0.1 * strain + drawNoise(0.17),
    hrvMs: (52 + drawTrait(6)) * hrvFactor,
    skinTempC: 35.1 + drawTrait(0.2) + skinTempShift,
    heatLossIndex: 40 + drawTrait(3) + 6 * skinTempShift + drawNoise(1.2),
    perfusionIndex: (2.2 + drawTrait(0.2)) * (1 + effect.perfusionRatio + drawNoise(0.02)),
    bioImpedanceOhm: (510 + drawTrait(30)) * (1 + effect.bioImpedanceRatio + drawNoise(0.01)),
    movementIndex: Math.max(1, 17 + 0.3 * effect.awakeMin + strain + drawNoise(2.5)),
  };
}

function simulateSleepPhases(
  minutesInBed: number,
  effect: HormonalEffect,
  drawNoise: DrawNoise,
): Measurements {
  const awakeShare = ((26 + effect.awakeMin) / 480) * Math.exp(drawNoise(0.25));
  const awakeMin = Math.round(minutesInBed * Math.min(awakeShare, 0.5));
  const sleepMinutes = minutesInBed - awakeMin;
  const deepMin = Math.round(sleepMinutes * Math.max(0, 0.17 + drawNoise(0.022)));
  const remMin = Math.round(sleepMinutes * Math.max(0, 0.22 + drawNoise(0.025)));
  return { sleepMinutes, deepMin, lightMin: sleepMinutes - deepMin - remMin, remMin, awakeMin };
}

function formatTimestamp(instant: Instant, timeZone: string): string {
  const dateTime = DateTime.fromMillis(instant, { zone: timeZone, locale: 'en' });
  return dateTime.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

/** The same options always give the same sleep, whatever was simulated before. */
export function simulateSleep({
  seed,
  day,
  timeZone,
  hormonalState,
  noiseScale = 1,
  bedtime = '23:00',
  wakeTime = '06:50',
}: SleepOptions): Sleep {
  const drawNoise = createNoiseSource(`night/${seed}/${day}/${bedtime}`, noiseScale);
  const drawShiftMs = (minutes: number) => Math.round(drawNoise(minutes)) * MS_PER_MINUTE;
  const effect = getHormonalEffect(hormonalState);
  const plannedStart = getInstantAt(bedtime < wakeTime ? day : day - 1, bedtime, timeZone);
  const end = getInstantAt(day, wakeTime, timeZone) + drawShiftMs(12);
  const start = Math.min(plannedStart + drawShiftMs(20), end - 10 * MS_PER_MINUTE);
  return {
    start: formatTimestamp(start, timeZone),
    end: formatTimestamp(end, timeZone),
    measurements: {
      ...simulateSensors(seed, effect, drawNoise),
      ...simulateSleepPhases((end - start) / MS_PER_MINUTE, effect, drawNoise),
    },
  };
}

/** The record that a bracelet would report for `simulateSleep(options)`. */
export function simulateNight(
  options: SleepOptions & { serial: string; sleepWindow?: FactValue<'sleepWindow'> },
): NightRecord {
  const sleepWindow = toMinuteWindow(options.sleepWindow ?? DEFAULT_SETTINGS.sleepWindow);
  const sleep = countSleep(simulateSleep(options), { utcOffsetMinutes: null, sleepWindow });
  return { deviceId: options.serial, ...summarizeSleeps(toIsoDate(options.day), [sleep]) };
}
