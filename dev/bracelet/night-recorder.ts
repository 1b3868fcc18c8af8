import { DateTime, Duration, FixedOffsetZone, Interval } from 'luxon';
import type { FactValue } from '../../core/facts/fact';
import { sumValues } from '../../core/forecast/distribution';
import { roundDecimal } from '../../core/math/decimal';
import {
  MEASUREMENTS,
  type Measurement,
  type Measurements,
  type NightRecord,
} from '../../core/nights/night-record';

const MINUTES_PER_DAY = 1440;
const DURATIONS: Measurement[] = ['sleepMinutes', 'deepMin', 'lightMin', 'remMin', 'awakeMin'];

/** One continuous sleep, as the sensors saw it. Timestamps are ISO 8601 with an offset. */
export interface Sleep {
  start: string;
  end: string;
  measurements: Measurements;
}

export interface CountedSleep extends Sleep {
  validHours: number;
}

/** Minutes after local midnight. An end at or before the start is on the next date. */
interface MinuteWindow {
  startMinute: number;
  endMinute: number;
}

export interface RecorderSettings {
  /** Null until the first CONFIGURE; the simulator then uses the offset of each sleep. */
  utcOffsetMinutes: number | null;
  sleepWindow: MinuteWindow;
}

export type RecordedValues = Omit<NightRecord, 'deviceId'>;

export function toMinuteWindow({ start, end }: FactValue<'sleepWindow'>): MinuteWindow {
  return {
    startMinute: Duration.fromISOTime(start).as('minutes'),
    endMinute: Duration.fromISOTime(end).as('minutes'),
  };
}

function toLocalTime(timestamp: string, { utcOffsetMinutes }: RecorderSettings): DateTime {
  return utcOffsetMinutes === null
    ? DateTime.fromISO(timestamp, { setZone: true })
    : DateTime.fromISO(timestamp, { zone: FixedOffsetZone.instance(utcOffsetMinutes) });
}

export function getNightDate(sleep: Sleep, settings: RecorderSettings): string {
  return toLocalTime(sleep.end, settings).toFormat('yyyy-MM-dd', { locale: 'en' });
}

export function countSleep(sleep: Sleep, settings: RecorderSettings): CountedSleep {
  const { startMinute, endMinute } = settings.sleepWindow;
  const minutes = endMinute - startMinute + (endMinute > startMinute ? 0 : MINUTES_PER_DAY);
  const start = toLocalTime(sleep.start, settings);
  const sleepInterval = Interval.fromDateTimes(start, toLocalTime(sleep.end, settings));
  const overlaps = [-1, 0, 1].map((days) => {
    const windowStart = start.startOf('day').plus({ days, minutes: startMinute });
    return Interval.after(windowStart, { minutes }).intersection(sleepInterval);
  });
  const validHours = sumValues(overlaps.map((overlap) => overlap?.length('hours') ?? 0));
  return { ...sleep, validHours };
}

/** Durations add up. Other values are means weighted by valid hours, or plain means without any. */
function combineMeasurements(sleeps: CountedSleep[]): Measurements {
  const hasValidHours = sleeps.some((sleep) => sleep.validHours > 0);
  const combined: Measurements = {};
  for (const name of MEASUREMENTS) {
    const samples = sleeps.flatMap(({ measurements, validHours }) => {
      const value = measurements[name];
      return value === undefined ? [] : [{ value, weight: hasValidHours ? validHours : 1 }];
    });
    const totalWeight = sumValues(samples.map(({ weight }) => weight));
    if (DURATIONS.includes(name) && samples.length > 0) {
      combined[name] = sumValues(samples.map(({ value }) => value));
    } else if (totalWeight > 0) {
      const weightedSum = sumValues(samples.map(({ value, weight }) => value * weight));
      combined[name] = roundDecimal(weightedSum / totalWeight, 2);
    }
  }
  return combined;
}

export function summarizeSleeps(nightDate: string, sleeps: CountedSleep[]): RecordedValues {
  const getDuration = (sleep: Sleep) => Date.parse(sleep.end) - Date.parse(sleep.start);
  const longest = sleeps.reduce((left, right) =>
    getDuration(right) > getDuration(left) ? right : left,
  );
  return {
    nightDate,
    validHours: roundDecimal(sumValues(sleeps.map((sleep) => sleep.validHours)), 2),
    sleepStart: longest.start,
    sleepEnd: longest.end,
    ...combineMeasurements(sleeps),
  };
}
