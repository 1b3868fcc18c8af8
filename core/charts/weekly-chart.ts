import type { FactTable } from '../facts/fact-table';
import { getMean } from '../math/statistics';
import type { Pregnancy } from '../pregnancy/pregnancy';
import { getPregnancyProgress, listPregnancyWeeks } from '../pregnancy/pregnancy-progress';
import type { Day, DayRange } from '../time/day';
import type { ParameterId } from '../units/parameters';
import type { ChartData } from './chart-data';
import { listParameterValues } from './nightly-series';

/** A whole cycle, so that both of its phases count towards the level before pregnancy. */
const BASELINE_DAYS = 28;
const MIN_BASELINE_VALUE_COUNT = 14;

/** One mean a week, with the mean before the pregnancy as the baseline. */
export function buildWeeklyChart(
  facts: FactTable,
  pregnancy: Pregnancy,
  parameter: ParameterId,
  lastDay: Day,
): ChartData {
  const listValues = (days: DayRange) => listParameterValues(facts, parameter, days);
  const weeks = listPregnancyWeeks(pregnancy, lastDay);
  const { gestationStart } = getPregnancyProgress(pregnancy, lastDay);
  const baselineDays = { first: gestationStart - BASELINE_DAYS, last: gestationStart - 1 };
  const baselineValues = listValues(baselineDays);
  return {
    xRange: { first: 1, last: weeks.length },
    series: [{ role: 'primary', values: weeks.map((week) => getMean(listValues(week.days))) }],
    baseline: baselineValues.length >= MIN_BASELINE_VALUE_COUNT ? getMean(baselineValues) : null,
    bands: [],
    ovulations: [],
  };
}
