import { listParameterValues } from '../charts/nightly-series';
import { listRecentCycles, type ClosedCycleSpan } from '../cycles/cycle-length';
import { getCycleDay } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { deriveCycle } from '../fertility/derive-cycle';
import { getMedian } from '../math/statistics';
import { deriveTrackingState } from '../status/daily-status';
import type { Day } from '../time/day';
import type { ParameterId } from '../units/parameters';
import { measurePhaseChange, MIN_INSIGHT_CYCLE_COUNT } from './phase-change';

const USUAL_RANGE_DAY_COUNT = 90;
const MIN_USUAL_RANGE_NIGHT_COUNT = 14;

/** The share of nights that the usual range leaves out at each end. */
const USUAL_RANGE_TAIL = 0.1;

/** For the other parameters, the change during the period duplicates the one after ovulation. */
const PERIOD_PARAMETERS: ParameterId[] = ['sleep', 'sleepQuality', 'movement'];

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

type ConfirmedCycle = ClosedCycleSpan & { ovulation: Day };

function listConfirmedCycles(facts: FactTable, today: Day): ConfirmedCycle[] {
  return listRecentCycles(facts, today).flatMap((span) => {
    const { fertileConfirmed, ovulationEstimate } = deriveCycle(facts, span, today);
    return fertileConfirmed && ovulationEstimate !== null
      ? [{ ...span, ovulation: ovulationEstimate }]
      : [];
  });
}

function findOvulationChange(
  facts: FactTable,
  parameter: ParameterId,
  cycles: ConfirmedCycle[],
): Insight | null {
  const pairs = cycles.map(({ start, end, ovulation }) => ({
    reference: { first: start, last: ovulation },
    phase: { first: ovulation + 1, last: end },
  }));
  const result = measurePhaseChange(facts, parameter, pairs);
  return result && { code: 'after_ovulation', ...result };
}

function findPeriodChange(facts: FactTable, parameter: ParameterId, today: Day): Insight | null {
  const pairs = listRecentCycles(facts, today).map(({ start, end, periodEnd }) => ({
    reference: { first: periodEnd + 1, last: end },
    phase: { first: start, last: periodEnd },
  }));
  const result = measurePhaseChange(facts, parameter, pairs);
  if (!result || result.change === null) return null;
  return { code: 'during_period', change: result.change, cycleCount: result.cycleCount };
}

function findOvulationTiming(cycles: ConfirmedCycle[]): Insight | null {
  const lutealLength = getMedian(cycles.map(({ end, ovulation }) => end - ovulation));
  if (lutealLength === null || cycles.length < MIN_INSIGHT_CYCLE_COUNT) return null;
  const cycleDays = cycles.map((cycle) => getCycleDay(cycle, cycle.ovulation));
  return {
    code: 'ovulation_timing',
    earliestCycleDay: Math.min(...cycleDays),
    latestCycleDay: Math.max(...cycleDays),
    lutealLength: Math.round(lutealLength),
    cycleCount: cycles.length,
  };
}

function findUsualRange(facts: FactTable, parameter: ParameterId, today: Day): Insight | null {
  const range = { first: today - USUAL_RANGE_DAY_COUNT + 1, last: today };
  const values = listParameterValues(facts, parameter, range).sort((left, right) => left - right);
  if (values.length < MIN_USUAL_RANGE_NIGHT_COUNT) return null;

  const tailCount = Math.floor(values.length * USUAL_RANGE_TAIL);
  const usualValues = values.slice(tailCount, values.length - tailCount);
  return {
    code: 'usual_range',
    low: Math.min(...usualValues),
    high: Math.max(...usualValues),
    nightCount: values.length,
  };
}

function listCycleInsights(
  facts: FactTable,
  parameter: ParameterId,
  today: Day,
): (Insight | null)[] {
  const confirmedCycles = listConfirmedCycles(facts, today);
  return [
    // Stress is derived from HRV, which normally falls after ovulation; that is not a finding.
    parameter === 'stress' ? null : findOvulationChange(facts, parameter, confirmedCycles),
    PERIOD_PARAMETERS.includes(parameter) ? findPeriodChange(facts, parameter, today) : null,
    parameter === 'temperature' ? findOvulationTiming(confirmedCycles) : null,
  ];
}

/** Reads her last 6 cycles and 90 days. Cycle findings are omitted during a pregnancy or a break. */
export function listInsights(facts: FactTable, parameter: ParameterId, today: Day): Insight[] {
  const isTrackingCycles = deriveTrackingState(facts, today).mode === 'cycle';
  const cycleInsights = isTrackingCycles ? listCycleInsights(facts, parameter, today) : [];
  return [...cycleInsights, findUsualRange(facts, parameter, today)].filter(
    (insight) => insight !== null,
  );
}
