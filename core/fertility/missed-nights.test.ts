import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getDay,
  getOutlook,
  listCycleDays,
  listFertileCycleDays,
  SIGNAL_NIGHT,
  WARM_NIGHT,
} from '../../test/support/cycle-builder';

describe.each([
  ['steady', buildNights],
  ['noisy', buildNoisyNights],
])('when %s nights stop inside the window', (_, build) => {
  const facts = buildCycle([build(1, 13)]);

  test('the reason lists the missing nights', () => {
    expect(getOutlook(facts, 19).reason).toEqual({
      code: 'nights_missing',
      missingNights: listCycleDays(14, 19).map(getDay),
    });
  });

  test('the status stays Fertile until the period is due', () => {
    expect(listFertileCycleDays(facts, 35).filter((day) => day > 13)).toEqual(
      listCycleDays(14, 28),
    );
  });

  test('the status is then Unknown', () => {
    expect(getOutlook(facts, 29)).toMatchObject({
      fertility: 'unknown',
      reason: { code: 'period_due_unconfirmed' },
    });
  });

  test('the window does not grow while the period is overdue', () => {
    const { first, last } = getOutlook(facts, 60).window;
    expect(last - first).toBeLessThan(14);
  });
});

test('two warm nights followed by none leave the window open', () => {
  const facts = buildCycle([buildNights(1, 14), buildNights(15, 16, WARM_NIGHT)]);
  expect(listFertileCycleDays(facts, 24)).toEqual(listCycleDays(9, 24));
});

test('missing nights never make a long cycle Fertile for a month', () => {
  const facts = buildCycle([buildNights(1, 11), buildNights(12, 12, SIGNAL_NIGHT)], {
    typicalCycleLength: 70,
  });
  expect(listFertileCycleDays(facts, 70).length).toBeLessThan(28);
});
