import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getDate,
  getDay,
  getOutlook,
  listCycleDays,
  LUTEAL_NIGHT,
} from '../../test/support/cycle-builder';
import { buildFactTable } from '../../test/support/fact-builders';
import { getExpectedValue } from './distribution';
import { learnPersonalModel } from './personal-model';

/** Cycles of 28 days before the open one, each ending in `lutealLength` nights of `lutealNight`. */
function buildHistory(cycleCount, lutealLength, lutealNight = LUTEAL_NIGHT) {
  const lutealNights = listCycleDays(0, cycleCount - 1).map((index) =>
    buildNoisyNights(-28 * index - lutealLength + 1, -28 * index, lutealNight),
  );
  return buildCycle([buildNoisyNights(1 - 28 * cycleCount, 0), ...lutealNights], {
    previousLengths: Array(cycleCount).fill(28),
  });
}

const learnModel = (facts) => learnPersonalModel(facts, getDay(1));

describe('learnPersonalModel', () => {
  test('learns a short luteal phase', () => {
    expect(getExpectedValue(learnModel(buildHistory(6, 9)).usualLutealLength)).toBeLessThan(11);
  });

  test('learns that only her temperature rises', () => {
    const [, pulseRise] = learnModel(buildHistory(8, 13, { skinTempC: 35.4 })).nights.rise;
    expect(pulseRise).toBeLessThan(1);
  });

  test('reads only the last 12 cycles', () => {
    expect(learnModel(buildHistory(20, 13))).toEqual(learnModel(buildHistory(12, 13)));
  });

  test('skips a cycle that she left out', () => {
    const facts = buildCycle([{ kind: 'cycleExclusion', id: getDate(-39), value: true }], {
      previousLengths: [27, 40],
    });
    expect(learnModel(facts).cycleLengths).toEqual([27]);
  });

  test('does not learn again after a night in the open cycle', () => {
    const facts = buildHistory(3, 13);
    expect(learnModel(buildFactTable(buildNights(1, 1), facts))).toBe(learnModel(facts));
  });

  test('learns again after a past night changes', () => {
    const facts = buildHistory(3, 13);
    expect(learnModel(buildFactTable(buildNights(-5, -5), facts))).not.toEqual(learnModel(facts));
  });

  test('does not take a new bracelet that reads higher for a rise', () => {
    const newNights = buildNoisyNights(1, 11, { ...LUTEAL_NIGHT, deviceId: 'BR-00B2' });
    const facts = buildFactTable(newNights, buildHistory(3, 13));
    expect(getOutlook(facts, 11).ovulation.day).toBeGreaterThanOrEqual(getDay(14));
  });
});
