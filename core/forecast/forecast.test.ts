import {
  buildCycle,
  buildNoisyNights,
  FEVER_NIGHT,
  getDay,
  getOutlook,
  listFertileCycleDays,
  LUTEAL_NIGHT,
} from '../../test/support/cycle-builder';

const getRangeLength = ({ range }) => range.last - range.first + 1;

describe('the prior', () => {
  const getFirstOutlook = (previousLengths) => getOutlook(buildCycle([], { previousLengths }), 1);

  test('follows a history that has periods but no nights', () => {
    expect(getFirstOutlook([35, 34, 36, 35, 35, 35]).ovulation.day).toBeGreaterThanOrEqual(
      getDay(20),
    );
  });

  test('narrows as regular cycles accumulate', () => {
    const regular = getFirstOutlook(Array(12).fill(28));
    expect(getRangeLength(regular.nextPeriod)).toBeLessThan(
      getRangeLength(getFirstOutlook([]).nextPeriod),
    );
  });

  test('moves by at most a day for one cycle of twice her usual length', () => {
    const usualDay = getFirstOutlook([28, 28, 28, 28, 28, 28]).ovulation.day;
    expect(getFirstOutlook([28, 28, 56, 28, 28, 28]).ovulation.day - usualDay).toBeLessThanOrEqual(
      1,
    );
  });

  test('gives long irregular cycles their median with a wide range', () => {
    const { nextPeriod } = getFirstOutlook([52, 61, 48, 70, 55, 66]);
    expect(nextPeriod.day).toBe(getDay(59));
    expect(getRangeLength(nextPeriod)).toBeGreaterThan(18);
    expect(getRangeLength(nextPeriod)).toBeLessThan(36);
  });
});

describe('long irregular cycles', () => {
  const options = { typicalCycleLength: 55, previousLengths: [52, 61, 48, 70, 55, 66] };

  test.each([22, 45, 85])(
    'with ovulation on day %i show at most 14 fertile days',
    (ovulationDay) => {
      const nights = [
        buildNoisyNights(1, ovulationDay),
        buildNoisyNights(ovulationDay + 1, ovulationDay + 13, LUTEAL_NIGHT),
      ];
      expect(
        listFertileCycleDays(buildCycle(nights, options), ovulationDay + 13).length,
      ).toBeLessThanOrEqual(14);
    },
  );

  test('are Unknown, and not "Not fertile", while ovulation could come any day', () => {
    expect(getOutlook(buildCycle([buildNoisyNights(1, 38)], options), 38).fertility).toBe(
      'unknown',
    );
  });
});

test('a fever inside the window does not end it', () => {
  const facts = buildCycle([buildNoisyNights(1, 16), buildNoisyNights(13, 15, FEVER_NIGHT)]);
  expect(listFertileCycleDays(facts, 16)).toContain(16);
});
