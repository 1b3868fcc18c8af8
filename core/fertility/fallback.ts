import type { Day } from '../time/day';
import type { Morning } from './morning';

/** A luteal phase of 14 days and the 5 fertile days before ovulation. */
const FALLBACK_DAYS_BEFORE_CYCLE_END = 19;

/** The day on which the calendar opens the window: cycle day `expectedCycleLength` − 19. */
export function getFallbackDay({
  cycleStart,
  expectedCycleLength,
}: Pick<Morning, 'cycleStart' | 'expectedCycleLength'>): Day {
  const cycleDay = Math.max(expectedCycleLength - FALLBACK_DAYS_BEFORE_CYCLE_END, 1);
  return cycleStart + cycleDay - 1;
}
