import type { PregnancyProgress } from '../pregnancy/pregnancy-progress';
import { formatCount } from './text';

export const TRIMESTER_LABELS: Record<PregnancyProgress['trimester'], string> = {
  1: 'First trimester',
  2: 'Second trimester',
  3: 'Third trimester',
};

/** Beyond this many days, the countdown is in weeks. */
const MAX_COUNTDOWN_DAYS = 28;

/** "8w 4d" */
export function formatGestationalAge({ weeks, days }: PregnancyProgress['gestationalAge']): string {
  return `${weeks}w ${days}d`;
}

/** "Week 9 · 8w 4d" */
export function formatPregnancyWeek({ week, gestationalAge }: PregnancyProgress): string {
  return `Week ${week} · ${formatGestationalAge(gestationalAge)}`;
}

export function formatCountdown(daysUntilDue: number): string {
  if (daysUntilDue === 0) return 'Due today';
  if (daysUntilDue < 0) return `${formatCount(-daysUntilDue, 'day')} past your due date`;
  if (daysUntilDue <= MAX_COUNTDOWN_DAYS) return `About ${formatCount(daysUntilDue, 'day')} to go`;
  return `About ${Math.round(daysUntilDue / 7)} weeks to go`;
}
