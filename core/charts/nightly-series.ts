import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { listNightSummaries } from '../nights/night-summary';
import { isUsableNight } from '../nights/nights';
import { getTrendValue, TREND_DAY_COUNT } from '../nights/trend';
import { listDays, type Day, type DayRange } from '../time/day';
import { PARAMETERS, type ParameterId } from '../units/parameters';
import type { ChartSeries } from './chart-data';

/** Returns the values of the usable nights in `range`, in display units and in date order. */
export function getValuesByDay(
  facts: FactTable,
  parameter: ParameterId,
  range: DayRange,
): Map<Day, number> {
  const unit = getSetting(facts, 'temperatureUnit');
  const valuesByDay = new Map<Day, number>();
  for (const summary of listNightSummaries(facts, range)) {
    const value = PARAMETERS[parameter].getValue(summary, unit);
    if (value !== null && isUsableNight(summary.night)) valuesByDay.set(summary.night.day, value);
  }
  return valuesByDay;
}

export function listParameterValues(
  facts: FactTable,
  parameter: ParameterId,
  range: DayRange,
): number[] {
  return [...getValuesByDay(facts, parameter, range).values()];
}

/** The trend includes the nights before `range`, and has a gap wherever the nightly line has one. */
export function buildNightlySeries(
  facts: FactTable,
  parameter: ParameterId,
  range: DayRange,
  today: Day,
): [primary: ChartSeries, trend: ChartSeries] {
  const valuesByDay = getValuesByDay(facts, parameter, {
    first: range.first - TREND_DAY_COUNT + 1,
    last: Math.min(range.last, today),
  });
  const days = listDays(range);
  return [
    { role: 'primary', values: days.map((day) => valuesByDay.get(day) ?? null) },
    {
      role: 'trend',
      values: days.map((day) => (valuesByDay.has(day) ? getTrendValue(valuesByDay, day) : null)),
    },
  ];
}
