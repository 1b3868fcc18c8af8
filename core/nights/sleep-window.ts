import { DateTime, Duration } from 'luxon';
import type { FactValue } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import type { Day } from '../time/day';
import type { TimeOfDay } from '../time/zone';
import { listNights, MIN_VALID_HOURS, type Night } from './nights';

const HOURS_PER_DAY = 24;

/** The length of the default window, 20:00 to 12:00. */
const SUGGESTED_WINDOW_HOURS = 16;
const SUGGESTION_DAY_COUNT = 14;

export type SleepWindow = FactValue<'sleepWindow'>;

export type InsufficientReason =
  { code: 'too_few_hours' } | { code: 'outside_sleep_window'; suggestedWindow: SleepWindow };

/** In hours since the local midnight before `start`, so `end` may exceed 24. */
interface HourInterval {
  start: number;
  end: number;
}

function getSleepInterval({ sleepStart, sleepEnd }: Night, timeZone: string): HourInterval | null {
  if (!sleepStart || !sleepEnd) return null;
  // A UTC timestamp carries no local offset, so it is read in her current zone.
  const options = { zone: timeZone, setZone: !sleepStart.endsWith('Z') };
  const startTime = DateTime.fromISO(sleepStart, options);
  const start = startTime.hour + startTime.minute / 60;
  return { start, end: start + DateTime.fromISO(sleepEnd, options).diff(startTime).as('hours') };
}

/** A window whose `end` equals its `start` lasts 24 hours. */
export function getSleepWindowHours({ start, end }: SleepWindow): number {
  const hours = Duration.fromISOTime(end).minus(Duration.fromISOTime(start)).as('hours');
  return hours > 0 ? hours : hours + HOURS_PER_DAY;
}

function getHoursInWindow(sleep: HourInterval, window: SleepWindow): number {
  const start = Duration.fromISOTime(window.start).as('hours');
  const end = start + getSleepWindowHours(window);
  return [-HOURS_PER_DAY, 0, HOURS_PER_DAY]
    .map((offset) => Math.min(sleep.end, end + offset) - Math.max(sleep.start, start + offset))
    .reduce((sum, overlap) => sum + Math.max(0, overlap), 0);
}

function formatHour(hour: number): TimeOfDay {
  return `${String((hour + HOURS_PER_DAY) % HOURS_PER_DAY).padStart(2, '0')}:00`;
}

function createCenteredWindow(sleep: HourInterval): SleepWindow {
  const start = Math.round((sleep.start + sleep.end - SUGGESTED_WINDOW_HOURS) / 2);
  return { start: formatHour(start), end: formatHour(start + SUGGESTED_WINDOW_HOURS) };
}

/** Null for a valid night. */
export function getInsufficientReason(facts: FactTable, night: Night): InsufficientReason | null {
  if (night.quality === 'valid') return null;
  const sleep = getSleepInterval(night, getSetting(facts, 'timeZone'));
  const isOutsideWindow =
    sleep !== null &&
    sleep.end - sleep.start >= MIN_VALID_HOURS &&
    getHoursInWindow(sleep, getSetting(facts, 'sleepWindow')) < MIN_VALID_HOURS;
  return isOutsideWindow
    ? { code: 'outside_sleep_window', suggestedWindow: createCenteredWindow(sleep) }
    : { code: 'too_few_hours' };
}

/** One for each recent night that fell outside her sleep window, oldest first. */
export function listSuggestedWindows(facts: FactTable, today: Day): SleepWindow[] {
  return listNights(facts, { first: today - SUGGESTION_DAY_COUNT + 1, last: today })
    .map((night) => getInsufficientReason(facts, night))
    .filter((reason) => reason?.code === 'outside_sleep_window')
    .map((reason) => reason.suggestedWindow);
}
