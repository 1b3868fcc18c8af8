import { hasEnoughValues } from '../../charts/chart-data';
import { buildCycleChart } from '../../charts/cycle-chart';
import { getCycleDay } from '../../cycles/cycle-spans';
import { getSetting } from '../../facts/settings';
import { formatDay } from '../../format/dates';
import { formatParameterValue } from '../../format/parameters';
import { listNightSummaries, type NightSummary } from '../../nights/night-summary';
import { isUsableNight } from '../../nights/nights';
import type { ParameterId } from '../../units/parameters';
import { listCycleFigures } from '../cycle-figures';
import type { CycleSummary } from '../cycle-summary';
import { describeUncountedNight, listNightColumns } from '../night-table';
import { describeIntermenstrualBleeding } from '../other-bleeding';
import type { ChartPanel } from './chart';
import { createParameterPanel, listNightlyLegendEntries, writeChartGrid } from './chart-grid';
import { CYCLE_DAY_COLUMN, writeLogSection } from './log-section';
import { writeLegend } from './marks';
import { MEASUREMENT_NOTE, OVULATION_NOTE } from './method-notes';
import { TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';
import { createReportPdf, type PdfContext } from './report-document';
import { writeTable, type TableColumn } from './table';

const CHARTED_PARAMETERS: ParameterId[] = ['temperature', 'pulse', 'hrv', 'breathing', 'sleep'];

function createPanel(
  { facts, today }: PdfContext,
  cycle: CycleSummary,
  parameter: ParameterId,
): ChartPanel {
  const unit = getSetting(facts, 'temperatureUnit');
  const chart = buildCycleChart(facts, cycle, parameter, today);
  const observedChart = {
    ...chart,
    bands: chart.bands.filter(({ isPredicted }) => !isPredicted),
    ovulations: cycle.ovulation ? chart.ovulations : [],
  };
  return {
    ...createParameterPanel(observedChart, parameter, unit, 'Day'),
    caption:
      chart.baseline === null
        ? undefined
        : `Baseline ${formatParameterValue(parameter, chart.baseline, unit)}`,
  };
}

function writeCharts(writer: PdfWriter, context: PdfContext, cycle: CycleSummary): void {
  const panels = CHARTED_PARAMETERS.map((parameter) =>
    createPanel(context, cycle, parameter),
  ).filter(({ chart }) => hasEnoughValues(chart));
  writer.writeHeading('Through the cycle');
  if (panels.length === 0) {
    writer.writeParagraph('Too few nights were recorded for a chart.', TEXT_STYLES.body);
    return;
  }
  writeLegend(writer, listNightlyLegendEntries(panels.map(({ chart }) => chart)));
  writeChartGrid(writer, panels.slice(0, 1), { columnCount: 1, height: 205 });
  writeChartGrid(writer, panels.slice(1), { columnCount: 2, height: 132 });
}

function writeNightTable(writer: PdfWriter, { facts }: PdfContext, cycle: CycleSummary): void {
  const summaries = listNightSummaries(facts, cycle.days);
  if (summaries.length === 0) return;
  const columns: TableColumn<NightSummary>[] = [
    { label: 'Day', width: 20, formatCell: ({ night }) => String(getCycleDay(cycle, night.day)) },
    { label: 'Date', width: 40, formatCell: ({ night }) => formatDay(night.day) },
    ...listNightColumns(getSetting(facts, 'temperatureUnit')).map((column) => ({
      ...column,
      isNumeric: true,
    })),
    {
      label: 'Not',
      unit: 'counted',
      width: 54,
      formatCell: ({ night }) => describeUncountedNight(night) ?? '',
    },
  ];
  writer.writeHeading('Night by night');
  writer.writeParagraph(
    'A night is dated by the morning on which it ended. Deviation is from the baseline known that morning.',
    TEXT_STYLES.caption,
  );
  writeTable(writer, columns, summaries, ({ night }) => !isUsableNight(night));
}

export function createCyclePdf(context: PdfContext, cycle: CycleSummary): Promise<Uint8Array> {
  const header = {
    title: 'Cycle report',
    days: cycle.days,
    figures: listCycleFigures(context.facts, cycle),
    remark: describeIntermenstrualBleeding(context.facts, [cycle]),
  };
  return createReportPdf(context, header, (writer) => {
    writeCharts(writer, context, cycle);
    writer.writeParagraph(`${OVULATION_NOTE} ${MEASUREMENT_NOTE}`, TEXT_STYLES.caption);
    writeNightTable(writer, context, cycle);
    writeLogSection(writer, context, [cycle.days], CYCLE_DAY_COLUMN);
  });
}
