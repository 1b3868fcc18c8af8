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
import type { PdfFlow } from './pdf-flow';
import { TEXT_STYLES } from './pdf-style';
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

function writeCharts(flow: PdfFlow, context: PdfContext, cycle: CycleSummary): void {
  const panels = CHARTED_PARAMETERS.map((parameter) =>
    createPanel(context, cycle, parameter),
  ).filter(({ chart }) => hasEnoughValues(chart));
  flow.writeHeading('Through the cycle');
  if (panels.length === 0) {
    flow.writeParagraph('Too few nights were recorded for a chart.', TEXT_STYLES.body);
    return;
  }
  writeLegend(flow, listNightlyLegendEntries(panels.map(({ chart }) => chart)));
  writeChartGrid(flow, panels.slice(0, 1), { columnCount: 1, height: 205 });
  writeChartGrid(flow, panels.slice(1), { columnCount: 2, height: 132 });
}

function writeNightTable(flow: PdfFlow, { facts }: PdfContext, cycle: CycleSummary): void {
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
  flow.writeHeading('Night by night');
  flow.writeParagraph(
    'A night is dated by the morning on which it ended. Deviation is from the baseline known that morning.',
    TEXT_STYLES.caption,
  );
  writeTable(flow, columns, summaries, ({ night }) => !isUsableNight(night));
}

export function createCyclePdf(context: PdfContext, cycle: CycleSummary): Promise<Uint8Array> {
  const header = {
    title: 'Cycle report',
    days: cycle.days,
    figures: listCycleFigures(context.facts, cycle),
    remark: describeIntermenstrualBleeding(context.facts, [cycle]),
  };
  return createReportPdf(context, header, (flow) => {
    writeCharts(flow, context, cycle);
    flow.writeParagraph(`${OVULATION_NOTE} ${MEASUREMENT_NOTE}`, TEXT_STYLES.caption);
    writeNightTable(flow, context, cycle);
    writeLogSection(flow, context, [cycle.days], CYCLE_DAY_COLUMN);
  });
}
