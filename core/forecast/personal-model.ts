import { weakMapMemoize } from 'reselect';
import { getCycleLength, listRecentCycles, type ClosedCycleSpan } from '../cycles/cycle-length';
import { listFacts, listPartitionKeys, type FactTable } from '../facts/fact-table';
import type { Day } from '../time/day';
import { getQuantile, normalizeWeights, sumValues, type Distribution } from './distribution';
import { listNightReadings, listOvulationTests } from './evidence';
import { createNightFilter, listDayLikelihoods } from './likelihood';
import {
  MAX_LUTEAL_LENGTH,
  MIN_LUTEAL_LENGTH,
  predictLutealLength,
  updateUsualLutealLength,
  USUAL_LUTEAL_LENGTH_PRIOR,
} from './luteal-length';
import { addNight, type NightModel } from './night-filter';
import { TYPICAL_NOISE } from './noise';
import { TYPICAL_RISE } from './rise';
import { RISE_PRIOR, updateRiseEstimate, type RiseEstimate } from './rise-estimate';
import { mapSignals, type Vector } from './vector';

const LEARNED_CYCLE_COUNT = 12;

/** The signals fall back over the last nights before a period, which the rise does not describe. */
const PREMENSTRUAL_NIGHT_COUNT = 2;

/** What her recent cycles show, each part shrunk toward the values of a typical woman. */
export interface PersonalModel {
  cycleLengths: number[];
  usualLutealLength: Distribution;
  riseEstimate: RiseEstimate;
  nights: NightModel;
  level: Vector;
}

const TYPICAL_MODEL: PersonalModel = {
  cycleLengths: [],
  usualLutealLength: USUAL_LUTEAL_LENGTH_PRIOR,
  riseEstimate: RISE_PRIOR,
  nights: { rise: TYPICAL_RISE, noise: TYPICAL_NOISE, levelVariance: 0, lastReading: null },
  level: [NaN, NaN, NaN, NaN],
};

function learnCycle(facts: FactTable, model: PersonalModel, span: ClosedCycleSpan): PersonalModel {
  const cycleLength = getCycleLength(span);
  const readings = listNightReadings(facts, span, span.end - PREMENSTRUAL_NIGHT_COUNT);
  const filter = readings.reduce(
    addNight,
    createNightFilter(
      model.nights,
      model.level,
      cycleLength - MAX_LUTEAL_LENGTH,
      cycleLength - MIN_LUTEAL_LENGTH,
    ),
  );
  const likelihoods = listDayLikelihoods(filter, listOvulationTests(facts, span, span.end));
  const lutealLength = predictLutealLength(model.usualLutealLength);
  const getPrior = (cycleDay: number) => lutealLength[cycleLength - cycleDay] ?? 0;
  const riseWeights = likelihoods.map(({ cycleDay, withRise }) => withRise * getPrior(cycleDay));
  const totalWeight = sumValues(
    likelihoods.map(({ cycleDay, total }) => total * getPrior(cycleDay)),
  );
  const riseProbability = sumValues(riseWeights) / totalWeight;
  const hypothesis = filter.hypotheses[1 + getQuantile(normalizeWeights(riseWeights), 0.5)];
  const [noRise] = filter.hypotheses;
  if (!hypothesis || !noRise) return model;

  const riseEstimate = updateRiseEstimate(model.riseEstimate, {
    readings,
    model: filter,
    hypothesis,
    riseProbability,
  });
  return {
    cycleLengths: [...model.cycleLengths, cycleLength],
    usualLutealLength: updateUsualLutealLength(
      model.usualLutealLength,
      lutealLength.map((_, length) => likelihoods[MAX_LUTEAL_LENGTH - length]?.total ?? 0),
    ),
    riseEstimate,
    nights: { ...filter, rise: mapSignals((signal) => riseEstimate[signal].mean) },
    level: mapSignals(
      (signal) =>
        riseProbability * hypothesis.level[signal] + (1 - riseProbability) * noRise.level[signal],
    ),
  };
}

const getCacheEntry = weakMapMemoize<(...keys: unknown[]) => { model?: PersonalModel }>(() => ({}));

/** Everything that learning reads. A night or a flow entry in the current cycle changes none. */
function listCacheKeys(facts: FactTable, spans: ClosedCycleSpan[]): unknown[] {
  const first = spans[0]?.start ?? 0;
  const last = spans.at(-1)?.end ?? 0;
  const wholeMonths = listPartitionKeys({ first, last }).slice(0, -1);
  return [
    facts.cycleSettings,
    facts.ovulationTest,
    facts.nightExclusion,
    ...wholeMonths.map((month) => facts.night?.[month]),
    ...listFacts(facts, 'night', { first: last - 30, last }),
    spans.map(({ start, end }) => `${start}-${end}`).join(),
  ];
}

/** Learns from the last 12 counted cycles before `day`, so its cost does not grow with history. */
export function learnPersonalModel(facts: FactTable, day: Day): PersonalModel {
  const spans = listRecentCycles(facts, day, LEARNED_CYCLE_COUNT);
  const entry = getCacheEntry(...listCacheKeys(facts, spans));
  entry.model ??= spans.reduce((model, span) => learnCycle(facts, model, span), TYPICAL_MODEL);
  return entry.model;
}
