import { buildCycle, getDay } from '../../test/support/cycle-builder';
import { predictCycles } from './predict-cycles';

describe('predictCycles', () => {
  test('repeats her cycle length from the next period', () => {
    const cycles = predictCycles(buildCycle([], { previousLengths: [30, 30] }), getDay(5), 3);
    expect(cycles.map(({ period }) => period.first)).toEqual([31, 61, 91].map(getDay));
  });

  test('places the window and Peak around ovulation', () => {
    expect(predictCycles(buildCycle([]), getDay(5), 1)).toEqual([
      {
        period: { first: getDay(29), last: getDay(33) },
        window: { first: getDay(38), last: getDay(44) },
        peak: { first: getDay(41), last: getDay(42) },
        ovulation: getDay(43),
      },
    ]);
  });

  test('predicts nothing once the period is long overdue', () => {
    expect(predictCycles(buildCycle([]), getDay(120), 3)).toEqual([]);
  });
});
