import type { Fertility } from '../../core/fertility/outlook';
import type { Day, DayRange } from '../../core/time/day';

export interface MorningVerdict {
  fertility: Fertility;
  isConfirmed: boolean;
  nextPeriod: Day | null;
  /** Only a method that gives ranges has these. */
  ovulationRange?: DayRange;
  periodRange?: DayRange;
}

/** What one method said during one cycle, and once it had closed. */
export interface CycleVerdict {
  /** One for each cycle day. */
  mornings: MorningVerdict[];
  isConfirmed: boolean;
  ovulation: Day | null;
}
