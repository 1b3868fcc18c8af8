import {
  getCycleLength,
  getExpectedCycleLength,
  listRecentCycles,
  type ClosedCycleSpan,
} from '../cycles/cycle-length';
import { getCycleDay } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { getPartitionKey, listFacts, listPartitionKeys, type FactTable } from '../facts/fact-table';
import { listUsableNights } from '../nights/nights';
import { toIsoDate, type Day } from '../time/day';
import { createCache } from './cache';
import { getQuantile, normalizeWeights, sumValues, type Distribution } from './distribution';
import { createDayLikelihood } from './likelihood';
import {
  MAX_LUTEAL_LENGTH,
  predictLutealLength,
  updateUsualLutealLength,
  createUsualLutealLengthPrior,
} from './luteal-length';
import { addNight, createNightFilter, getHypothesis, type NightModel } from './night-filter';
import { createNightReading, FIRST_READING_CYCLE_DAY, type NightReading } from './night-reading';
import { TYPICAL_NOISE } from './noise';
import type { OvulationTest } from './ovulation-test';
import { TYPICAL_RISE } from './rise';
import { RISE_PRIOR, updateRiseEstimate, type RiseEstimate } from './rise-estimate';
import { createVector, type Vector } from './vector';

export const LEARNED_CYCLE_COUNT = 12;

/** What her recent cycles show, each part shrunk toward the values of a typical woman. */
export interface PersonalModel {
  /** The length expected of the first of `cycleLengths`: for a new user, the one she typed. */
  initialCycleLength: number;
  cycleLengths: number[];
  usualLutealLength: Distribution;
  riseEstimate: RiseEstimate;
  nights: NightModel;
  level: Vector;
}

function createInitialModel(initialCycleLength: number): PersonalModel {
  return {
    initialCycleLength,
    cycleLengths: [],
    usualLutealLength: createUsualLutealLengthPrior(initialCycleLength),
    riseEstimate: RISE_PRIOR,
    nights: { rise: TYPICAL_RISE, noise: TYPICAL_NOISE, levelVariance: 0, lastReading: null },
    level: [NaN, NaN, NaN, NaN],
  };
}

function listReadings(facts: FactTable, { start, end }: ClosedCycleSpan): NightReading[] {
  const range = { first: start + FIRST_READING_CYCLE_DAY - 1, last: end };
  return listUsableNights(facts, range).map((night) => createNightReading(night, start));
}

function listTests(facts: FactTable, span: ClosedCycleSpan): OvulationTest[] {
  return listFacts(facts, 'ovulationTest', { first: span.start, last: span.end }).map((fact) => ({
    cycleDay: getCycleDay(span, getFactDay(fact)),
    isPositive: fact.value === 'positive',
  }));
}

function learnCycle(facts: FactTable, model: PersonalModel, span: ClosedCycleSpan): PersonalModel {
  const cycleLength = getCycleLength(span);
  const readings = listReadings(facts, span);
  const emptyFilter = createNightFilter(model.nights, model.level, cycleLength - MAX_LUTEAL_LENGTH);
  const filter = readings.reduce(addNight, emptyFilter);

  // The cycle's length is known, so these arrays are indexed by luteal length.
  const prior = predictLutealLength(model.usualLutealLength);
  const getLikelihood = createDayLikelihood(filter, listTests(facts, span));
  const likelihoods = prior.map((_, length) => getLikelihood(cycleLength - length).total);
  const posterior = normalizeWeights(
    prior.map((mass, length) => mass * (likelihoods[length] ?? 0)),
  );
  const riseProbability = sumValues(
    posterior.map((mass, length) => mass * getLikelihood(cycleLength - length).riseShare),
  );
  const hypothesis = getHypothesis(filter, cycleLength - getQuantile(posterior, 0.5));

  const riseEstimate = updateRiseEstimate(model.riseEstimate, {
    readings,
    model: filter.model,
    hypothesis,
    riseProbability,
  });
  return {
    initialCycleLength: model.initialCycleLength,
    cycleLengths: [...model.cycleLengths, cycleLength],
    usualLutealLength: updateUsualLutealLength(model.usualLutealLength, likelihoods),
    riseEstimate,
    nights: { ...filter.model, rise: riseEstimate.mean },
    level: createVector(
      (signal) =>
        riseProbability * hypothesis.level[signal] +
        (1 - riseProbability) * filter.noRise.level[signal],
    ),
  };
}

const MAX_MONTH_LENGTH = 31;

// The models of her first 13 cycles all begin with the same cycle, so they share one owner.
const getCachedModel = createCache<PersonalModel>(LEARNED_CYCLE_COUNT + 1);

/** The flow entries of the month in which a cycle began. Unlike `facts`, a new night keeps them. */
function getCacheOwner(facts: FactTable, cycleStart: Day): object {
  return facts.flow?.[getPartitionKey(toIsoDate(cycleStart))] ?? facts;
}

/** Learns from the last 12 counted cycles before `day`, so its cost does not grow with history. */
export function learnPersonalModel(facts: FactTable, day: Day): PersonalModel {
  const spans = listRecentCycles(facts, day, LEARNED_CYCLE_COUNT);
  const range = { first: spans[0]?.start ?? day, last: spans.at(-1)?.end ?? day - 1 };
  const initialCycleLength = getExpectedCycleLength(facts, { start: range.first });
  const inputs = [
    initialCycleLength,
    ...spans.flatMap(({ start, end }) => [start, end]),
    ...listPartitionKeys(range)
      .slice(0, -1)
      .map((month) => facts.night?.[month]),
    // The last month also receives the open cycle's nights, so it is compared night by night.
    ...listUsableNights(facts, { first: range.last - MAX_MONTH_LENGTH, last: range.last }),
    facts.nightExclusion,
    ...listFacts(facts, 'ovulationTest', range),
  ];
  return getCachedModel(getCacheOwner(facts, range.first), inputs, () =>
    spans.reduce(
      (model, span) => learnCycle(facts, model, span),
      createInitialModel(initialCycleLength),
    ),
  );
}
