import type { LineChartProps, LineChartSeries } from 'react-native-chart-kit/v2';
import { getYDomain } from '../../../core/charts/axes';
import type { ChartData } from '../../../core/charts/chart-data';
import { listDays } from '../../../core/time/day';
import { FONTS, type Colors } from '../theme';
import { BASELINE_STYLE, getLineStyle } from './chart-styles';
import type { ChartView } from './chart-view';

/** One x, with the value of each series under that series' key. */
type Row = Record<string, number | null>;

/** In multiples of the font size. It is fixed so that the plot keeps its place between charts. */
const Y_LABEL_WIDTH = 2.6;

interface ChartLook {
  colors: Colors;
  fontSize: number;
  /** Whether the visible points are too close together for full-size dots. */
  isDense: boolean;
}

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

function buildSeries(chart: ChartData, { colors, isDense }: ChartLook): LineChartSeries<Row>[] {
  const scale = isDense ? 0.55 : 1;
  const lines = chart.series.map((series, index) => {
    const { color, width, dash } = getLineStyle(chart, series);
    const radius = (series.role === 'primary' ? 2.75 : 1.25) * scale;
    return {
      yKey: `${series.role}-${index}`,
      color: colors[color],
      strokeWidth: width * scale,
      strokeDasharray: dash,
      curve: series.role === 'trend' ? ('monotone' as const) : ('linear' as const),
      // Without a dot, a value between two gaps would be invisible.
      dot: series.role !== 'trend' && { radius, fill: 'series', strokeWidth: 0 },
    };
  });
  // chart-kit paints in order, and the primary series belongs on top.
  return lines.reverse();
}

/** Translates a chart into the chart-kit props that do not depend on size or gestures. */
export function buildChartKitProps(
  { chart, parameter, unit }: ChartView,
  look: ChartLook,
): Omit<LineChartProps<Row>, 'width' | 'height'> {
  const { colors, fontSize } = look;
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
    series: buildSeries(chart, look),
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
