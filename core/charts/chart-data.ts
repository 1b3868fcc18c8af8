import { listDays } from '../time/day';

/** Consecutive integers on the x axis: cycle days, days or weeks. Both ends are inclusive. */
export interface XRange {
  first: number;
  last: number;
}

export interface ChartSeries {
  /** A `comparison` is an earlier cycle drawn behind the `primary` one. */
  role: 'primary' | 'trend' | 'comparison';
  /** One value per x, in display units. Null is a gap. */
  values: (number | null)[];
}

export interface ChartBand extends XRange {
  kind: 'period' | 'fertile';
  isPredicted: boolean;
}

export interface OvulationMarker {
  x: number;
  isConfirmed: boolean;
}

/** What a chart shows, independent of whether it is drawn on a screen or in a PDF. */
export interface ChartData {
  xRange: XRange;
  series: ChartSeries[];
  baseline: number | null;
  bands: ChartBand[];
  ovulations: OvulationMarker[];
}

export const MIN_CHART_VALUE_COUNT = 2;

export function listDefinedValues(series: readonly ChartSeries[]): number[] {
  return series.flatMap(({ values }) => values.filter((value) => value !== null));
}

export function getSeriesValue(chart: ChartData, series: ChartSeries, x: number): number | null {
  return series.values[x - chart.xRange.first] ?? null;
}

export function hasEnoughValues(chart: ChartData): boolean {
  const measuredSeries = chart.series.filter(({ role }) => role !== 'trend');
  return listDefinedValues(measuredSeries).length >= MIN_CHART_VALUE_COUNT;
}

export function getPrimaryValue(chart: ChartData, x: number): number | null {
  const primary = chart.series.find(({ role }) => role === 'primary');
  return primary ? getSeriesValue(chart, primary, x) : null;
}

/** The last x with a primary value, or the first x if there is none. */
export function findLatestX(chart: ChartData): number {
  const latestX = listDays(chart.xRange).findLast((x) => getPrimaryValue(chart, x) !== null);
  return latestX ?? chart.xRange.first;
}
