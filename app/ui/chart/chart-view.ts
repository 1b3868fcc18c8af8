import type { ChartData, XRange } from '../../../core/charts/chart-data';
import type { ParameterId } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';

export interface XAxis {
  /** Shown before the ticks, such as "Day" or "Week". */
  title: string;
  formatTick: (x: number) => string;
  /** Names one x in the read-out and the spoken summary. */
  describePoint: (x: number) => string;
  /** Defaults to round numbers. */
  listTicks?: (viewport: XRange, maxCount: number) => number[];
}

/** A chart's data with the wording that presents it. */
export interface ChartView {
  parameter: ParameterId;
  unit: TemperatureUnit;
  chart: ChartData;
  xAxis: XAxis;
  /** One for each of `chart.series`. */
  seriesLabels: string[];
}
