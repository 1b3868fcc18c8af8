import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getDay,
  getOutlook,
  LUTEAL_NIGHT,
} from '../../test/support/cycle-builder';

describe('the next period', () => {
  const buildRiseFrom = (firstWarmDay, lastDay) =>
    buildCycle([buildNights(1, lastDay), buildNights(firstWarmDay, lastDay, LUTEAL_NIGHT)]);

  test('is start + cycle length before ovulation', () => {
    expect(getOutlook(buildCycle([buildNoisyNights(1, 12)]), 12).nextPeriod.day).toBe(getDay(29));
  });

  test('stays there without nights', () => {
    expect(getOutlook(buildCycle([]), 29).nextPeriod.day).toBe(getDay(29));
  });

  test('comes earlier after an early rise', () => {
    expect(getOutlook(buildRiseFrom(11, 16), 16).nextPeriod.day).toBeLessThan(getDay(29));
  });

  test('comes later after a late rise', () => {
    expect(getOutlook(buildRiseFrom(23, 27), 27).nextPeriod.day).toBeGreaterThan(getDay(32));
  });

  test('is no longer overdue once a very late rise is confirmed', () => {
    const facts = buildCycle([buildNights(1, 36), buildNights(37, 39, { skinTempC: 35.35 })]);
    expect(getOutlook(facts, 39).periodDueDay).toBeGreaterThan(getDay(46));
  });

  test('comes due in a cycle without a rise', () => {
    expect(getOutlook(buildCycle([buildNights(1, 36)]), 36).periodDueDay).toBeLessThan(getDay(36));
  });

  test('is never a past date', () => {
    const { day, range } = getOutlook(buildCycle([]), 40).nextPeriod;
    expect(Math.min(day, range.first)).toBeGreaterThanOrEqual(getDay(40));
  });

  test('keeps its due day while the rise goes on, as in early pregnancy', () => {
    const facts = buildRiseFrom(15, 50);
    expect(getOutlook(facts, 50).periodDueDay).toBe(getOutlook(facts, 32).periodDueDay);
  });

  test('has no forecast from 60 days overdue', () => {
    const facts = buildCycle([]);
    expect(getOutlook(facts, 88).nextPeriod).not.toBeNull();
    expect(getOutlook(facts, 89)).toMatchObject({
      fertility: 'unknown',
      nextPeriod: null,
      ovulation: null,
      window: null,
    });
  });
});
