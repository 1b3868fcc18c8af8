import { toDay, toIsoDate } from './day';
import { getInstantAt, getLocalDay } from './zone';

test.each([
  ['America/Los_Angeles', '2026-05-09'],
  ['Pacific/Auckland', '2026-05-10'],
])('02:00 UTC on 2026-05-10 falls in %s on %s', (timeZone, expectedDate) => {
  expect(toIsoDate(getLocalDay(Date.parse('2026-05-10T02:00Z'), timeZone))).toBe(expectedDate);
});

test('resolves a time skipped by daylight saving to one hour later', () => {
  const instant = getInstantAt(toDay('2026-03-08'), '02:30', 'America/New_York');
  expect(instant).toBe(Date.parse('2026-03-08T03:30-04:00'));
});

test('names an unknown time zone in the error', () => {
  expect(() => getLocalDay(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});
