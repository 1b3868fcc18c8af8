import type {
  Fertility,
  FertilityReason,
  PredictionChange,
  SignalChange,
} from '../../core/fertility/outlook';
import { formatDay, formatRelativeDay } from '../../core/format/dates';
import { formatCount, formatList } from '../../core/format/text';
import { getPercentChange } from '../../core/math/statistics';
import type { Day } from '../../core/time/day';

export const FERTILITY_LABELS: Record<Fertility, string> = {
  not_fertile: 'Not fertile',
  fertile: 'Fertile',
  peak: 'Peak',
  unknown: 'Unknown',
};

/** The line beneath the status, inside the ring. */
export const STATUS_QUALIFIERS: Record<FertilityReason['code'], string> = {
  no_baseline: 'Learning your baseline',
  before_window: 'Window not open yet',
  opened_by_signals: 'Seen in your nights',
  opened_by_calendar: 'From your cycle length',
  opened_by_forecast: 'From your forecast',
  opened_by_test: 'From your ovulation test',
  peak_predicted: 'Predicted',
  rise_started: 'Temperature rising',
  nights_missing: 'Wear bracelet to confirm',
  confirmed: 'Rise confirmed',
  confirmation_withdrawn: 'Window reopened',
  ended_unconfirmed: 'Not confirmed',
  no_rise_yet: 'No temperature rise yet',
  period_due_unconfirmed: 'Not confirmed',
  no_period_after_rise: 'No period logged yet',
  period_long_overdue: 'No recent period logged',
};

function describeSignal({ measurement, value, baseline }: SignalChange): string {
  const percent = `${Math.round(Math.abs(getPercentChange(value, baseline)))}%`;
  switch (measurement) {
    case 'pulseBpm':
      return `pulse rose ${(value - baseline).toFixed(1)} bpm`;
    case 'hrvMs':
      return `heart rate variability fell ${percent}`;
    case 'breathingRpm':
      return 'breathing quickened';
    case 'perfusionIndex':
      return `skin blood flow changed ${percent}`;
    default:
      return `bio impedance changed ${percent}`;
  }
}

function describeMissingBaseline(
  missingNightCount: number,
  expectedOn: Day | null,
  today: Day,
): string {
  if (expectedOn === null) {
    return 'Your baseline comes from days 4 to 10 of a cycle, so your status starts after your next period.';
  }
  const start = `your status starts ${formatRelativeDay(expectedOn, today)}`;
  return missingNightCount > 0
    ? `Morrow needs ${formatCount(missingNightCount, 'more night')} from days 4 to 10 of your cycle, so ${start}.`
    : `Your baseline is ready, so ${start}.`;
}

/** One sentence that says why the status is what it is. */
export function describeReason(reason: FertilityReason, today: Day): string {
  switch (reason.code) {
    case 'no_baseline':
      return describeMissingBaseline(reason.missingNightCount, reason.expectedOn, today);
    case 'before_window':
      return `Your fertile window is expected to open ${formatRelativeDay(reason.expectedOn, today)}.`;
    case 'opened_by_signals':
      return `Your window opened ${formatRelativeDay(reason.night, today)}, when your ${formatList(reason.signals.map(describeSignal))}.`;
    case 'opened_by_calendar':
      return `With cycles of about ${reason.cycleLength} days, these are likely to be your fertile days.`;
    case 'opened_by_forecast':
      return 'Your recent nights and your usual cycle suggest that ovulation is near.';
    case 'opened_by_test':
      return `Your ovulation test was positive ${formatRelativeDay(reason.positiveTestDay, today)}, and ovulation usually follows in about a day.`;
    case 'peak_predicted': {
      const evidence =
        reason.positiveTestDay === null ? 'your nights and cycles' : 'your positive test';
      return `Going by ${evidence}, you are most likely to ovulate ${formatRelativeDay(reason.ovulation, today)}.`;
    }
    case 'rise_started':
      return `Your temperature has been up for ${formatCount(reason.warmNights.length, 'night')}, so your window may be closing.`;
    case 'nights_missing':
      return `With ${formatCount(reason.missingNights.length, 'night')} missing, Morrow can’t tell whether your window has closed.`;
    case 'confirmed':
      return `Your temperature rose and stayed up, so you most likely ovulated around ${formatDay(reason.ovulation)}.`;
    case 'confirmation_withdrawn':
      return 'Your temperature fell back, as it does after a fever, so ovulation may still be ahead.';
    case 'ended_unconfirmed':
      return `You probably ovulated around ${formatDay(reason.ovulation)}, though your temperature has not confirmed it.`;
    case 'no_rise_yet':
      return 'Your nights show no clear sign either way, so ovulation may still be ahead.';
    case 'period_due_unconfirmed':
      return 'There are too few nights this cycle to tell whether your window has closed.';
    case 'no_period_after_rise':
      return 'No period has been logged since your temperature rose, so Morrow can’t tell where you are in your cycle.';
    case 'period_long_overdue':
      return 'Your last logged period is too long ago to forecast from.';
  }
}

const CHANGE_CAUSES: Record<PredictionChange['cause'], string> = {
  rise_seen: 'your nights show signs of a rise',
  no_rise_yet: 'your nights show less of a rise than expected',
  no_period_yet: 'your next period has not started yet',
  ovulation_test: 'of your ovulation test',
  confirmation_withdrawn: 'your temperature fell back',
  period_late: 'it has not been logged yet',
};

export function describePredictionChange({ subject, from, to, cause }: PredictionChange): string {
  const shift = `${formatCount(Math.abs(to - from), 'day')} ${to > from ? 'later' : 'earlier'}`;
  return `Your ${subject} estimate moved ${shift}, because ${CHANGE_CAUSES[cause]}.`;
}

/** Rounds to tenths and never says "none" or "certain": the forecast is not that precise. */
export function describeProbability(probability: number): string {
  const tenths = Math.round(probability * 10);
  if (tenths === 0) return 'Less than 1 in 10';
  return tenths === 10 ? 'More than 9 in 10' : `About ${tenths} in 10`;
}
