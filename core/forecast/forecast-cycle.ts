import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { getCycleDay } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { listDays, type Day } from '../time/day';
import { getExpectedValue, sumValues } from './distribution';
import { listNightReadings, listOvulationTests } from './evidence';
import type { Forecast } from './forecast';
import { createNightFilter, listDayLikelihoods } from './likelihood';
import { listSurvivalProbabilities, predictLutealLength } from './luteal-length';
import { addNight } from './night-filter';
import { createOvulationPrior } from './ovulation-prior';
import { learnPersonalModel } from './personal-model';

export interface CycleForecasts {
  /** One for each morning from the cycle's first day, each from the evidence known by then. */
  mornings: Forecast[];
  /** The last morning's forecast or, once the cycle has closed, one that knows its length. */
  latest: Forecast;
}

export function forecastCycle(
  facts: FactTable,
  span: CycleSpan,
  lastDay: Day,
  isClosed: boolean,
): CycleForecasts {
  const model = learnPersonalModel(facts, span.start);
  const lutealLength = predictLutealLength(model.usualLutealLength);
  const survival = listSurvivalProbabilities(lutealLength);
  const expectedCycleLength = getExpectedCycleLength(facts, span);
  const maxCycleDay = Math.max(expectedCycleLength, getCycleDay(span, lastDay)) + 30;
  const prior = createOvulationPrior(
    {
      cycleLengths: model.cycleLengths,
      expectedCycleLength,
      meanLutealLength: getExpectedValue(lutealLength),
      isIrregular: getSetting(facts, 'cycleSettings').isIrregular,
    },
    maxCycleDay,
  );
  const readings = new Map(
    listNightReadings(facts, span, lastDay).map((reading) => [reading.day, reading]),
  );
  const tests = listOvulationTests(facts, span, lastDay);
  let filter = createNightFilter(model.nights, model.level, 0, maxCycleDay);

  function createForecast(
    day: Day,
    getPeriodLikelihood: (daysSinceOvulation: number) => number,
  ): Forecast {
    const today = getCycleDay(span, day);
    const likelihoods = listDayLikelihoods(
      filter,
      tests.filter((test) => test.cycleDay <= today),
    );
    const timing = prior.map((mass, cycleDay) => mass * getPeriodLikelihood(today - cycleDay));
    const weights = likelihoods.map(({ cycleDay, total }) => total * (timing[cycleDay] ?? 0));
    const totalWeight = sumValues(weights);
    return {
      cycleStart: span.start,
      day,
      lutealLength,
      ovulation: weights.map((weight) => weight / totalWeight),
      ovulationWithRise: likelihoods.map(
        ({ cycleDay, withRise }) => (withRise * (timing[cycleDay] ?? 0)) / totalWeight,
      ),
    };
  }

  const getNoPeriodLikelihood = (days: number) => survival[Math.max(days - 1, 0)] ?? 0;
  const mornings = listDays({ first: span.start, last: lastDay }).map((day) => {
    const reading = readings.get(day);
    if (reading) filter = addNight(filter, reading);
    return createForecast(day, getNoPeriodLikelihood);
  });
  return {
    mornings,
    latest: createForecast(
      lastDay,
      isClosed ? (days) => lutealLength[days] ?? 0 : getNoPeriodLikelihood,
    ),
  };
}
