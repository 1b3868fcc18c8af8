import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  FEVER_NIGHT,
  getDate,
  getDay,
  getOutlook,
  LUTEAL_NIGHT,
  WARM_NIGHT,
} from '../../test/support/cycle-builder';

describe('withdrawal of a confirmation', () => {
  const feverNights = [buildNights(1, 18), buildNights(11, 13, FEVER_NIGHT)];

  test('one cool night withdraws nothing', () => {
    expect(getOutlook(buildCycle(feverNights), 14).cycle.fertileConfirmed).toBe(true);
  });

  test('past the fallback day, two cool nights reopen the window at once', () => {
    expect(getOutlook(buildCycle(feverNights), 15)).toMatchObject({
      fertility: 'fertile',
      reason: { code: 'confirmation_withdrawn', warmNights: [11, 12, 13].map(getDay) },
      cycle: { fertileConfirmed: false, fertileStart: getDay(15), ovulationEstimate: null },
    });
  });

  test('before the fallback day, the window waits for that day', () => {
    const facts = buildCycle(feverNights, { typicalCycleLength: 37 });
    expect(getOutlook(facts, 15).reason).toEqual({ code: 'before_window', expectedOn: getDay(18) });
  });

  test('the next period returns to start + cycle length', () => {
    const facts = buildCycle(feverNights, { typicalCycleLength: 37 });
    expect(getOutlook(facts, 15).nextPeriod.day).toBe(getDay(38));
  });

  test('the real rise then dates ovulation', () => {
    const facts = buildCycle([...feverNights, buildNights(19, 21, WARM_NIGHT)]);
    expect(getOutlook(facts, 21).cycle).toMatchObject({
      fertileConfirmed: true,
      ovulationEstimate: getDay(18),
    });
  });

  test('a fever of a week is withdrawn after five cool nights', () => {
    const facts = buildCycle([buildNights(1, 22), buildNights(11, 17, FEVER_NIGHT)]);
    expect(getOutlook(facts, 22).reason.code).toBe('confirmation_withdrawn');
  });

  test('a fever followed by missed nights is withdrawn after five cool nights', () => {
    const nights = [buildNights(1, 10), buildNights(11, 13, FEVER_NIGHT), buildNights(20, 24)];
    expect(getOutlook(buildCycle(nights), 24).reason.code).toBe('confirmation_withdrawn');
  });

  test('the fall before her period withdraws nothing', () => {
    const facts = buildCycle([buildNights(1, 27), buildNights(15, 24, WARM_NIGHT)]);
    expect(getOutlook(facts, 27).cycle.fertileConfirmed).toBe(true);
  });

  test('on noisy nights, a rise that does not last is withdrawn', () => {
    const facts = buildCycle([
      buildNoisyNights(1, 14),
      buildNoisyNights(15, 19, LUTEAL_NIGHT),
      buildNights(20, 24),
    ]);
    expect(getOutlook(facts, 19).cycle.fertileConfirmed).toBe(true);
    expect(getOutlook(facts, 24).cycle.fertileConfirmed).toBe(false);
  });

  test('nights marked as ill never confirm', () => {
    const exclusions = [11, 12, 13].map((day) => ({
      kind: 'nightExclusion',
      id: getDate(day),
      value: 'ill',
    }));
    expect(getOutlook(buildCycle([...feverNights, exclusions]), 13).cycle.fertileConfirmed).toBe(
      false,
    );
  });
});
