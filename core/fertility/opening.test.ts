import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getDate,
  getDay,
  getOutlook,
  SIGNAL_NIGHT,
} from '../../test/support/cycle-builder';

describe('opening on steady nights', () => {
  const getOutlookAfter = (night) =>
    getOutlook(buildCycle([buildNights(1, 7), buildNights(8, 8, night)]), 8);

  test('pulse +3 bpm with HRV −8% opens the window and gives both as evidence', () => {
    expect(getOutlookAfter(SIGNAL_NIGHT)).toMatchObject({
      fertility: 'fertile',
      cycle: { fertileStart: getDay(8) },
      reason: {
        code: 'opened_by_signals',
        signals: [
          { measurement: 'pulseBpm', value: 61, baseline: 58 },
          { measurement: 'hrvMs', value: 46, baseline: 50 },
        ],
      },
    });
  });

  describe.each([
    ['pulseBpm', 60, 59.9, { hrvMs: 46 }],
    ['hrvMs', 47.5, 47.6, { pulseBpm: 61 }],
    ['breathingRpm', 14.5, 14.49, { pulseBpm: 61 }],
    ['perfusionIndex', 2.1, 2.09, { pulseBpm: 61 }],
    ['perfusionIndex', 1.9, 1.91, { pulseBpm: 61 }],
    ['bioImpedanceOhm', 515, 514.9, { pulseBpm: 61 }],
    ['bioImpedanceOhm', 485, 485.1, { pulseBpm: 61 }],
  ])('with %s as the second signal', (measurement, atThreshold, underThreshold, firstSignal) => {
    test(`${atThreshold} opens the window`, () => {
      expect(getOutlookAfter({ ...firstSignal, [measurement]: atThreshold }).fertility).toBe(
        'fertile',
      );
    });

    test(`${underThreshold} does not`, () => {
      expect(getOutlookAfter({ ...firstSignal, [measurement]: underThreshold }).fertility).toBe(
        'not_fertile',
      );
    });
  });

  test('an absent measurement casts no vote', () => {
    expect(getOutlookAfter({ pulseBpm: 61, hrvMs: undefined }).fertility).toBe('not_fertile');
  });

  test.each([
    [5, null],
    [6, getDay(6)],
  ])('signals count from cycle day 6 (day %i)', (cycleDay, expectedStart) => {
    const nights = [buildNights(-27, cycleDay - 1), buildNights(cycleDay, cycleDay, SIGNAL_NIGHT)];
    const facts = buildCycle(nights, { previousLengths: [28] });
    expect(getOutlook(facts, cycleDay).cycle.fertileStart).toBe(expectedStart);
  });

  test('a night marked as alcohol opens nothing', () => {
    const exclusion = { kind: 'nightExclusion', id: getDate(8), value: 'alcohol' };
    const facts = buildCycle([buildNights(1, 7), buildNights(8, 8, SIGNAL_NIGHT), exclusion]);
    expect(getOutlook(facts, 8).fertility).toBe('not_fertile');
  });

  test('without signals the window opens on cycle day length − 19', () => {
    const facts = buildCycle([buildNights(1, 13)], { typicalCycleLength: 32 });
    expect(getOutlook(facts, 12).reason).toEqual({ code: 'before_window', expectedOn: getDay(13) });
    expect(getOutlook(facts, 13).reason).toEqual({ code: 'opened_by_calendar', cycleLength: 32 });
  });
});

describe('opening on noisy nights', () => {
  test('signals long before her usual window open nothing', () => {
    const nights = [buildNoisyNights(1, 6), buildNights(7, 7, { pulseBpm: 62, hrvMs: 42 })];
    expect(getOutlook(buildCycle(nights, { typicalCycleLength: 32 }), 7).fertility).toBe(
      'not_fertile',
    );
  });

  test('the forecast opens the window after a positive test, before the fallback day', () => {
    const positiveTest = { kind: 'ovulationTest', id: getDate(13), value: 'positive' };
    const facts = buildCycle([buildNoisyNights(1, 12), positiveTest], { typicalCycleLength: 33 });
    expect(getOutlook(facts, 13).cycle.fertileStart).toBe(getDay(13));
  });
});

describe('without a baseline', () => {
  test('the reason says how many nights are missing and when the status starts', () => {
    expect(getOutlook(buildCycle([buildNights(1, 4)]), 4).reason).toEqual({
      code: 'no_baseline',
      missingNightCount: 2,
      expectedOn: getDay(7),
    });
  });

  test('joining mid-cycle gives Unknown past the fallback day, with a predicted window', () => {
    expect(getOutlook(buildCycle([buildNights(10, 12)]), 12)).toMatchObject({
      fertility: 'unknown',
      reason: { code: 'no_baseline', expectedOn: null },
      cycle: { fertileStart: null },
      window: { first: getDay(10), last: getDay(16) },
    });
  });
});
