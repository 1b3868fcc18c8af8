import type { Measurements } from '../nights/night-record';
import type { Day } from '../time/day';

/** A cycle's boundaries. They follow from logged flow alone, so they are cheap to derive. */
export interface CycleSpan {
  start: Day;
  /** The last day of the cycle, or null while it is open. */
  end: Day | null;
  /** The last logged day of the bleed that started the cycle. */
  periodEnd: Day;
  /** The user left this cycle out of her averages. */
  isExcluded: boolean;
  /** The cycle led to a pregnancy, so its length is not a cycle length. */
  isPregnancy: boolean;
}

/** A cycle with the analysis of its nights, as known on a given day. */
export interface Cycle extends CycleSpan {
  baseline: Measurements | null;
  fertileStart: Day | null;
  fertileEnd: Day | null;
  fertileConfirmed: boolean;
  ovulationEstimate: Day | null;
}
