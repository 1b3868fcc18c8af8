import { getSleepScore } from './sleep-score';

test.each([
  [{ sleepMinutes: 480, deepMin: 90, remMin: 102 }, 92],
  [{ sleepMinutes: 240, deepMin: 30, remMin: 30 }, 50],
  [{ sleepMinutes: 420, deepMin: 0, remMin: 0 }, 53], // 52.5 rounds up.
  [{ sleepMinutes: 600, deepMin: 75, remMin: 75 }, 80], // Sleep past 8 hours adds nothing.
  [{ sleepMinutes: 480, deepMin: 200, remMin: 200 }, 100],
])('%j scores %d', (measurements, score) => {
  expect(getSleepScore(measurements)).toBe(score);
});

test.each([{}, { sleepMinutes: 0, deepMin: 0, remMin: 0 }, { sleepMinutes: 440, deepMin: 80 }])(
  '%j has no score',
  (measurements) => {
    expect(getSleepScore(measurements)).toBeNull();
  },
);
