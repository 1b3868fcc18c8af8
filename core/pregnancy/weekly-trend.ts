import type { ChartData } from '../charts/chart-data';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { isUsableNight } from '../nights/nights';
import { getMean } from '../nights/statistics';
import { listNightSummaries, type NightSummary } from '../status/night-summary';
import type { Day, DayRange } from '../time/day';
import { PARAMETERS, type ParameterId } from '../units/parameters';
import type { Pregnancy } from './pregnancy';
import { getPregnancyProgress } from './pregnancy-progress';

/** A whole cycle, so that both of its phases count towards the level before pregnancy. */
const BASELINE_DAYS = 28;
const MIN_BASELINE_VALUE_COUNT = 14;

export interface PregnancyWeek {
  week: number;
  days: DayRange;
  /** Usable nights only. */
  summaries: NightSummary[];
}

function listUsableSummaries(facts: FactTable, days: DayRange): NightSummary[] {
  return listNightSummaries(facts, days).filter(({ night }) => isUsableNight(night));
}

export function getWeekDays(gestationStart: Day, week: number): DayRange {
  const first = gestationStart + (week - 1) * 7;
  return { first, last: first + 6 };
}

/** The last week runs to `lastDay`, so week 42 also holds the nights after it. */
export function listPregnancyWeeks(
  facts: FactTable,
  pregnancy: Pregnancy,
  lastDay: Day,
): PregnancyWeek[] {
  const { gestationStart, week: lastWeek } = getPregnancyProgress(pregnancy, lastDay);
  return Array.from({ length: lastWeek }, (_, index) => {
    const week = index + 1;
    const { first, last } = getWeekDays(gestationStart, week);
    const days = { first, last: week === lastWeek ? lastDay : last };
    return { week, days, summaries: listUsableSummaries(facts, days) };
  });
}

/** One mean a week, with the mean before the pregnancy as the baseline. */
export function createWeeklyChart(
  facts: FactTable,
  pregnancy: Pregnancy,
  parameter: ParameterId,
  lastDay: Day,
): ChartData {
  const unit = getSetting(facts, 'temperatureUnit');
  const listValues = (summaries: NightSummary[]) =>
    summaries.flatMap((summary) => PARAMETERS[parameter].getValue(summary, unit) ?? []);

  const weeks = listPregnancyWeeks(facts, pregnancy, lastDay);
  const { gestationStart } = getPregnancyProgress(pregnancy, lastDay);
  const baselineDays = { first: gestationStart - BASELINE_DAYS, last: gestationStart - 1 };
  const baselineValues = listValues(listUsableSummaries(facts, baselineDays));
  return {
    xRange: { first: 1, last: weeks.length },
    series: [{ role: 'primary', values: weeks.map((week) => getMean(listValues(week.summaries))) }],
    baseline: baselineValues.length >= MIN_BASELINE_VALUE_COUNT ? getMean(baselineValues) : null,
    bands: [],
    ovulations: [],
  };
}
