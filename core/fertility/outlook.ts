import type { Cycle } from '../cycles/cycle';
import type { Measurement } from '../nights/night-record';
import type { Day, DayRange } from '../time/day';

export type Fertility = 'not_fertile' | 'fertile' | 'peak' | 'unknown';

export interface SignalChange {
  measurement: Measurement;
  value: number;
  baseline: number;
}

/** The rule that decided a status, with its evidence. */
export type FertilityReason =
  /** `expectedOn` is null when the baseline has to wait for the next cycle. */
  | { code: 'no_baseline'; missingNightCount: number; expectedOn: Day | null }
  | { code: 'before_window'; expectedOn: Day }
  | { code: 'opened_by_signals'; night: Day; signals: SignalChange[] }
  | { code: 'opened_by_calendar'; cycleLength: number }
  | { code: 'opened_by_forecast' }
  | { code: 'opened_by_test'; positiveTestDay: Day }
  | { code: 'peak_predicted'; ovulation: Day; positiveTestDay: Day | null }
  | { code: 'rise_started'; warmNights: Day[] }
  | { code: 'nights_missing'; missingNights: Day[] }
  | { code: 'confirmed'; warmNights: Day[]; ovulation: Day }
  | { code: 'confirmation_withdrawn'; warmNights: Day[] }
  | { code: 'ended_unconfirmed'; ovulation: Day }
  | { code: 'no_rise_yet' }
  | { code: 'period_due_unconfirmed' }
  | { code: 'no_period_after_rise' }
  | { code: 'period_long_overdue' };

export interface Prediction {
  day: Day;
  /** Holds the true day with a probability of about 80%. */
  range: DayRange;
}

export interface OvulationForecast extends Prediction {
  /** The probability that ovulation falls on each day, from the cycle's first day on. */
  probabilities: number[];
  /** The probability that today is one of the six days that end on ovulation. */
  fertileProbability: number;
  /** The probability that she has ovulated by today and that her nights show the rise. */
  riseProbability: number;
}

/** What is known on one morning about the open cycle. */
export interface Outlook {
  cycle: Cycle;
  cycleDay: number;
  fertility: Fertility;
  reason: FertilityReason;
  /** The window as it happened up to today and as predicted after today. */
  window: DayRange | null;
  ovulation: OvulationForecast | null;
  /** Never in the past. Null once the period is 60 days overdue. */
  nextPeriod: Prediction | null;
  /** The day on which the period is or was due. Unlike `nextPeriod`, it stays put once reached. */
  periodDueDay: Day;
}

/** A prediction that differs from the previous morning's. */
export interface PredictionChange {
  subject: 'ovulation' | 'period';
  from: Day;
  to: Day;
  cause:
    | 'rise_seen'
    | 'no_rise_yet'
    | 'ovulation_test'
    | 'confirmation_withdrawn'
    | 'no_period_yet'
    | 'period_late';
}
