import { hasEnoughValues } from '../../charts/chart-data';
import { buildCycleChart, buildOverlayChart } from '../../charts/cycle-chart';
import { MAX_COUNTED_CYCLE_LENGTH, type ClosedCycleSpan } from '../../cycles/cycle-length';
import { getSetting } from '../../facts/settings';
import { formatDayRange } from '../../format/dates';
import { formatCount } from '../../format/text';
import { listClinicalFigures } from '../average-figures';
import { getCoveredDays } from '../clinician-summary';
import { computeCycleStatistics } from '../cycle-statistics';
import { summarizeCycle, type CycleSummary } from '../cycle-summary';
import { formatParameterTitle } from '../night-table';
import { describeIntermenstrualBleeding } from '../other-bleeding';
import { SERIES_PAINTS, type ChartPanel } from './chart';
import { createParameterPanel, listNightlyLegendEntries, writeChartGrid } from './chart-grid';
import { writeCycleTable } from './cycle-table';
import { CYCLE_DAY_COLUMN, writeLogSection } from './log-section';
import { createLineEntry, writeLegend } from './marks';
import { MEASUREMENT_NOTE, OVULATION_NOTE } from './method-notes';
import { TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';
import { createReportPdf, type PdfContext } from './report-document';

const STATISTICS_NOTE =
  'Figures are medians; ovulation day and luteal phase use confirmed cycles only. Pregnancies, if any, are not listed.';

/** The overlay shrinks so that, with 12 cycles, the method note still fits on the first page. */
const METHOD_NOTE_HEIGHT = 44;
const MAX_OVERLAY_HEIGHT = 280;
const PANEL_HEIGHT = 115;

function writeOverlay(
  writer: PdfWriter,
  { facts, today }: PdfContext,
  cycles: CycleSummary[],
): void {
  const latest = cycles.at(-1);
  if (!latest) return;
  const earlier = cycles.slice(0, -1);
  const overlay = buildOverlayChart(facts, latest, earlier, 'temperature', today);
  const chart = { ...overlay, series: overlay.series.filter(({ role }) => role !== 'trend') };
  const panel = createParameterPanel(
    chart,
    'temperature',
    getSetting(facts, 'temperatureUnit'),
    'Day',
  );

  writer.writeHeading('Temperature, overlaid by cycle day');
  writeLegend(writer, [
    createLineEntry(
      `${formatDayRange(latest.days, 'withYear')}, with its period and fertile window`,
      SERIES_PAINTS.primary,
    ),
    ...(earlier.length > 0
      ? [createLineEntry(formatCount(earlier.length, 'earlier cycle'), SERIES_PAINTS.comparison)]
      : []),
  ]);
  const height = Math.min(writer.getRemainingHeight() - METHOD_NOTE_HEIGHT, MAX_OVERLAY_HEIGHT);
  writeChartGrid(writer, [panel], { columnCount: 1, height });
}

/** Gives every panel the same axes, so that the cycles can be compared. */
function shareAxes(panels: ChartPanel[]): ChartPanel[] {
  const last = Math.max(...panels.map(({ chart }) => chart.xRange.last));
  const limits = panels.flatMap(({ yDomain }) => yDomain);
  return panels.map((panel) => ({
    ...panel,
    chart: { ...panel.chart, xRange: { ...panel.chart.xRange, last } },
    yDomain: [Math.min(...limits), Math.max(...limits)],
  }));
}

function createCyclePanel({ facts, today }: PdfContext, cycle: CycleSummary): ChartPanel {
  const chart = buildCycleChart(facts, cycle, 'temperature', today);
  return {
    ...createParameterPanel(chart, 'temperature', getSetting(facts, 'temperatureUnit'), 'Day'),
    title: formatDayRange(cycle.days, 'withYear'),
    caption: formatCount(cycle.length, 'day'),
  };
}

function writeCyclePanels(writer: PdfWriter, { facts }: PdfContext, panels: ChartPanel[]): void {
  if (panels.length === 0) return;
  const title = formatParameterTitle('temperature', getSetting(facts, 'temperatureUnit'));
  writer.writeHeading(`${title} in each cycle`, 2 * PANEL_HEIGHT);
  writeLegend(writer, listNightlyLegendEntries(panels.map(({ chart }) => chart)));
  writeChartGrid(writer, shareAxes(panels), { columnCount: 2, height: PANEL_HEIGHT });
}

/** `spans` must be oldest first and not empty. */
export function createSummaryPdf(
  context: PdfContext,
  spans: ClosedCycleSpan[],
): Promise<Uint8Array> {
  const cycles = spans.map((span) => summarizeCycle(context.facts, span, context.today));
  const header = {
    title: `Summary of ${formatCount(cycles.length, 'cycle')}`,
    days: getCoveredDays(spans),
    figures: listClinicalFigures(computeCycleStatistics(cycles)),
    remark: describeIntermenstrualBleeding(context.facts, cycles),
  };
  const chartedCycles = cycles
    .filter(({ length }) => length <= MAX_COUNTED_CYCLE_LENGTH)
    .map((cycle) => ({ cycle, panel: createCyclePanel(context, cycle) }))
    .filter(({ panel }) => hasEnoughValues(panel.chart));
  return createReportPdf(context, header, (writer) => {
    writeCycleTable(writer, cycles);
    writeOverlay(
      writer,
      context,
      chartedCycles.map(({ cycle }) => cycle),
    );
    writer.writeParagraph(
      `${STATISTICS_NOTE} ${OVULATION_NOTE} ${MEASUREMENT_NOTE}`,
      TEXT_STYLES.caption,
    );
    writeCyclePanels(
      writer,
      context,
      chartedCycles.map(({ panel }) => panel),
    );
    writeLogSection(
      writer,
      context,
      cycles.map(({ days }) => days),
      CYCLE_DAY_COLUMN,
    );
  });
}
