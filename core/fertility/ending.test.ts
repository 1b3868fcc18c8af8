import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getOutlook,
  listCycleDays,
  listFertileCycleDays,
  LUTEAL_NIGHT,
  SIGNAL_NIGHT,
  WARM_NIGHT,
} from '../../test/support/cycle-builder';

describe('a window that is not confirmed though her nights are worn', () => {
  test('ends as not confirmed after a rise too small to confirm', () => {
    const facts = buildCycle([
      buildNights(1, 13),
      buildNights(14, 23, { ...LUTEAL_NIGHT, skinTempC: 35.28 }),
    ]);
    expect(getOutlook(facts, 23)).toMatchObject({
      fertility: 'not_fertile',
      reason: { code: 'ended_unconfirmed' },
      cycle: { fertileConfirmed: false },
    });
  });

  test('ends on noisy nights soon after the forecast ovulation', () => {
    const facts = buildCycle([buildNoisyNights(1, 15), buildNoisyNights(16, 17, LUTEAL_NIGHT)]);
    expect(getOutlook(facts, 17).reason.code).toBe('ended_unconfirmed');
  });

  test('becomes Unknown 14 days after opening when there is no sign either way', () => {
    const facts = buildCycle([buildNights(1, 45)]);
    expect(listFertileCycleDays(facts, 45)).toEqual(listCycleDays(9, 22));
    expect(getOutlook(facts, 23)).toMatchObject({
      fertility: 'unknown',
      reason: { code: 'no_rise_yet' },
    });
  });

  test('opens again when signs return', () => {
    const facts = buildCycle([buildNights(1, 29), buildNights(30, 30, SIGNAL_NIGHT)]);
    expect(getOutlook(facts, 30).fertility).toBe('fertile');
  });

  test('stays open again for as long as the signs last', () => {
    const facts = buildCycle([buildNights(1, 45), buildNights(30, 34, SIGNAL_NIGHT)]);
    expect(listFertileCycleDays(facts, 45).slice(14)).toEqual(listCycleDays(30, 34));
  });

  test('is not Fertile for months when every fourth night is warm', () => {
    const warmDays = listCycleDays(6, 15).map((index) => 4 * index);
    const warmNights = warmDays.map((day) => buildNights(day, day, WARM_NIGHT));
    const facts = buildCycle([buildNights(1, 60), ...warmNights]);
    expect(listFertileCycleDays(facts, 60)).toEqual([...listCycleDays(9, 22), ...warmDays]);
  });
});
