import { getPrimaryValue, hasEnoughValues, type ChartData } from '../../charts/chart-data';
import { buildWeeklyChart } from '../../charts/weekly-chart';
import type { FactTable } from '../../facts/fact-table';
import { getSetting } from '../../facts/settings';
import { formatDayRange } from '../../format/dates';
import { formatParameterNumber } from '../../format/parameters';
import { formatGestationalAge } from '../../format/pregnancy';
import { listUsableNights } from '../../nights/nights';
import type { Pregnancy } from '../../pregnancy/pregnancy';
import {
  getPregnancyProgress,
  listPregnancyWeeks,
  type PregnancyWeek,
} from '../../pregnancy/pregnancy-progress';
import type { Day } from '../../time/day';
import type { ParameterId } from '../../units/parameters';
import type { TemperatureUnit } from '../../units/temperature';
import { getPregnancyDays, listPregnancyFigures } from '../clinician-summary';
import { formatParameterCell, getParameterHeading } from '../night-table';
import { describePregnancyBleeding } from '../other-bleeding';
import { BASELINE_PAINT, SERIES_PAINTS } from './chart';
import { createParameterPanel, writeChartGrid } from './chart-grid';
import { writeLogSection } from './log-section';
import { createLineEntry, writeLegend } from './marks';
import { MEASUREMENT_NOTE } from './method-notes';
import { TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';
import { createReportPdf, type PdfContext } from './report-document';
import { writeTable, type TableColumn } from './table';

const REPORTED_PARAMETERS: ParameterId[] = [
  'pulse',
  'hrv',
  'temperature',
  'breathing',
  'sleep',
  'sleepQuality',
];
const DATING_NOTE =
  'The due date is self-reported, and weeks are counted from it: week 9 runs from 8w 0d to 8w 6d.';

interface WeeklyChart {
  parameter: ParameterId;
  chart: ChartData;
}

function formatGestation(pregnancy: Pregnancy, day: Day): string {
  return formatGestationalAge(getPregnancyProgress(pregnancy, day).gestationalAge);
}

function writeCharts(writer: PdfWriter, charts: WeeklyChart[], unit: TemperatureUnit): void {
  const panels = charts
    .filter(({ chart }) => hasEnoughValues(chart))
    .map(({ parameter, chart }) => ({
      ...createParameterPanel(chart, parameter, unit, 'Week'),
      caption:
        chart.baseline === null
          ? undefined
          : `Before: ${formatParameterNumber(parameter, chart.baseline)}`,
    }));
  writer.writeHeading('Through the pregnancy');
  if (panels.length === 0) {
    writer.writeParagraph('Too few weeks were recorded for a chart.', TEXT_STYLES.body);
    return;
  }
  const entries = [createLineEntry('Weekly mean', SERIES_PAINTS.primary)];
  if (panels.some(({ chart }) => chart.baseline !== null)) {
    entries.push(createLineEntry('Mean of the four weeks before pregnancy', BASELINE_PAINT));
  }
  writeLegend(writer, entries);
  writeChartGrid(writer, panels, { columnCount: 2, height: 175 });
}

function listWeekColumns(
  facts: FactTable,
  pregnancy: Pregnancy,
  charts: WeeklyChart[],
  unit: TemperatureUnit,
): TableColumn<PregnancyWeek>[] {
  return [
    { label: 'Week', width: 24, formatCell: ({ week }) => String(week) },
    { label: 'From', width: 46, formatCell: ({ days }) => formatGestation(pregnancy, days.first) },
    { label: 'Dates', width: 80, formatCell: ({ days }) => formatDayRange(days) },
    {
      label: 'Nights',
      isNumeric: true,
      formatCell: ({ days }) => String(listUsableNights(facts, days).length),
    },
    ...charts.map(({ parameter, chart }): TableColumn<PregnancyWeek> => ({
      ...getParameterHeading(parameter, unit),
      isNumeric: true,
      formatCell: ({ week }) => formatParameterCell(parameter, getPrimaryValue(chart, week)),
    })),
  ];
}

export function createPregnancyPdf(context: PdfContext, pregnancy: Pregnancy): Promise<Uint8Array> {
  const { facts, today } = context;
  const unit = getSetting(facts, 'temperatureUnit');
  const days = getPregnancyDays(pregnancy, today);
  const charts = REPORTED_PARAMETERS.map((parameter) => ({
    parameter,
    chart: buildWeeklyChart(facts, pregnancy, parameter, days.last),
  }));
  const header = {
    title: 'Pregnancy summary',
    days,
    figures: listPregnancyFigures(facts, pregnancy, today),
    remark: describePregnancyBleeding(facts, pregnancy, days.last),
  };
  return createReportPdf(context, header, (writer) => {
    writeCharts(writer, charts, unit);
    writer.writeParagraph(`${DATING_NOTE} ${MEASUREMENT_NOTE}`, TEXT_STYLES.caption);
    writer.writeHeading('Week by week');
    writeTable(
      writer,
      listWeekColumns(facts, pregnancy, charts, unit),
      listPregnancyWeeks(pregnancy, days.last),
    );
    writeLogSection(writer, context, [days], {
      label: 'Gestation',
      formatPosition: (day) => formatGestation(pregnancy, day),
    });
  });
}
