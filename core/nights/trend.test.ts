import { getTrendValue } from './trend';

const VALUES_BY_DAY = new Map([
  [1, 100],
  [2, 10],
  [8, 20],
  [9, 100],
]);

test('the trend averages the values among the 7 dates that end on the day', () => {
  expect(getTrendValue(VALUES_BY_DAY, 8)).toBe(15);
});

test('the trend is null after 7 dates without a value', () => {
  expect(getTrendValue(VALUES_BY_DAY, 16)).toBeNull();
});
