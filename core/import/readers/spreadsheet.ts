import { CYCLE_LENGTH_LIMITS } from '../../facts/fact-kinds';
import { getMedian } from '../../math/statistics';
import type { IsoDate } from '../../time/day';
import { isBlankCell, parseBoolean, parseLevel } from '../cell-values';
import type { Collector } from '../collector';
import { createDateParser, type DateParser } from '../date-parser';
import { ASSUMED_FLOW, type Observation } from '../observations';
import { countPeriodDays, expandPeriod } from '../period-range';
import { getCell, listColumnCells, type Table } from '../table';
import { formatNames, normalizeName } from '../text';
import type { TableReader } from './reader';
import { createFlowParser, type FlowParser, type FlowRole } from './spreadsheet-flow';
import { findLayout, type Layout } from './spreadsheet-layout';
import { LOG_COLUMNS } from './spreadsheet-vocabulary';
import { readDatedRows, type Row } from './table-rows';

/** Our own CSV report, like others, puts an apostrophe before text that looks like a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

interface Sheet {
  table: Table;
  layout: Layout;
  collector: Collector;
  parseDate: DateParser;
  flowParsers: Record<FlowRole, FlowParser>;
}

/** `text` is from the end or length column. Returns null if it is unreadable. */
function parseDayCount({ layout, parseDate }: Sheet, start: IsoDate, text: string): number | null {
  return layout.end
    ? countPeriodDays(start, parseDate(text))
    : parseLevel(text.replace(/ ?d(?:ays?)?$/i, ''));
}

/** "End" and "Length" can describe the whole cycle instead of its period. */
function hasCycleRanges(sheet: Sheet): boolean {
  const { table, layout, parseDate } = sheet;
  const dayCounts = table.rows.flatMap(({ cells }) => {
    const start = parseDate(getCell(table, cells, layout.date));
    if (!start) return [];
    return parseDayCount(sheet, start, getCell(table, cells, layout.end ?? layout.length)) ?? [];
  });
  return (getMedian(dayCounts) ?? 0) >= CYCLE_LENGTH_LIMITS.min;
}

function takeFlows(sheet: Sheet, row: Row, date: IsoDate, role: FlowRole): Observation[] {
  const text = row.takeCell(sheet.layout[role]);
  if (isBlankCell(text)) return [];
  const flows = sheet.flowParsers[role](text);
  if (flows.length === 0) {
    const reason = parseLevel(text) === null ? 'unreadable_value' : 'unknown_scale';
    sheet.collector.skipItem(reason, formatNames(role, text), date);
  }
  return flows;
}

function listRowFlows(sheet: Sheet, row: Row, date: IsoDate): Observation[] {
  const statedFlows = takeFlows(sheet, row, date, 'flow');
  const impliedFlows =
    sheet.layout.rowType === 'period' ? [ASSUMED_FLOW] : takeFlows(sheet, row, date, 'period');
  return statedFlows.length > 0 ? statedFlows : impliedFlows;
}

function readLogCells({ table, layout, collector }: Sheet, row: Row, date: IsoDate): void {
  for (const column of layout.notes) {
    collector.addNote(date, row.takeText(column).replace(FORMULA_ESCAPE, ''));
  }
  for (const { names, words } of LOG_COLUMNS) {
    const column = names.find((name) => table.columns.includes(name));
    const cell = row.takeCell(column);
    if (cell === '' || parseBoolean(cell) === false) continue;
    const title = getCell(table, table.titles, column);
    for (const word of cell.split(/[,;]/).filter((text) => !isBlankCell(text))) {
      const observation = words.get(parseBoolean(word) ? 'yes' : normalizeName(word));
      if (observation) collector.addObservation(date, observation);
      else collector.skipItem('unsupported', formatNames(title, word.trim()), date);
    }
  }
}

export const spreadsheetReader: TableReader = {
  source: 'spreadsheet',
  canRead: (columns) => findLayout(columns) !== null,
  read(table, collector, dateOrder) {
    const layout = findLayout(table.columns);
    if (!layout) throw new Error('table.columns must satisfy canRead');
    const dateTexts = [layout.date, layout.end].flatMap((column) => listColumnCells(table, column));
    const parseDate = createDateParser(dateTexts, dateOrder);
    const flowParsers = {
      flow: createFlowParser(table, layout, 'flow'),
      period: createFlowParser(table, layout, 'period'),
    };
    const sheet = { table, layout, collector, parseDate, flowParsers };
    const ignoresRanges = hasCycleRanges(sheet);

    function listRangeDates(start: IsoDate, text: string): IsoDate[] {
      if (isBlankCell(text)) return [start];
      const dayCount = ignoresRanges ? null : parseDayCount(sheet, start, text);
      return expandPeriod(start, dayCount, collector);
    }

    readDatedRows({ table, dateColumn: layout.date, parseDate, collector }, (row, date) => {
      const flows = listRowFlows(sheet, row, date);
      const rangeText = flows.length > 0 ? row.takeCell(layout.end ?? layout.length) : '';
      for (const flowDate of listRangeDates(date, rangeText)) {
        for (const flow of flows) collector.addObservation(flowDate, flow);
      }
      readLogCells(sheet, row, date);
    });
  },
};
