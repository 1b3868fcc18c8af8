/** A finding in her own nights, with its evidence. Values are in display units. */
export type Insight =
  /** `change` is null when it is too small or too inconsistent to report. */
  | { code: 'after_ovulation'; change: number | null; cycleCount: number }
  | { code: 'during_period'; change: number; cycleCount: number }
  | {
      code: 'ovulation_timing';
      earliestCycleDay: number;
      latestCycleDay: number;
      lutealLength: number;
      cycleCount: number;
    }
  | { code: 'usual_range'; low: number; high: number; nightCount: number };
