import type { ChartBand, ChartData, ChartSeries } from '../../../core/charts/chart-data';
import { getRangeLength } from '../../../core/time/day';
import type { ColorName } from '../theme';

export interface LineStyle {
  color: ColorName;
  width: number;
  dash?: number[];
}

interface SeriesStyle extends LineStyle {
  /** Without a dot, a value between two gaps would be invisible. */
  dotRadius?: number;
  zIndex: number;
}

/** Beyond this many points, single nights are too dense to tell apart. */
const MAX_SPARSE_POINT_COUNT = 60;

type StylesByRole = Record<ChartSeries['role'], SeriesStyle>;

const SPARSE_STYLES: StylesByRole = {
  primary: { color: 'accent', width: 1.75, dotRadius: 2.75, zIndex: 2 },
  trend: { color: 'fertile', width: 4.5, zIndex: 0 },
  comparison: { color: 'outline', width: 1.25, dotRadius: 1.25, zIndex: 1 },
};

const DENSE_OVERLAY_STYLES: StylesByRole = {
  primary: { color: 'accent', width: 1.5, dotRadius: 1.25, zIndex: 2 },
  trend: { color: 'fertile', width: 3, zIndex: 0 },
  comparison: { color: 'outline', width: 1, dotRadius: 0.75, zIndex: 1 },
};

/** With no other cycle to compare the nights with, a dense chart emphasises the trend. */
const DENSE_STYLES: StylesByRole = {
  ...DENSE_OVERLAY_STYLES,
  primary: { color: 'fertile', width: 0.75, dotRadius: 1.25, zIndex: 0 },
  trend: { color: 'accent', width: 2.25, zIndex: 1 },
};

const DOTTED_LINE = { width: 1.75, dash: [0.1, 4] };

export const BASELINE_STYLE: LineStyle = { color: 'outline', width: 1, dash: [3, 4] };

export const BAND_COLORS: Record<ChartBand['kind'], { fill: ColorName; edge: ColorName }> = {
  period: { fill: 'periodTint', edge: 'period' },
  fertile: { fill: 'accentTint', edge: 'accent' },
};

function getStylesByRole({ xRange, series }: ChartData): StylesByRole {
  if (getRangeLength(xRange) <= MAX_SPARSE_POINT_COUNT) return SPARSE_STYLES;
  return series.some(({ role }) => role === 'comparison') ? DENSE_OVERLAY_STYLES : DENSE_STYLES;
}

/** The second series of a role is dotted, so that colour is not needed to tell the two apart. */
export function getSeriesStyle(chart: ChartData, series: ChartSeries): SeriesStyle {
  const style = getStylesByRole(chart)[series.role];
  const firstOfRole = chart.series.find(({ role }) => role === series.role);
  return series === firstOfRole ? style : { ...style, ...DOTTED_LINE };
}
