import { toDayRange } from '../../test/support/fact-builders';
import { toDay } from './day';
import { getMonth, getMonthRange, listWeeks } from './month';

test('February of a leap year has 29 days', () => {
  expect(getMonthRange(getMonth(toDay('2024-02-10')))).toEqual(
    toDayRange('2024-02-01', '2024-02-29'),
  );
});

test('January follows December', () => {
  expect(getMonth(toDay('2027-01-01'))).toBe(getMonth(toDay('2026-12-31')) + 1);
});

test.each([
  ['2027-02-01', '2027-02-01', 4],
  ['2026-03-01', '2026-02-23', 6],
])('the grid for %s starts on Monday %s and has %i weeks', (date, monday, weekCount) => {
  const weeks = listWeeks(getMonth(toDay(date)));
  expect(weeks[0].first).toBe(toDay(monday));
  expect(weeks).toHaveLength(weekCount);
});
