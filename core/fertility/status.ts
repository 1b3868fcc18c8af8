import { FERTILE_DAYS_BEFORE_OVULATION, getRiseProbability } from '../forecast/forecast';
import { isInRange, type Day } from '../time/day';
import { listCurrentWarmNights } from './confirmation';
import { FALLBACK_DAYS_BEFORE_CYCLE_END, getFallbackDay } from './fallback';
import { CONFIRMATION_DUE_DAYS, listMissedNights } from './missed-nights';
import type { Opening } from './opening';
import type { Outlook } from './outlook';
import { getPeakRange } from './peak';
import type { CycleProgress } from './track-cycle';

/** Under this probability of a rise, an ended window is Unknown and not "Not fertile". */
const MIN_RISE_PROBABILITY = 0.4;

export type Status = Pick<Outlook, 'fertility' | 'reason'>;

export function getExpectedOpeningDay({ morning, ovulationDay }: CycleProgress): Day {
  const day = morning.isSteady
    ? getFallbackDay(morning)
    : ovulationDay - FERTILE_DAYS_BEFORE_OVULATION;
  return Math.max(day, morning.day + 1);
}

function getOpenStatus(
  progress: CycleProgress,
  opening: Opening,
  positiveTestDay: Day | null,
): Status {
  const { morning, ovulationDay, periodDueDay } = progress;
  const daysOpen = morning.day - opening.day;
  if (morning.day >= periodDueDay || daysOpen > FALLBACK_DAYS_BEFORE_CYCLE_END + 4) {
    return { fertility: 'unknown', reason: { code: 'period_due_unconfirmed' } };
  }
  const missingNights = listMissedNights(morning);
  if (daysOpen >= CONFIRMATION_DUE_DAYS && missingNights.length > 0) {
    return { fertility: 'fertile', reason: { code: 'nights_missing', missingNights } };
  }
  const warmNights = listCurrentWarmNights(morning, opening.day);
  if (warmNights.length > 0 && (morning.isSteady || ovulationDay <= morning.day)) {
    return { fertility: 'fertile', reason: { code: 'rise_started', warmNights } };
  }
  if (isInRange(morning.day, getPeakRange(ovulationDay))) {
    return {
      fertility: 'peak',
      reason: { code: 'peak_predicted', ovulation: ovulationDay, positiveTestDay },
    };
  }
  return { fertility: 'fertile', reason: opening.reason };
}

/** The status of a morning that has a baseline. */
export function getStatus(progress: CycleProgress, positiveTestDay: Day | null): Status {
  const { morning, window, ovulationDay: ovulation } = progress;
  switch (window.phase) {
    case 'waiting':
      return {
        fertility: 'not_fertile',
        reason: { code: 'before_window', expectedOn: getExpectedOpeningDay(progress) },
      };
    case 'open':
      return getOpenStatus(progress, window.opening, positiveTestDay);
    case 'ended':
      return getRiseProbability(morning.forecast, morning.day) < MIN_RISE_PROBABILITY
        ? { fertility: 'unknown', reason: { code: 'no_rise_yet' } }
        : { fertility: 'not_fertile', reason: { code: 'ended_unconfirmed', ovulation } };
    case 'confirmed':
      return {
        fertility: 'not_fertile',
        reason: { code: 'confirmed', warmNights: window.warmNights, ovulation },
      };
  }
}
