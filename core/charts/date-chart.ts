import { getRangeTimeline } from '../calendar/timeline';
import type { FactTable } from '../facts/fact-table';
import { findFirstNightDay, listUsableNights } from '../nights/nights';
import type { Day, DayRange } from '../time/day';
import type { ParameterId } from '../units/parameters';
import { buildAnnotations } from './annotations';
import { MIN_CHART_VALUE_COUNT, type ChartData } from './chart-data';
import { buildNightlySeries } from './nightly-series';

const HALF_YEAR_DAY_COUNT = 183;

/** Divides the time since her first night into half years that end on `today`, oldest first. */
export function listHalfYears(facts: FactTable, today: Day): DayRange[] {
  const firstDay = Math.min(findFirstNightDay(facts) ?? today, today);
  const halfYears: DayRange[] = [];
  for (let last = today; last >= firstDay; last -= HALF_YEAR_DAY_COUNT) {
    halfYears.unshift({ first: last - HALF_YEAR_DAY_COUNT + 1, last });
  }
  return halfYears;
}

/** Searches from the latest half year back, so it usually reads only that one. */
export function hasEnoughNights(facts: FactTable, today: Day): boolean {
  return listHalfYears(facts, today)
    .reverse()
    .some((range) => listUsableNights(facts, range).length >= MIN_CHART_VALUE_COUNT);
}

/** One parameter over `range`, by day. The series are the nightly values and their trend. */
export function buildDateChart(
  facts: FactTable,
  range: DayRange,
  parameter: ParameterId,
  today: Day,
): ChartData {
  return {
    xRange: range,
    series: buildNightlySeries(facts, parameter, range, today),
    baseline: null,
    ...buildAnnotations(getRangeTimeline(facts, range, today), range, (day) => day),
  };
}
