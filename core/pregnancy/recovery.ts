import type { Day } from '../time/day';
import type { Pregnancy } from './pregnancy';

const RECOVERY_DAYS = 14;
const RECOVERY_DAYS_AFTER_BIRTH = 42;

/** Whether bleeding on `day` is more likely to follow from the pregnancy than to be a period. */
export function isRecoveryDay({ endDay, outcome }: Pregnancy, day: Day): boolean {
  if (endDay === null || day < endDay) return false;
  return day - endDay <= (outcome === 'birth' ? RECOVERY_DAYS_AFTER_BIRTH : RECOVERY_DAYS);
}
