import type { IsoDate } from '../../time/day';
import { isBlankCell, parseBoolean, parseLevel } from '../cell-values';
import type { Collector } from '../collector';
import { createDateParser } from '../date-parser';
import { ASSUMED_FLOW, createFlow, type Observation } from '../observations';
import { expandPeriod } from '../period-range';
import { collectDistinctCells, type Table } from '../table';
import { formatNames, normalizeName } from '../text';
import type { TableReader } from './reader';
import { COLUMN_NAMES, FLOW_WORDS, LOG_COLUMNS } from './spreadsheet-vocabulary';
import { readDatedRows, type Row } from './table-rows';

const NO_FLOW = createFlow('none');

/** Each is indexed by level. A longer scale could mean anything, such as the day of the period. */
const FLOW_SCALES = [
  [NO_FLOW, ASSUMED_FLOW],
  [NO_FLOW, createFlow('light'), createFlow('medium'), createFlow('heavy')],
];

/** A row is either one day, or one period with a start and perhaps an end. */
interface Layout {
  rowType: 'day' | 'period';
  date: string;
  end?: string;
  flow?: string;
}

function findLayout(columns: string[]): Layout | null {
  const findColumn = (names: string[]) => names.find((name) => columns.includes(name));
  const date = findColumn(COLUMN_NAMES.date);
  const flow = findColumn(COLUMN_NAMES.flow);
  if (date && flow) return { rowType: 'day', date, flow };

  const end = findColumn(COLUMN_NAMES.end);
  const start = findColumn(COLUMN_NAMES.start);
  // "Start" and "End" alone could head any list of events.
  const isAboutPeriods = columns.some((column) => /period|cycle|flow/.test(column));
  if (!start || !isAboutPeriods) return null;
  // Beside a start date, "Period" numbers the rows.
  return { rowType: 'period', date: start, end, flow: flow === 'period' ? undefined : flow };
}

/** `cells` are all the values of the flow column, which decide the scale of its numbers. */
function createFlowParser(cells: Set<string>): (text: string) => Observation | undefined {
  const levels = [...cells].map((cell) => parseLevel(cell) ?? 0);
  const scale = FLOW_SCALES.find(({ length }) => levels.every((level) => level < length));
  return (text) => {
    const level = parseLevel(text);
    if (level !== null) return scale?.[level];
    const isBleeding = parseBoolean(text);
    if (isBleeding !== null) return isBleeding ? ASSUMED_FLOW : NO_FLOW;
    return FLOW_WORDS.get(normalizeName(text));
  };
}

function isYesNoColumn(table: Table, column: string): boolean {
  if (!table.columns.includes(column)) return false;
  const cells = [...collectDistinctCells(table, [column])];
  return cells.every((cell) => isBlankCell(cell) || parseBoolean(cell) !== null);
}

function readLogCells(row: Row, date: IsoDate, collector: Collector): void {
  for (const column of COLUMN_NAMES.note) collector.addNote(date, row.takeText(column));
  for (const { names, words } of LOG_COLUMNS) {
    for (const column of names) {
      const cell = row.takeCell(column);
      if (cell === '' || parseBoolean(cell) === false) continue;
      for (const word of cell.split(/[,;]/).filter((text) => !isBlankCell(text))) {
        const observation = words.get(normalizeName(word));
        if (observation) collector.addObservation(date, observation);
        else
          collector.skipItem('unsupported', formatNames(row.getTitle(column), word.trim()), date);
      }
    }
  }
}

export const spreadsheetReader: TableReader = {
  source: 'spreadsheet',
  canRead: (columns) => findLayout(columns) !== null,
  read(table, collector, dateOrder) {
    const layout = findLayout(table.columns);
    if (!layout) throw new Error('table.columns must satisfy canRead');
    const parseDate = createDateParser(
      collectDistinctCells(table, [layout.date, layout.end]),
      dateOrder,
    );
    const parseFlow = createFlowParser(collectDistinctCells(table, [layout.flow]));
    const hasPeriodMarks = isYesNoColumn(table, 'period');

    readDatedRows({ table, dateColumn: layout.date, parseDate, collector }, (row, date) => {
      const flowText = row.takeCell(layout.flow);
      const flow = parseFlow(flowText);
      if (!flow && !isBlankCell(flowText)) {
        collector.skipItem('unreadable_value', formatNames('Flow', flowText), date);
      }
      if (layout.rowType === 'period') {
        const endText = row.takeCell(layout.end);
        const dates = expandPeriod(
          date,
          isBlankCell(endText) ? date : parseDate(endText),
          collector,
        );
        for (const periodDate of dates) collector.addObservation(periodDate, flow ?? ASSUMED_FLOW);
      } else {
        const isMarkedAsPeriod = hasPeriodMarks && parseBoolean(row.takeCell('period'));
        if (flow || isMarkedAsPeriod) collector.addObservation(date, flow ?? ASSUMED_FLOW);
      }
      readLogCells(row, date, collector);
    });
  },
};
