import { getHrvDropPercent, getStressLevel } from './stress';

test.each([
  [60, 'low'],
  [41.41, 'low'],
  [41.4, 'medium'], // Exactly 10% down.
  [34.5, 'medium'], // Exactly 25% down.
  [34.49, 'high'],
])('HRV of %d ms against a baseline of 46 ms is %s stress', (hrvMs, level) => {
  expect(getStressLevel(getHrvDropPercent(hrvMs, 46))).toBe(level);
});

test('HRV above the baseline is a drop of zero', () => {
  expect(getHrvDropPercent(60, 46)).toBe(0);
});
