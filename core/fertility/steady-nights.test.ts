import fc from 'fast-check';
import {
  buildCycle,
  buildNights,
  getClosedCycle,
  getDay,
  getOutlook,
  listCycleDays,
  listFertileCycleDays,
  LUTEAL_NIGHT,
  SIGNAL_NIGHT,
} from '../../test/support/cycle-builder';

const SIGNAL_PAIRS = [
  SIGNAL_NIGHT,
  { breathingRpm: 14.5, perfusionIndex: 1.9 },
  { hrvMs: 47.5, bioImpedanceOhm: 515 },
];

/** Closed cycles of `cycleLength` days, each ending in 11 luteal nights. */
function buildEarlierNights(cycleCount, cycleLength) {
  return listCycleDays(0, cycleCount - 1).flatMap((index) => {
    const lastDay = -index * cycleLength;
    return [
      buildNights(lastDay - cycleLength + 1, lastDay),
      buildNights(lastDay - 10, lastDay, LUTEAL_NIGHT),
    ];
  });
}

/** A cycle with the dates that the thresholds give, worked out here without the engine. */
const steadyCycle = fc
  .record({
    typicalCycleLength: fc.integer({ min: 21, max: 45 }),
    earlierCycleCount: fc.integer({ min: 0, max: 3 }),
    signalDay: fc.option(fc.integer({ min: 7, max: 26 }), { nil: Infinity }),
    signalNightCount: fc.constantFrom(1, 3, Infinity),
    signals: fc.constantFrom(...SIGNAL_PAIRS),
    daysToRise: fc.integer({ min: 0, max: 20 }),
    // The dates between these offsets are missed.
    warmOffsets: fc.constantFrom([0, 1, 2], [0, 2, 3], [0, 1, 4], [0, 2, 4]),
    riseC: fc.integer({ min: 28, max: 90 }).map((hundredths) => hundredths / 100),
    lutealLength: fc.integer({ min: 8, max: 17 }),
    jitter: fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 70, maxLength: 70 }),
  })
  .map((input) => {
    const { typicalCycleLength, earlierCycleCount, signalDay, warmOffsets, jitter } = input;
    const openingDay = Math.min(signalDay, typicalCycleLength - 19);
    const firstWarmDay = Math.max(openingDay + input.daysToRise, 11);
    const thirdWarmDay = firstWarmDay + warmOffsets[2];
    const cycleLength = firstWarmDay + input.lutealLength - 1;
    const isWorn = (day) =>
      day < firstWarmDay || day > thirdWarmDay || warmOffsets.includes(day - firstWarmDay);
    const hasSignals = (day) => day >= signalDay && day < signalDay + input.signalNightCount;
    const nights = listCycleDays(1, cycleLength)
      .filter(isWorn)
      .map((day) =>
        buildNights(day, day, {
          skinTempC: 35.1 + jitter[day] / 100 + (day >= firstWarmDay ? input.riseC : 0),
          pulseBpm: 58 + jitter[day + 1] / 10,
          ...(hasSignals(day) ? input.signals : {}),
        }),
      );
    const facts = buildCycle(
      [...buildEarlierNights(earlierCycleCount, typicalCycleLength), ...nights],
      {
        typicalCycleLength,
        previousLengths: Array(earlierCycleCount).fill(typicalCycleLength),
        cycleLength,
      },
    );
    return { facts, openingDay, firstWarmDay, thirdWarmDay };
  });

function checkSteadyCycles(check) {
  fc.assert(fc.property(steadyCycle, check), { seed: 1, numRuns: 100 });
}

describe('for any steady cycle', () => {
  test('the thresholds alone decide the dates, before and after it closes', () => {
    checkSteadyCycles(({ facts, openingDay, firstWarmDay, thirdWarmDay }) => {
      const expected = {
        fertileStart: getDay(openingDay),
        ovulationEstimate: getDay(firstWarmDay - 1),
        fertileEnd: getDay(firstWarmDay),
        fertileConfirmed: true,
      };
      expect(getOutlook(facts, thirdWarmDay - 1).cycle.fertileConfirmed).toBe(false);
      expect(getOutlook(facts, thirdWarmDay).cycle).toMatchObject(expected);
      expect(getClosedCycle(facts)).toMatchObject(expected);
    });
  });

  test('the window stays open until the third warm night, for up to 14 days', () => {
    checkSteadyCycles(({ facts, openingDay, thirdWarmDay }) => {
      const lastDay = Math.min(thirdWarmDay - 1, openingDay + 13);
      // A first cycle has no baseline, and so no status, before day 7.
      const fertileDays = listFertileCycleDays(facts, lastDay).filter((day) => day >= 7);
      expect(fertileDays).toEqual(listCycleDays(Math.max(openingDay, 7), lastDay));
    });
  });
});
