import { weakMapMemoize } from 'reselect';
import type { Cycle } from '../cycles/cycle';
import { getCycleDay, getOpenCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getFertileProbability, getOvulationRange, getPeriodRange } from '../forecast/forecast';
import type { Day, DayRange } from '../time/day';
import { createCycle, getWindowAround } from './derive-cycle';
import { explainMissingBaseline } from './missing-baseline';
import type { Outlook, Prediction } from './outlook';
import { LONG_OVERDUE_DAYS } from './period-due';
import { getExpectedOpeningDay, getStatus, type Status } from './status';
import { trackCycle, type CycleProgress } from './track-cycle';

function createPrediction(day: Day, { first, last }: DayRange): Prediction {
  return { day, range: { first: Math.min(first, day), last: Math.max(last, day) } };
}

function getWindowRange(cycle: Cycle, progress: CycleProgress): DayRange {
  const { morning, ovulationDay } = progress;
  const predicted = getWindowAround(ovulationDay, cycle.start);
  if (cycle.fertileStart === null && !morning.baseline) return predicted;
  const first = cycle.fertileStart ?? getExpectedOpeningDay(progress);
  return { first, last: cycle.fertileEnd ?? Math.max(predicted.last, first, morning.day) };
}

function findPositiveTestDay(facts: FactTable, today: Day): Day | null {
  const tests = listFacts(facts, 'ovulationTest', { first: today - 2, last: today });
  const positiveTest = tests.findLast((test) => test.value === 'positive');
  return positiveTest ? getFactDay(positiveTest) : null;
}

/** What is known about the open cycle on the morning of `today`. Null without an open cycle. */
export const deriveOutlook = weakMapMemoize((facts: FactTable, today: Day): Outlook | null => {
  const span = getOpenCycleSpan(facts, today);
  if (!span) return null;
  const progress = trackCycle(facts, span, today);
  const { morning, ovulationDay, periodDueDay } = progress;
  const { forecast } = morning;
  const cycle = createCycle(span, progress, today);
  const known = { cycle, cycleDay: getCycleDay(span, today), periodDueDay };

  if (today >= span.start + morning.expectedCycleLength + LONG_OVERDUE_DAYS) {
    const reason = { code: 'period_long_overdue' } as const;
    return {
      ...known,
      fertility: 'unknown',
      reason,
      window: null,
      ovulation: null,
      nextPeriod: null,
    };
  }
  const status: Status = morning.baseline
    ? getStatus(progress, findPositiveTestDay(facts, today))
    : { fertility: 'unknown', reason: explainMissingBaseline(facts, span, today) };
  return {
    ...known,
    ...status,
    window: getWindowRange(cycle, progress),
    ovulation: {
      ...createPrediction(ovulationDay, getOvulationRange(forecast)),
      probabilities: forecast.ovulation.slice(1),
      fertileProbability: getFertileProbability(forecast),
    },
    nextPeriod: createPrediction(Math.max(periodDueDay, today), getPeriodRange(forecast)),
  };
});
