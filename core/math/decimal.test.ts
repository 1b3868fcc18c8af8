import { isAtLeast, isAtMost, roundDecimal } from './decimal';
import { getPercentChange } from './statistics';

test('at every baseline, a rise of 0.2 °C reaches the threshold and 0.19 does not', () => {
  for (let hundredths = 3000; hundredths <= 3900; hundredths++) {
    const baseline = hundredths / 100;
    expect(isAtLeast((hundredths + 20) / 100 - baseline, 0.2)).toBe(true);
    expect(isAtLeast((hundredths + 19) / 100 - baseline, 0.2)).toBe(false);
  }
});

test.each([
  [43.7, true],
  [43.71, false],
])('%d against a baseline of 46 is down 5%% or more: %s', (value, expected) => {
  expect(isAtMost(getPercentChange(value, 46), -5)).toBe(expected);
});

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [35.3 - 35.1, 0.2],
  [-0.001, 0],
])('%d rounds to %d at two decimals', (value, expected) => {
  expect(roundDecimal(value, 2)).toBe(expected);
});
