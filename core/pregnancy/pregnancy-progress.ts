import type { Day, DayRange } from '../time/day';
import type { Pregnancy } from './pregnancy';

export const PREGNANCY_LENGTH_DAYS = 280;
export const TERM_WEEK_COUNT = PREGNANCY_LENGTH_DAYS / 7;
export const MAX_PREGNANCY_WEEK = 42;
const SECOND_TRIMESTER_COMPLETED_WEEKS = 14;
const THIRD_TRIMESTER_COMPLETED_WEEKS = 28;

export interface PregnancyProgress extends Pregnancy {
  /** The first day of week 1. It differs from `lastPeriodDay` once a scan has set `dueDay`. */
  gestationStart: Day;
  /** The week she is in, from 1 to 42. */
  week: number;
  /** Completed weeks and days, as clinicians count. It is not capped. */
  gestationalAge: { weeks: number; days: number };
  trimester: 1 | 2 | 3;
  /** Negative after the due date. */
  daysUntilDue: number;
  isPastLastWeek: boolean;
}

function getTrimester(completedWeeks: number): PregnancyProgress['trimester'] {
  if (completedWeeks >= THIRD_TRIMESTER_COMPLETED_WEEKS) return 3;
  return completedWeeks >= SECOND_TRIMESTER_COMPLETED_WEEKS ? 2 : 1;
}

export function getPregnancyProgress(pregnancy: Pregnancy, today: Day): PregnancyProgress {
  const gestationStart = pregnancy.dueDay - PREGNANCY_LENGTH_DAYS;
  const elapsedDays = Math.max(0, today - gestationStart);
  const weeks = Math.floor(elapsedDays / 7);
  return {
    ...pregnancy,
    gestationStart,
    week: Math.min(weeks + 1, MAX_PREGNANCY_WEEK),
    gestationalAge: { weeks, days: elapsedDays % 7 },
    trimester: getTrimester(weeks),
    daysUntilDue: pregnancy.dueDay - today,
    isPastLastWeek: weeks >= MAX_PREGNANCY_WEEK,
  };
}

export function getWeekDays(gestationStart: Day, week: number): DayRange {
  const first = gestationStart + (week - 1) * 7;
  return { first, last: first + 6 };
}

export interface PregnancyWeek {
  week: number;
  days: DayRange;
}

/** The last week runs to `lastDay`, so week 42 also holds the days after it. */
export function listPregnancyWeeks(pregnancy: Pregnancy, lastDay: Day): PregnancyWeek[] {
  const { gestationStart, week: lastWeek } = getPregnancyProgress(pregnancy, lastDay);
  return Array.from({ length: lastWeek }, (_, index) => {
    const week = index + 1;
    const { first, last } = getWeekDays(gestationStart, week);
    return { week, days: { first, last: week === lastWeek ? lastDay : last } };
  });
}
