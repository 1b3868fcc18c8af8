import { weakMapMemoize } from 'reselect';
import type { Cycle } from '../cycles/cycle';
import { getCycleDay, getOpenCycleSpan } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import {
  getFertileProbability,
  getOvulationRange,
  getPeriodDay,
  getPeriodRange,
  getRiseProbability,
} from '../forecast/forecast';
import type { Day, DayRange } from '../time/day';
import { createCycle, getWindowAround } from './derive-cycle';
import { MAX_OPEN_DAYS } from './ending';
import { explainMissingBaseline } from './missing-baseline';
import type { Outlook, Prediction } from './outlook';
import { LONG_OVERDUE_DAYS } from './period-due';
import { getStatus, type Status } from './status';
import type { CycleProgress } from './cycle-progress';
import { trackCycle } from './track-cycle';

function createPrediction(day: Day, { first, last }: DayRange): Prediction {
  return { day, range: { first: Math.min(first, day), last: Math.max(last, day) } };
}

function getWindowRange(cycle: Cycle, progress: CycleProgress, status: Status): DayRange {
  const predicted = getWindowAround(progress.ovulationDay, cycle.start);
  const first =
    status.reason.code === 'before_window' ? status.reason.expectedOn : cycle.fertileStart;
  if (first === null) return predicted;
  if (cycle.fertileEnd !== null) return { first, last: cycle.fertileEnd };
  const predictedEnd = Math.min(predicted.last, first + MAX_OPEN_DAYS - 1);
  const earliestEnd =
    status.fertility === 'unknown' ? first : Math.max(first, progress.morning.day);
  return { first, last: Math.max(predictedEnd, earliestEnd) };
}

/** What is known about the open cycle on the morning of `today`. Null without an open cycle. */
export const deriveOutlook = weakMapMemoize((facts: FactTable, today: Day): Outlook | null => {
  const span = getOpenCycleSpan(facts, today);
  if (!span) return null;
  const { progress } = trackCycle(facts, span, today);
  const { morning, ovulationDay, periodDueDay } = progress;
  const { forecast } = morning;
  const cycle = createCycle(span, progress);
  const cycleDay = getCycleDay(span, today);

  if (today >= span.start + morning.expectedCycleLength + LONG_OVERDUE_DAYS) {
    const reason = { code: 'period_long_overdue' } as const;
    return {
      cycle,
      cycleDay,
      periodDueDay,
      fertility: 'unknown',
      reason,
      window: null,
      ovulation: null,
      nextPeriod: null,
    };
  }
  const status: Status =
    morning.baseline || cycle.fertileConfirmed
      ? getStatus(progress)
      : { fertility: 'unknown', reason: explainMissingBaseline(facts, span, today) };
  return {
    cycle,
    cycleDay,
    periodDueDay,
    ...status,
    window: getWindowRange(cycle, progress, status),
    ovulation: {
      probabilities: forecast.ovulation.slice(1),
      fertileProbability: getFertileProbability(forecast),
      riseProbability: getRiseProbability(forecast, today),
      ...createPrediction(ovulationDay, getOvulationRange(forecast)),
    },
    nextPeriod: createPrediction(
      periodDueDay >= today ? periodDueDay : getPeriodDay(forecast),
      getPeriodRange(forecast),
    ),
  };
});
