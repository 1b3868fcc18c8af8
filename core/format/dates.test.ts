import { toDay } from '../time/day';
import { formatDayRange, formatRelativeDay, formatRelativeInstant } from './dates';

test.each([
  ['2024-03-12', '2024-03-12', '12 Mar 2024'],
  ['2024-03-12', '2024-03-15', '12–15 Mar 2024'],
  ['2024-02-28', '2024-03-03', '28 Feb – 3 Mar 2024'],
  ['2023-12-30', '2024-01-02', '30 Dec 2023 – 2 Jan 2024'],
])('formats the range from %s to %s as "%s"', (first, last, expected) => {
  expect(formatDayRange({ first: toDay(first), last: toDay(last) }, 'withYear')).toBe(expected);
});

test.each([
  ['2024-03-11', 'yesterday'],
  ['2024-03-12', 'today'],
  ['2024-03-13', 'tomorrow'],
  ['2024-03-14', 'on Thu 14 Mar'],
])('on 2024-03-12, formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDay(toDay(date), toDay('2024-03-12'))).toBe(expected);
});

test('formats an instant in the given time zone', () => {
  const instant = Date.parse('2024-03-11T18:05Z');
  expect(formatRelativeInstant(instant, 'Pacific/Auckland', toDay('2024-03-12'))).toBe(
    'today at 07:05',
  );
});
