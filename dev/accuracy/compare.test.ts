import { compareMethods } from './compare';
import { getMeanFigure, scoreCycle } from './figures';
import { GROUPS } from './groups';

test('scoreCycle counts both missed and extra fertile days as wrong', () => {
  const mornings = Array.from({ length: 28 }, (_, index) => ({
    fertility: index + 1 >= 11 && index + 1 <= 17 ? 'fertile' : 'not_fertile',
    isConfirmed: false,
    nextPeriod: 30,
  }));
  const truth = { start: 0, cycleLength: 28, ovulationCycleDay: 14 };
  expect(scoreCycle(truth, { mornings, isConfirmed: false, ovulation: 14 })).toMatchObject({
    wrongDays: 5,
    daysShown: 7,
    sensitivity: 4 / 6,
    ovulationError: 1,
    periodError: 2,
  });
});

describe('on simulated regular women', () => {
  const figures = compareMethods(GROUPS[0], 8);
  const getFigure = (method, name) => getMeanFigure(figures[method], name);

  test.each(['Calendar', 'Thresholds alone'])('Morrow has fewer wrong days than: %s', (method) => {
    expect(getFigure('Morrow', 'wrongDays')).toBeLessThan(getFigure(method, 'wrongDays'));
  });

  test('no cycle is confirmed before ovulation', () => {
    expect(getFigure('Morrow', 'confirmedTooEarly')).toBe(0);
  });
});
