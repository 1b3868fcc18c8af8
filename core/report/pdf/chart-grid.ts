import { getYDomain } from '../../charts/axes';
import type { ChartData } from '../../charts/chart-data';
import type { ParameterId } from '../../units/parameters';
import type { TemperatureUnit } from '../../units/temperature';
import { formatParameterTitle } from '../night-table';
import { BASELINE_PAINT, drawChart, SERIES_PAINTS, type ChartPanel } from './chart';
import { createBandEntry, createLineEntry, createOvulationEntry, type LegendEntry } from './marks';
import { CONTENT_WIDTH } from './pdf-style';
import type { PdfWriter } from './pdf-writer';

const COLUMN_GAP = 18;

export function createParameterPanel(
  chart: ChartData,
  parameter: ParameterId,
  unit: TemperatureUnit,
  xTitle: string,
): ChartPanel {
  return {
    title: formatParameterTitle(parameter, unit),
    xTitle,
    chart,
    yDomain: getYDomain(chart, parameter, unit),
  };
}

/** Explains only the bands and marks that appear in `charts`. */
export function listAnnotationEntries(
  charts: Pick<ChartData, 'bands' | 'ovulations'>[],
): LegendEntry[] {
  const kinds = new Set(charts.flatMap(({ bands }) => bands.map(({ kind }) => kind)));
  const confirmations = new Set(
    charts.flatMap(({ ovulations }) => ovulations.map(({ isConfirmed }) => isConfirmed)),
  );
  return [
    ...Array.from(kinds, createBandEntry),
    ...Array.from(confirmations, createOvulationEntry),
  ];
}

export function listNightlyLegendEntries(charts: ChartData[]): LegendEntry[] {
  const hasBaseline = charts.some(({ baseline }) => baseline !== null);
  return [
    createLineEntry('Nightly', SERIES_PAINTS.primary),
    createLineEntry('7-night mean', SERIES_PAINTS.trend),
    ...(hasBaseline ? [createLineEntry('Baseline', BASELINE_PAINT)] : []),
    ...listAnnotationEntries(charts),
  ];
}

export function writeChartGrid(
  writer: PdfWriter,
  panels: ChartPanel[],
  { columnCount, height }: { columnCount: number; height: number },
): void {
  const width = (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
  for (let start = 0; start < panels.length; start += columnCount) {
    const row = writer.allocateBox(height);
    panels.slice(start, start + columnCount).forEach((panel, index) => {
      drawChart(writer.page, { ...row, x: row.x + index * (width + COLUMN_GAP), width }, panel);
    });
  }
}
