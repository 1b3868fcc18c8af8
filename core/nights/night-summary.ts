import { findCycleSpan } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { roundDecimal } from '../math/decimal';
import { findPregnancyOnDay } from '../pregnancy/pregnancy';
import type { Day, DayRange } from '../time/day';
import {
  getCycleBaseline,
  getProvisionalBaseline,
  getRollingBaseline,
  type Baseline,
} from './baseline';
import { getNight, listNights, type Night } from './nights';
import { getSleepScore } from './sleep-score';
import { getInsufficientReason, type InsufficientReason } from './sleep-window';
import { getHrvDropPercent, getStressLevel, type StressLevel } from './stress';

/** Removes floating-point error and keeps enough precision to round once more for display. */
const DEVIATION_DECIMALS = 6;

/** An insufficient night has no baseline, deviation, stress level or sleep score. */
export interface NightSummary {
  night: Night;
  /** Null for a valid night. */
  insufficientReason: InsufficientReason | null;
  baseline: Baseline | null;
  tempDeviationC: number | null;
  /** `tempDeviationC` is against her first nights, because the cycle has no baseline. */
  isProvisional: boolean;
  hrvDropPercent: number | null;
  stressLevel: StressLevel | null;
  sleepScore: number | null;
}

function findNightBaseline(facts: FactTable, night: Night): Baseline | null {
  const span = findCycleSpan(facts, night.day);
  // The night began on the previous date, so the one that ends on a pregnancy's endDay counts.
  const isPregnant = findPregnancyOnDay(facts, night.day - 1) !== null;
  const isPaused = span?.end === null && getSetting(facts, 'goal') === 'paused';
  if (!span || isPregnant || isPaused) return getRollingBaseline(facts, night);
  return getCycleBaseline(facts, span, night) ?? getProvisionalBaseline(facts, span, night);
}

function createNightSummary(facts: FactTable, night: Night): NightSummary {
  const isValid = night.quality === 'valid';
  const baseline = isValid ? findNightBaseline(facts, night) : null;
  const means = baseline?.means ?? {};
  const tempDeviationC =
    night.skinTempC === undefined || means.skinTempC === undefined
      ? null
      : roundDecimal(night.skinTempC - means.skinTempC, DEVIATION_DECIMALS);
  const hrvDropPercent =
    night.hrvMs === undefined || means.hrvMs === undefined
      ? null
      : getHrvDropPercent(night.hrvMs, means.hrvMs);
  return {
    night,
    insufficientReason: getInsufficientReason(facts, night),
    baseline,
    tempDeviationC,
    isProvisional: baseline?.source === 'provisional',
    hrvDropPercent,
    stressLevel: hrvDropPercent === null ? null : getStressLevel(hrvDropPercent),
    sleepScore: isValid ? getSleepScore(night) : null,
  };
}

/** Null when no night ended on `day`. */
export function summarizeNight(facts: FactTable, day: Day): NightSummary | null {
  const night = getNight(facts, day);
  return night && createNightSummary(facts, night);
}

export function listNightSummaries(facts: FactTable, range: DayRange): NightSummary[] {
  return listNights(facts, range).map((night) => createNightSummary(facts, night));
}
