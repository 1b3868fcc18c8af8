import { formatList, formatSigned } from './text';

test.each([
  [0.25, '+0.25'],
  [-0.1, '−0.10'],
  [-0.001, '0.00'],
])('formats %d with its sign as "%s"', (value, expected) => {
  expect(formatSigned(value, 2)).toBe(expected);
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
