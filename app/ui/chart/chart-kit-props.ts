import type { LineChartProps, LineChartSeries } from 'react-native-chart-kit/v2';
import { getYDomain } from '../../../core/charts/axes';
import type { ChartData } from '../../../core/charts/chart-data';
import { listDays } from '../../../core/time/day';
import { FONTS, type Colors } from '../theme';
import { BASELINE_STYLE, getSeriesStyle } from './chart-styles';
import type { ChartView } from './chart-view';

/** One x, with the value of each series under that series' key. */
type Row = Record<string, number | null>;

/** In multiples of the font size. It is fixed so that the plot does not shift between charts. */
const Y_LABEL_WIDTH = 2.6;

function buildRows(chart: ChartData): Row[] {
  return listDays(chart.xRange).map((x, pointIndex) => ({
    x,
    ...Object.fromEntries(
      chart.series.map(({ role, values }, index) => [
        `${role}-${index}`,
        values[pointIndex] ?? null,
      ]),
    ),
  }));
}

function buildSeries(chart: ChartData, colors: Colors): LineChartSeries<Row>[] {
  return chart.series
    .map((series, index) => ({ ...getSeriesStyle(chart, series), role: series.role, index }))
    .sort((left, right) => left.zIndex - right.zIndex)
    .map(({ role, index, color, width, dash, dotRadius }) => ({
      yKey: `${role}-${index}`,
      color: colors[color],
      strokeWidth: width,
      strokeDasharray: dash,
      curve: role === 'trend' ? 'monotone' : 'linear',
      dot: dotRadius !== undefined && { radius: dotRadius, fill: 'series', strokeWidth: 0 },
    }));
}

/** Translates a chart into the chart-kit props that do not depend on size or gestures. */
export function buildChartKitProps(
  { chart, parameter, unit }: ChartView,
  colors: Colors,
  fontSize: number,
): Omit<LineChartProps<Row>, 'width' | 'height'> {
  const [min, max] = getYDomain(chart, parameter, unit);
  // chart-kit divides the axis into about four steps.
  const decimals = Math.max(0, Math.ceil(-Math.log10((max - min) / 4)));
  const baseline = {
    color: colors[BASELINE_STYLE.color],
    strokeWidth: BASELINE_STYLE.width,
    strokeDasharray: BASELINE_STYLE.dash,
    opacity: 1,
  };
  return {
    data: buildRows(chart),
    xKey: 'x',
    series: buildSeries(chart, colors),
    referenceLines: chart.baseline === null ? [] : [{ ...baseline, y: chart.baseline }],
    yDomain: [min, max],
    yAxisLabelWidth: fontSize * Y_LABEL_WIDTH,
    formatYLabel: (value) => value.toFixed(decimals),
    activeDot: { radius: 5, fill: 'series', stroke: colors.surface, strokeWidth: 2 },
    showHorizontalGridLines: true,
    labelStrategy: 'hide',
    legend: false,
    tooltip: false,
    crosshair: false,
    decimation: false,
    theme: {
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.border,
      mutedText: colors.textMuted,
      typography: { fontFamily: FONTS.regular, axisLabelSize: fontSize },
    },
  };
}
