import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  FEVER_NIGHT,
  getDay,
  getOutlook,
  LUTEAL_NIGHT,
  WARM_NIGHT,
} from '../../test/support/cycle-builder';

describe('confirmation on steady nights', () => {
  const isConfirmedBy = (...nights) =>
    getOutlook(buildCycle([buildNights(1, 14), ...nights]), 20).cycle.fertileConfirmed;
  const buildWarmNights = (...cycleDays) =>
    cycleDays.flatMap((cycleDay) => buildNights(cycleDay, cycleDay, WARM_NIGHT));

  test('three nights at +0.25 °C date ovulation and end the window', () => {
    expect(
      getOutlook(buildCycle([buildNights(1, 14), buildWarmNights(15, 16, 17)]), 17),
    ).toMatchObject({
      fertility: 'not_fertile',
      reason: { code: 'confirmed', warmNights: [15, 16, 17].map(getDay) },
      cycle: { fertileConfirmed: true, ovulationEstimate: getDay(14), fertileEnd: getDay(15) },
    });
  });

  test('the status is Fertile until the third warm night', () => {
    expect(getOutlook(buildCycle([buildNights(1, 14), buildWarmNights(15, 16)]), 16)).toMatchObject(
      {
        fertility: 'fertile',
        reason: { code: 'rise_started', warmNights: [15, 16].map(getDay) },
      },
    );
  });

  test.each([
    [35.3, true],
    [35.29, false],
  ])('%f °C against 35.1 confirms: %s', (skinTempC, expected) => {
    expect(isConfirmedBy(buildNights(15, 17, { skinTempC }))).toBe(expected);
  });

  test('a cool night breaks the run', () => {
    expect(isConfirmedBy(buildWarmNights(15, 16, 18), buildNights(17, 17))).toBe(false);
  });

  test('an insufficient night does not break the run', () => {
    expect(
      isConfirmedBy(buildWarmNights(15, 16, 18), buildNights(17, 17, { validHours: 3.2 })),
    ).toBe(true);
  });

  test.each([
    [19, true],
    [20, false],
  ])('warm nights on days 15, 17 and %i confirm: %s', (thirdDay, expected) => {
    expect(isConfirmedBy(buildWarmNights(15, 17, thirdDay))).toBe(expected);
  });

  test('warm nights before the window confirm nothing', () => {
    const facts = buildCycle([buildNights(1, 11), buildWarmNights(12, 13, 14)], {
      typicalCycleLength: 35,
    });
    expect(getOutlook(facts, 14).cycle.fertileConfirmed).toBe(false);
  });

  test('a new bracelet afterwards moves no date', () => {
    const newNights = buildNights(17, 25, { deviceId: 'BR-00B2' });
    const facts = buildCycle([buildNights(1, 11), buildNights(12, 16, WARM_NIGHT), newNights]);
    expect(getOutlook(facts, 25).cycle.ovulationEstimate).toBe(getDay(11));
  });
});

describe('confirmation on noisy nights', () => {
  test('a rise that the forecast agrees with confirms', () => {
    const facts = buildCycle([buildNoisyNights(1, 15), buildNoisyNights(16, 20, LUTEAL_NIGHT)]);
    expect(getOutlook(facts, 20).cycle.fertileConfirmed).toBe(true);
  });

  test('three warm nights long before her usual ovulation do not', () => {
    const nights = [buildNoisyNights(1, 10), buildNights(11, 13, WARM_NIGHT)];
    expect(
      getOutlook(buildCycle(nights, { typicalCycleLength: 30 }), 13).cycle.fertileConfirmed,
    ).toBe(false);
  });

  test('warm nights from before the rise are not given as its evidence', () => {
    const facts = buildCycle(
      [
        buildNoisyNights(1, 19),
        buildNights(13, 15, FEVER_NIGHT),
        buildNights(20, 31, { ...LUTEAL_NIGHT, skinTempC: 35.28 }),
      ],
      { typicalCycleLength: 31 },
    );
    expect(getOutlook(facts, 31).reason.code).toBe('ended_unconfirmed');
  });

  test('an early fever does not', () => {
    const nights = [buildNoisyNights(1, 10), buildNights(11, 13, FEVER_NIGHT)];
    expect(
      getOutlook(buildCycle(nights, { typicalCycleLength: 30 }), 13).cycle.fertileConfirmed,
    ).toBe(false);
  });
});

describe('23 days after a confirmed ovulation, with no period logged', () => {
  const getStatus = (lastWarmDay) =>
    getOutlook(buildCycle([buildNights(1, 37), buildNights(15, lastWarmDay, LUTEAL_NIGHT)]), 37);

  test('the status is Unknown if her temperature has fallen', () => {
    expect(getStatus(28)).toMatchObject({
      fertility: 'unknown',
      reason: { code: 'no_period_after_rise' },
      cycle: { fertileConfirmed: true },
    });
  });

  test('the status stays Not fertile while the rise goes on', () => {
    expect(getStatus(37).fertility).toBe('not_fertile');
  });
});
