import { DateTime } from 'luxon';
import { toDay, toIsoDate, type Day } from './day';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A wall-clock time in HH:mm form. */
export type TimeOfDay = string;

export function getLocalDay(instant: Instant, timeZone: string): Day {
  const date = DateTime.fromMillis(instant, { zone: timeZone }).toISODate();
  if (date === null) throw new RangeError(`timeZone "${timeZone}" is not an IANA zone`);
  return toDay(date);
}

/** A time that a daylight-saving transition skips resolves to one hour later. */
export function getInstantAt(day: Day, time: TimeOfDay, timeZone: string): Instant {
  const dateTime = DateTime.fromISO(`${toIsoDate(day)}T${time}`, { zone: timeZone });
  if (!dateTime.isValid)
    throw new RangeError(`time "${time}" or timeZone "${timeZone}" is invalid`);
  return dateTime.toMillis();
}
