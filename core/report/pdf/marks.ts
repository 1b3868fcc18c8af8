import type { ChartBand, ChartData } from '../../charts/chart-data';
import type { Paint, PdfPage, Point } from './pdf-page';
import { COLORS, TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';

export const MARK_ROW_HEIGHT = 11;
const SWATCH = { width: 12, height: 9 };
const LEGEND_HEIGHT = 16;
const LABEL_GAP = 4;
const ENTRY_GAP = 11;

const BAND_COLORS = { period: COLORS.periodTint, fertile: COLORS.accentTint };

export interface LegendEntry {
  label: string;
  drawSwatch(page: PdfPage, center: Point): void;
}

function drawDrop(page: PdfPage, { x, y }: Point): void {
  page.drawPath(`M${x} ${y - 3.2} l1.8 2.8 a2.1 2.1 0 1 1 -3.6 0 Z`, { fill: COLORS.period });
}

function drawOvulationMark(page: PdfPage, { x, y }: Point, isConfirmed: boolean): void {
  page.drawPath(`M${x} ${y - 2.8} l2.8 2.8 l-2.8 2.8 l-2.8 -2.8 Z`, {
    fill: isConfirmed ? COLORS.accent : COLORS.paper,
    stroke: COLORS.accent,
    strokeWidth: 0.8,
  });
}

/** Draws the bands and ovulation marks of a chart or of a cycle's bar. */
export function drawAnnotations(
  page: PdfPage,
  { bands, ovulations }: Pick<ChartData, 'bands' | 'ovulations'>,
  { y, height, getX }: { y: number; height: number; getX: (x: number) => number },
): void {
  const markY = y + MARK_ROW_HEIGHT / 2;
  for (const { kind, first, last } of bands) {
    const x = getX(first - 0.5);
    const width = getX(last + 0.5) - x;
    page.drawBox({ x, y, width, height }, BAND_COLORS[kind]);
    if (kind === 'period') drawDrop(page, { x: x + width / 2, y: markY });
  }
  for (const { x, isConfirmed } of ovulations) {
    drawOvulationMark(page, { x: getX(x), y: markY }, isConfirmed);
  }
}

export function createLineEntry(label: string, paint: Paint): LegendEntry {
  return {
    label,
    drawSwatch: (page, { x, y }) =>
      page.drawRule({ x: x - SWATCH.width / 2, y }, SWATCH.width, paint),
  };
}

export function createBandEntry(kind: ChartBand['kind']): LegendEntry {
  return {
    label: kind === 'period' ? 'Period' : 'Fertile window',
    drawSwatch(page, { x, y }) {
      page.drawBox(
        { x: x - SWATCH.width / 2, y: y - SWATCH.height / 2, ...SWATCH },
        BAND_COLORS[kind],
      );
      if (kind === 'period') drawDrop(page, { x, y });
    },
  };
}

export function createOvulationEntry(isConfirmed: boolean): LegendEntry {
  return {
    label: isConfirmed ? 'Ovulation, confirmed' : 'Ovulation, not confirmed',
    drawSwatch: (page, center) => drawOvulationMark(page, center, isConfirmed),
  };
}

export function writeLegend(writer: PdfWriter, entries: LegendEntry[]): void {
  const style = TEXT_STYLES.caption;
  const box = writer.allocateBox(LEGEND_HEIGHT);
  let { x } = box;
  for (const { label, drawSwatch } of entries) {
    drawSwatch(writer.page, { x: x + SWATCH.width / 2, y: box.y + style.lineHeight / 2 });
    x += SWATCH.width + LABEL_GAP;
    writer.page.drawText(label, { x, y: box.y }, style);
    x += writer.fonts[style.font].measureText(label, style.size) + ENTRY_GAP;
  }
}
