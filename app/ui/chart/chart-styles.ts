import type { ChartBand, ChartData, ChartSeries } from '../../../core/charts/chart-data';
import type { ColorName } from '../theme';

export interface LineStyle {
  color: ColorName;
  width: number;
  dash?: number[];
}

const LINE_STYLES: Record<ChartSeries['role'], LineStyle> = {
  primary: { color: 'accent', width: 1.75 },
  trend: { color: 'fertile', width: 4.5 },
  comparison: { color: 'textMuted', width: 1.5, dash: [5, 4] },
};

const OLDER_COMPARISON_STYLE: LineStyle = { color: 'outline', width: 2, dash: [0.1, 4] };

export const BASELINE_STYLE: LineStyle = { color: 'outline', width: 1, dash: [3, 4] };

export const BAND_COLORS: Record<ChartBand['kind'], { fill: ColorName; edge: ColorName }> = {
  period: { fill: 'periodTint', edge: 'period' },
  fertile: { fill: 'accentTint', edge: 'accent' },
};

export function getLineStyle(chart: ChartData, series: ChartSeries): LineStyle {
  const firstOfRole = chart.series.find(({ role }) => role === series.role);
  return series === firstOfRole ? LINE_STYLES[series.role] : OLDER_COMPARISON_STYLE;
}
