import { getRangeLength, listDays, type Day, type DayRange } from '../time/day';
import { getMonth, getMonthRange } from '../time/month';
import { getNoticeableChange } from '../units/noticeable-change';
import type { ParameterId } from '../units/parameters';
import type { TemperatureUnit } from '../units/temperature';
import { listDefinedValues, type ChartData, type XRange } from './chart-data';

/** Keeps a nearly flat series from being magnified into apparently large changes. */
const MIN_SPAN_IN_NOTICEABLE_CHANGES = 5;

/** The share of the values' span that is left free above and below them. */
const Y_MARGIN = 0.12;

const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100];

/** The y axis fits the values and the baseline; it does not start at zero. */
export function getYDomain(
  chart: ChartData,
  parameter: ParameterId,
  unit: TemperatureUnit,
): [min: number, max: number] {
  const minSpan = getNoticeableChange(parameter, unit) * MIN_SPAN_IN_NOTICEABLE_CHANGES;
  const values = listDefinedValues(chart.series);
  if (chart.baseline !== null) values.push(chart.baseline);
  if (values.length === 0) return [0, minSpan];

  const min = Math.min(...values);
  const max = Math.max(...values);
  const halfSpan = Math.max(max - min, minSpan) * (0.5 + Y_MARGIN);
  const center = (min + max) / 2;
  const lowerBound = min < 0 ? -Infinity : 0;
  return [Math.max(center - halfSpan, lowerBound), center + halfSpan];
}

/** Returns at most `maxCount` round numbers inside `range`. */
export function listRoundTicks(range: XRange, maxCount: number): number[] {
  const minStep = Math.ceil(getRangeLength(range) / maxCount);
  const step = TICK_STEPS.find((candidate) => candidate >= minStep) ?? minStep;
  return listDays(range).filter((x) => x % step === 0);
}

/** Returns the first days of months or, in a range with fewer than three, evenly spaced days. */
export function listDateTicks(range: DayRange, maxCount: number): Day[] {
  const monthStarts = listDays({
    first: getMonth(range.first - 1) + 1,
    last: getMonth(range.last),
  }).map((month) => getMonthRange(month).first);
  if (monthStarts.length < 3) return listRoundTicks(range, maxCount);
  const step = Math.ceil(monthStarts.length / maxCount);
  return monthStarts.filter((_, index) => index % step === 0);
}
