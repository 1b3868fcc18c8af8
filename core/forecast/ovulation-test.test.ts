import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  buildOvulationTest,
  getDay,
  getOutlook,
  listCycleDays,
  listFertileCycleDays,
  LUTEAL_NIGHT,
} from '../../test/support/cycle-builder';

const buildTests = (cycleDays, value) => cycleDays.map((day) => buildOvulationTest(day, value));

describe.each([
  ['steady', buildNights],
  ['noisy', buildNoisyNights],
])('a positive ovulation test on %s nights', (_, build) => {
  test.each([
    ['before', 12],
    ['inside', 19],
    ['after', 32],
  ])('%s the expected window puts ovulation on the next day and explains Peak', (_, testDay) => {
    const facts = buildCycle([build(1, testDay), buildOvulationTest(testDay)], {
      typicalCycleLength: 35,
    });
    expect(getOutlook(facts, testDay).reason).toEqual({
      code: 'peak_predicted',
      ovulation: getDay(testDay + 1),
      positiveTestDay: getDay(testDay),
    });
  });

  test('is given as the reason for a window that it opened', () => {
    const facts = buildCycle([build(1, 11), buildNights(12, 13), buildOvulationTest(12)], {
      typicalCycleLength: 35,
    });
    expect(getOutlook(facts, 13)).toMatchObject({
      fertility: 'fertile',
      reason: { code: 'opened_by_test', positiveTestDay: getDay(12) },
    });
  });

  test('replaces a longer surge that no rise followed', () => {
    const facts = buildCycle([build(1, 21), buildTests([12, 13, 21], 'positive')]);
    expect(getOutlook(facts, 21).ovulation.day).toBe(getDay(22));
  });

  test('repeated every day does not hold the window open', () => {
    const facts = buildCycle([build(1, 50), buildTests(listCycleDays(12, 50), 'positive')]);
    expect(listFertileCycleDays(facts, 50).length).toBeLessThanOrEqual(14);
  });

  test('after a confirmed rise reopens nothing', () => {
    const facts = buildCycle([build(1, 14), build(15, 25, LUTEAL_NIGHT), buildOvulationTest(25)]);
    expect(getOutlook(facts, 25).reason.code).toBe('confirmed');
  });
});

test('negative tests move ovulation later', () => {
  const facts = buildCycle(buildTests(listCycleDays(11, 15), 'negative'));
  expect(getOutlook(facts, 15).ovulation.day).toBeGreaterThan(
    getOutlook(buildCycle([]), 15).ovulation.day,
  );
});
