import { buildFactTable, buildNightEdit } from '../../test/support/fact-builders';
import { createSettingEdit } from '../facts/settings';
import { toDay } from '../time/day';
import { getNight } from './nights';
import { getInsufficientReason, getSleepWindowHours } from './sleep-window';

function getReason(overrides, settingEdits = []) {
  const facts = buildFactTable([
    buildNightEdit('2026-03-12', { validHours: 3.5, ...overrides }),
    ...settingEdits,
  ]);
  return getInsufficientReason(facts, getNight(facts, toDay('2026-03-12')));
}

const DAY_SLEEP = {
  sleepStart: '2026-03-12T08:30:00+13:00',
  sleepEnd: '2026-03-12T15:30:00+13:00',
};

test('sleep from 08:30 to 15:30 is outside the default window, and a window is suggested', () => {
  expect(getReason(DAY_SLEEP)).toEqual({
    code: 'outside_sleep_window',
    suggestedWindow: { start: '04:00', end: '20:00' },
  });
});

test('day sleep is valid once the bracelet counts its hours', () => {
  expect(getReason({ ...DAY_SLEEP, validHours: 7 })).toBeNull();
});

test('a window that contains the sleep is not the reason', () => {
  const windowEdit = createSettingEdit('sleepWindow', { start: '04:00', end: '20:00' });
  expect(getReason(DAY_SLEEP, [windowEdit])).toEqual({ code: 'too_few_hours' });
});

test('UTC timestamps are read in her time zone', () => {
  const sleep = { sleepStart: '2026-03-11T23:30:00Z', sleepEnd: '2026-03-12T06:30:00Z' };
  expect(getReason(sleep, [createSettingEdit('timeZone', 'Asia/Tokyo')]).code).toBe(
    'outside_sleep_window',
  );
});

test.each([
  ['a short night', { sleepStart: '2026-03-12T02:00:00', sleepEnd: '2026-03-12T05:30:00' }],
  [
    'a long night with poor contact',
    { sleepStart: '2026-03-11T23:00:00', sleepEnd: '2026-03-12T07:00:00' },
  ],
  ['an afternoon nap', { sleepStart: '2026-03-12T14:00:00', sleepEnd: '2026-03-12T16:00:00' }],
  ['a record without times', {}],
])('%s has too few hours', (_description, sleep) => {
  expect(getReason(sleep)).toEqual({ code: 'too_few_hours' });
});

test.each([
  ['20:00', '12:00', 16],
  ['04:10', '08:10', 4],
  ['09:45', '10:15', 0.5],
  ['09:00', '09:00', 24],
])('a window from %s to %s lasts %d hours', (start, end, hours) => {
  expect(getSleepWindowHours({ start, end })).toBe(hours);
});
