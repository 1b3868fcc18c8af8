import fc from 'fast-check';
import { GROUPS } from '../../dev/accuracy/groups';
import { iterateMornings } from '../../dev/accuracy/replay';
import { simulateWoman } from '../../dev/accuracy/simulate-woman';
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
import { sumValues } from '../forecast/distribution';
import { deriveOutlook } from './derive-outlook';

describe('deriveOutlook', () => {
  test('is null before her first period', () => {
    expect(getOutlook(buildCycle([]), 0)).toBeNull();
  });

  test('shows Peak on the two days before the forecast ovulation', () => {
    const facts = buildCycle([buildNoisyNights(1, 11), buildNoisyNights(12, 15, { pulseBpm: 60 })]);
    const outlooks = listCycleDays(7, 15).map((cycleDay) => getOutlook(facts, cycleDay));
    const peakLeads = outlooks
      .filter(({ fertility }) => fertility === 'peak')
      .map(({ ovulation, cycleDay }) => ovulation.day - getDay(cycleDay));
    expect(new Set(peakLeads)).toEqual(new Set([2, 1]));
  });

  test('reads nothing dated after the morning', () => {
    const mornings = [...iterateMornings(simulateWoman(GROUPS[0], 1, 3).history)];
    // The copy shares no object with the originals, so no cached result can hide a difference.
    const finalFacts = JSON.parse(JSON.stringify(mornings.at(-1).facts));
    for (const { day, facts } of mornings) {
      expect(deriveOutlook(finalFacts, day)).toEqual(deriveOutlook(facts, day));
    }
  });

  test('treats an excluded night as a night that was not worn', () => {
    const nights = [buildNoisyNights(1, 11), buildNoisyNights(13, 14)];
    const exclusion = { kind: 'nightExclusion', id: getDate(12), value: 'alcohol' };
    const facts = buildCycle([...nights, buildNights(12, 12, LUTEAL_NIGHT), exclusion]);
    expect(getOutlook(facts, 14)).toEqual(getOutlook(buildCycle(nights), 14));
  });

  test('gives a valid forecast for any possible nights', () => {
    const createMeasurement = (min, max) =>
      fc.option(fc.integer({ min, max }), { nil: undefined, freq: 3 });
    const night = fc.record({
      deviceId: fc.constantFrom('BR-00A1', 'BR-00A1', 'BR-00B2'),
      skinTempC: createMeasurement(25, 43),
      pulseBpm: createMeasurement(25, 220),
      hrvMs: createMeasurement(1, 400),
      breathingRpm: createMeasurement(4, 60),
    });
    const nights = fc.array(night, { minLength: 31, maxLength: 95, size: 'max' });
    const property = fc.property(
      nights,
      fc.integer({ min: 10, max: 99 }),
      (values, previousLength) => {
        const edits = values.map((value, index) => buildNights(index - 29, index - 29, value));
        const cycleDay = values.length - 30;
        const { ovulation, nextPeriod, window } = getOutlook(
          buildCycle(edits, { previousLengths: [previousLength] }),
          cycleDay,
        );
        expect(sumValues(ovulation.probabilities)).toBeCloseTo(1);
        expect(nextPeriod.range.first).toBeGreaterThanOrEqual(getDay(cycleDay));
        expect(window.last).toBeGreaterThanOrEqual(window.first);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
