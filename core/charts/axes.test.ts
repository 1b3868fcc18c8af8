import { toDayRange } from '../../test/support/fact-builders';
import { toIsoDate } from '../time/day';
import { getYDomain, listDateTicks, listRoundTicks } from './axes';

function buildChart(values, baseline = null) {
  return { series: [{ role: 'primary', values }], baseline };
}

describe('getYDomain', () => {
  test('stays near 35 across a gap', () => {
    expect(getYDomain(buildChart([35.1, null, 35.3]), 'temperature', 'C')).toEqual([
      expect.closeTo(34.89),
      expect.closeTo(35.51),
    ]);
  });

  test('does not magnify a flat series', () => {
    const [min, max] = getYDomain(buildChart([58, 58.1]), 'pulse', 'C');
    expect(max - min).toBeGreaterThan(5);
  });

  test('includes the baseline', () => {
    expect(getYDomain(buildChart([36, 36.1], 35.1), 'temperature', 'C')[0]).toBeLessThan(35.1);
  });

  test('does not go below zero for values that cannot', () => {
    expect(getYDomain(buildChart([0, 30]), 'stress', 'C')[0]).toBe(0);
  });
});

describe('listRoundTicks', () => {
  test.each([
    [7, [1, 2, 3, 4, 5, 6, 7]],
    [28, [5, 10, 15, 20, 25]],
    [99, [20, 40, 60, 80]],
  ])('labels a %i-day axis', (last, expected) => {
    expect(listRoundTicks({ first: 1, last }, 7)).toEqual(expected);
  });
});

describe('listDateTicks', () => {
  test('labels a half year on the first days of months', () => {
    expect(listDateTicks(toDayRange('2026-01-15', '2026-07-15'), 3).map(toIsoDate)).toEqual([
      '2026-02-01',
      '2026-04-01',
      '2026-06-01',
    ]);
  });

  test('labels a range inside one month', () => {
    expect(listDateTicks(toDayRange('2026-01-10', '2026-01-17'), 4)).toHaveLength(4);
  });
});
