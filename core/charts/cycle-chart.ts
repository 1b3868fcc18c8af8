import { getCycleTimeline } from '../calendar/timeline';
import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { getCycleDay, listCycleSpans } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { summarizeNight } from '../nights/night-summary';
import { listUsableNights } from '../nights/nights';
import { listDays, type Day, type DayRange } from '../time/day';
import { PARAMETERS, type ParameterId } from '../units/parameters';
import { buildAnnotations } from './annotations';
import type { ChartData, ChartSeries } from './chart-data';
import { buildNightlySeries, getValuesByDay } from './nightly-series';

/** A whole pregnancy fits. A longer span, such as years without a period, shows its latest days. */
const MAX_CHART_DAY_COUNT = 310;

const COMPARISON_CYCLE_COUNT = 2;

/** The open cycle runs to its expected length, so that its axis does not stretch every day. */
function getCycleRange(facts: FactTable, span: CycleSpan, today: Day): DayRange {
  const last = span.end ?? Math.max(today, span.start + getExpectedCycleLength(facts, span) - 1);
  return { first: Math.max(span.start, last - MAX_CHART_DAY_COUNT + 1), last };
}

/** The baseline of the latest night. A rolling or provisional baseline is not drawn. */
function findBaseline(facts: FactTable, parameter: ParameterId, range: DayRange): number | null {
  const lastNight = listUsableNights(facts, range).at(-1);
  const summary = lastNight ? summarizeNight(facts, lastNight.day) : null;
  if (!summary || summary.isProvisional || summary.baseline?.source === 'rolling') return null;
  return PARAMETERS[parameter].getBaseline(summary, getSetting(facts, 'temperatureUnit'));
}

/** One parameter over one cycle, by cycle day. The series are the nightly values and their trend. */
export function buildCycleChart(
  facts: FactTable,
  span: CycleSpan,
  parameter: ParameterId,
  today: Day,
): ChartData {
  const range = getCycleRange(facts, span, today);
  const getX = (day: Day) => getCycleDay(span, day);
  return {
    xRange: { first: getX(range.first), last: getX(range.last) },
    series: buildNightlySeries(facts, parameter, range, today),
    baseline: findBaseline(facts, parameter, { ...range, last: Math.min(range.last, today) }),
    ...buildAnnotations(getCycleTimeline(facts, span, today), range, getX),
  };
}

/** The two cycles before `span`, latest first. A pregnancy is not compared. */
export function listComparisonSpans(facts: FactTable, span: CycleSpan): CycleSpan[] {
  return listCycleSpans(facts)
    .filter(({ start, isPregnancy }) => start < span.start && !isPregnancy)
    .slice(-COMPARISON_CYCLE_COUNT)
    .reverse();
}

/**
 * The chart of `span`, plus one series for each of `comparisonSpans`, aligned on cycle days. It has
 * no baseline, because each cycle has its own.
 */
export function buildOverlayChart(
  facts: FactTable,
  span: CycleSpan,
  comparisonSpans: CycleSpan[],
  parameter: ParameterId,
  today: Day,
): ChartData {
  const chart = buildCycleChart(facts, span, parameter, today);
  const { first } = chart.xRange;
  const lengths = comparisonSpans.map((other) => getCycleDay(other, other.end ?? today));
  const last = Math.min(Math.max(chart.xRange.last, ...lengths), first + MAX_CHART_DAY_COUNT - 1);
  const cycleDays = listDays({ first, last });

  const paddedSeries = chart.series.map(({ role, values }) => ({
    role,
    values: cycleDays.map((_, index) => values[index] ?? null),
  }));
  const comparisonSeries = comparisonSpans.map(({ start, end }): ChartSeries => {
    const valuesByDay = getValuesByDay(facts, parameter, {
      first: start + first - 1,
      last: Math.min(start + last - 1, end ?? today),
    });
    return {
      role: 'comparison',
      values: cycleDays.map((cycleDay) => valuesByDay.get(start + cycleDay - 1) ?? null),
    };
  });
  return {
    ...chart,
    baseline: null,
    xRange: { first, last },
    series: [...paddedSeries, ...comparisonSeries],
  };
}
