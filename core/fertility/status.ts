import {
  FERTILE_DAYS_BEFORE_OVULATION,
  findRecentSurge,
  getFertileProbability,
  getRiseProbability,
  isForecastWide,
} from '../forecast/forecast';
import { MAX_LUTEAL_LENGTH } from '../forecast/luteal-length';
import { isInRange, type Day } from '../time/day';
import {
  isWarmNight,
  listCurrentWarmNights,
  WARM_NIGHT_SPAN_DAYS,
  type WarmNights,
} from './confirmation';
import type { CycleProgress } from './cycle-progress';
import { isOvulationPast } from './ending';
import { getFallbackDay } from './fallback';
import { areNightsMissing, CONFIRMATION_DUE_DAYS, listMissedNights } from './missed-nights';
import type { Opening } from './opening';
import type { Outlook } from './outlook';
import { getPeakRange } from './peak';

/** Under this probability of a rise, the days after the window are Unknown. */
const MIN_RISE_PROBABILITY = 0.5;

/** With a wide forecast, a day before the window is Unknown from this fertile probability on. */
const UNCERTAIN_PROBABILITY = 0.12;

/** Missing nights keep a window Fertile for no longer than this, however far off her period is. */
const MAX_UNCONFIRMED_DAYS = 26;

export type Status = Pick<Outlook, 'fertility' | 'reason'>;

const NO_RISE_STATUS: Status = { fertility: 'unknown', reason: { code: 'no_rise_yet' } };

function getExpectedOpeningDay({ morning, ovulationDay }: CycleProgress): Day {
  const day = morning.isSteady
    ? getFallbackDay(morning)
    : ovulationDay - FERTILE_DAYS_BEFORE_OVULATION;
  return Math.max(day, morning.day + 1);
}

function getEndedStatus({ morning, ovulationDay }: CycleProgress): Status {
  const hasRise = getRiseProbability(morning.forecast, morning.day) >= MIN_RISE_PROBABILITY;
  if (!hasRise || ovulationDay >= morning.day) return NO_RISE_STATUS;
  return {
    fertility: 'not_fertile',
    reason: { code: 'ended_unconfirmed', ovulation: ovulationDay },
  };
}

function getWaitingStatus(progress: CycleProgress): Status {
  const { morning } = progress;
  const { forecast } = morning;
  if (!morning.isSteady && isOvulationPast(morning)) return getEndedStatus(progress);
  if (
    !morning.isSteady &&
    isForecastWide(forecast) &&
    getFertileProbability(forecast) >= UNCERTAIN_PROBABILITY
  ) {
    return NO_RISE_STATUS;
  }
  return {
    fertility: 'not_fertile',
    reason: { code: 'before_window', expectedOn: getExpectedOpeningDay(progress) },
  };
}

function getMissedNightsStatus({ morning, periodDueDay }: CycleProgress, opening: Opening): Status {
  if (morning.day >= periodDueDay)
    return { fertility: 'unknown', reason: { code: 'period_due_unconfirmed' } };
  return {
    fertility: morning.day - opening.day < MAX_UNCONFIRMED_DAYS ? 'fertile' : 'unknown',
    reason: { code: 'nights_missing', missingNights: listMissedNights(morning, opening.day) },
  };
}

function getPeakStatus({ morning, ovulationDay }: CycleProgress): Status {
  const positiveTestDay = findRecentSurge(morning.forecast);
  return {
    fertility: 'peak',
    reason: { code: 'peak_predicted', ovulation: ovulationDay, positiveTestDay },
  };
}

function getOpenStatus(progress: CycleProgress, opening: Opening): Status {
  const { morning, ovulationDay } = progress;
  if (morning.day - opening.day >= CONFIRMATION_DUE_DAYS && areNightsMissing(morning)) {
    return getMissedNightsStatus(progress, opening);
  }
  const warmNights = listCurrentWarmNights(morning, opening.day);
  if (warmNights.length > 0 && (morning.isSteady || ovulationDay <= morning.day)) {
    return { fertility: 'fertile', reason: { code: 'rise_started', warmNights } };
  }
  // A withdrawal reverses what she was told, so its explanation comes before Peak.
  const isJustWithdrawn =
    opening.day === morning.day && opening.reason.code === 'confirmation_withdrawn';
  const isPeak = isInRange(morning.day, getPeakRange(ovulationDay));
  if (isPeak && !isJustWithdrawn) return getPeakStatus(progress);
  return { fertility: 'fertile', reason: opening.reason };
}

/** Past the longest luteal phase an unlogged cycle may have begun, unless she is still warm. */
function getConfirmedStatus(
  { morning, ovulationDay }: CycleProgress,
  warmNights: WarmNights,
): Status {
  const { day, temperatures } = morning;
  const isStillWarm = temperatures.some(
    (night) => day - night.day < WARM_NIGHT_SPAN_DAYS && isWarmNight(night),
  );
  if (day - ovulationDay > MAX_LUTEAL_LENGTH && !isStillWarm)
    return { fertility: 'unknown', reason: { code: 'no_period_after_rise' } };
  return {
    fertility: 'not_fertile',
    reason: { code: 'confirmed', warmNights, ovulation: ovulationDay },
  };
}

/** The status of a morning that has a baseline. */
export function getStatus(progress: CycleProgress): Status {
  const { window } = progress;
  switch (window.phase) {
    case 'waiting':
      return getWaitingStatus(progress);
    case 'open':
      return getOpenStatus(progress, window.opening);
    case 'ended':
      return getEndedStatus(progress);
    case 'confirmed':
      return getConfirmedStatus(progress, window.warmNights);
  }
}
