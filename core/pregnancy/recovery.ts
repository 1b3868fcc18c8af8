import type { Day } from '../time/day';
import type { Pregnancy } from './pregnancy';

const RECOVERY_DAYS = 14;
const RECOVERY_DAYS_AFTER_BIRTH = 42;

/** Whether bleeding on `day` is more likely to follow from a pregnancy than to be a period. */
export function isRecoveryDay(pregnancies: readonly Pregnancy[], day: Day): boolean {
  return pregnancies.some(({ endDay, outcome }) => {
    if (endDay === null || day < endDay) return false;
    return day - endDay <= (outcome === 'birth' ? RECOVERY_DAYS_AFTER_BIRTH : RECOVERY_DAYS);
  });
}
