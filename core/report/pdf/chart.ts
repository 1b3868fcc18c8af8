import { listRoundTicks } from '../../charts/axes';
import type { ChartData, ChartSeries } from '../../charts/chart-data';
import { getRangeLength, listDays } from '../../time/day';
import { drawAnnotations, MARK_ROW_HEIGHT } from './marks';
import type { Box, Paint, PdfPage } from './pdf-page';
import { COLORS, TEXT_STYLES } from './pdf-style';

const INSETS = { top: 14, left: 24, bottom: 20 };
const MIN_TICK_SPACING = { x: 26, y: 13 };
const VALUE_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];

/** From back to front. */
const SERIES_ROLES: ChartSeries['role'][] = ['comparison', 'trend', 'primary'];

export const SERIES_PAINTS = {
  comparison: { stroke: COLORS.outline, strokeWidth: 0.6, dotDiameter: 1.5 },
  trend: { stroke: COLORS.fertile, strokeWidth: 2.4, dotDiameter: 2.4 },
  primary: { stroke: COLORS.accent, strokeWidth: 1.1, dotDiameter: 2.6 },
};

export const BASELINE_PAINT: Paint = { stroke: COLORS.textMuted, strokeWidth: 0.6, dash: [2, 2.5] };

export interface ChartPanel {
  title: string;
  /** Shown opposite the title. */
  caption?: string;
  xTitle: string;
  chart: ChartData;
  yDomain: [min: number, max: number];
}

interface Plot extends Box {
  getX(x: number): number;
  getY(value: number): number;
}

function createPlot(box: Box, { chart, yDomain: [min, max] }: ChartPanel): Plot {
  const x = box.x + INSETS.left;
  const y = box.y + INSETS.top;
  const width = box.width - INSETS.left;
  const height = box.height - INSETS.top - INSETS.bottom;
  const markHeight = chart.bands.length > 0 ? MARK_ROW_HEIGHT : 0;
  return {
    x,
    y,
    width,
    height,
    getX: (point) =>
      x + ((point - chart.xRange.first + 0.5) / getRangeLength(chart.xRange)) * width,
    getY: (value) => y + markHeight + ((max - value) / (max - min)) * (height - markHeight),
  };
}

function listValueTicks([min, max]: ChartPanel['yDomain'], maxCount: number): string[] {
  const minStep = (max - min) / maxCount;
  const step = VALUE_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  const multiples = listDays({ first: Math.ceil(min / step), last: Math.floor(max / step) });
  return multiples.map((multiple) => (multiple * step).toFixed(decimals));
}

function drawAxes(page: PdfPage, plot: Plot, { chart, xTitle, yDomain }: ChartPanel): void {
  const style = TEXT_STYLES.caption;
  for (const label of listValueTicks(yDomain, plot.height / MIN_TICK_SPACING.y)) {
    const y = plot.getY(Number(label));
    page.drawRule({ x: plot.x, y }, plot.width, { strokeWidth: 0.25 });
    page.drawText(label, { x: plot.x - 4, y: y - style.lineHeight / 2 }, style, 'right');
  }
  const bottom = plot.y + plot.height;
  const y = bottom + 2;
  page.drawRule({ x: plot.x, y: bottom }, plot.width, { stroke: COLORS.outline });
  page.drawText(xTitle, { x: plot.x - 4, y }, style, 'right');
  for (const tick of listRoundTicks(chart.xRange, plot.width / MIN_TICK_SPACING.x)) {
    page.drawText(String(tick), { x: plot.getX(tick), y }, style, 'center');
  }
}

function drawSeries(
  page: PdfPage,
  plot: Plot,
  chart: ChartData,
  { role, values }: ChartSeries,
): void {
  const points = values.flatMap((value, index) => {
    if (value === null) return [];
    const position = `${plot.getX(chart.xRange.first + index).toFixed(2)} ${plot.getY(value).toFixed(2)}`;
    return { position, followsGap: (values[index - 1] ?? null) === null };
  });
  if (points.length === 0) return;
  const { dotDiameter, ...paint } = SERIES_PAINTS[role];
  page.drawPath(
    points.map(({ position, followsGap }) => `${followsGap ? 'M' : 'L'}${position}`).join(' '),
    paint,
  );
  // A very short segment with round caps is a dot. It keeps a value between two gaps visible.
  page.drawPath(points.map(({ position }) => `M${position} h0.01`).join(' '), {
    ...paint,
    strokeWidth: dotDiameter,
  });
}

export function drawChart(page: PdfPage, box: Box, panel: ChartPanel): void {
  const { chart, title, caption = '' } = panel;
  const plot = createPlot(box, panel);
  page.drawText(title, box, TEXT_STYLES.cell);
  page.drawText(caption, { x: box.x + box.width, y: box.y }, TEXT_STYLES.mutedCell, 'right');
  drawAnnotations(page, chart, plot);
  drawAxes(page, plot, panel);
  if (chart.baseline !== null) {
    page.drawRule({ x: plot.x, y: plot.getY(chart.baseline) }, plot.width, BASELINE_PAINT);
  }
  for (const role of SERIES_ROLES) {
    for (const series of chart.series) {
      if (series.role === role) drawSeries(page, plot, chart, series);
    }
  }
}
