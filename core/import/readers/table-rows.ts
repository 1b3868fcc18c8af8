import type { IsoDate } from '../../time/day';
import { isBlankCell, parseBoolean } from '../cell-values';
import type { Collector } from '../collector';
import type { DateParser } from '../date-parser';
import { isDateText } from '../dates';
import { ImportError } from '../import-error';
import { getCell, listFilledCells, toColumnName, type Table, type TableRow } from '../table';
import { formatNames } from '../text';

const TEMPERATURE_COLUMN = /^(?:temp|bbt|basal)/;

export interface Row {
  /** Returns the trimmed cell and marks it as read. A missing column gives "". */
  takeCell(column: string | undefined): string;
  /** As `takeCell`, but in the last column it includes text after an unquoted delimiter. */
  takeText(column: string): string;
}

interface DatedTable {
  table: Table;
  dateColumn: string;
  parseDate: DateParser;
  collector: Collector;
}

/** Empties each of `unreadCells` as it is taken. */
function createRow(table: Table, unreadCells: string[]): Row {
  function takeCell(column: string | undefined): string {
    const cell = getCell(table, unreadCells, column);
    const index = table.columnIndexes.get(column);
    if (index !== undefined && cell !== '') unreadCells[index] = '';
    return cell;
  }

  function takeText(column: string): string {
    const index = table.columnIndexes.get(column);
    if (index !== table.columns.length - 1) return takeCell(column);
    const parts = unreadCells.splice(index).filter((cell) => cell.trim() !== '');
    return parts.join(table.delimiter).trim();
  }

  return { takeCell, takeText };
}

/** Identifies a row by its content, which stays the same however the file was saved. */
function describeRow(cells: string[]): string {
  return listFilledCells(cells).join(', ');
}

function isEntryRow({ table, dateColumn }: DatedTable, cells: string[]): boolean {
  return listFilledCells(cells).length > 1 && isDateText(getCell(table, cells, dateColumn));
}

/** Ignores a repeat of the header, and throws at a header with other columns. */
function skipUndatedRow({ table, dateColumn, collector }: DatedTable, row: TableRow): void {
  const columns = row.cells.map(toColumnName);
  if (!columns.includes(dateColumn)) {
    collector.skipItem('unreadable_date', describeRow(row.cells));
  } else if (columns.some((column, index) => column !== (table.columns[index] ?? ''))) {
    throw new ImportError('several_tables', `row ${row.rowNumber}`);
  }
}

/** Two stray quotes, such as ditto marks, make one valid cell of the rows between them. */
function skipQuotedRows(datedTable: DatedTable, { cells }: TableRow): void {
  for (const line of cells.flatMap((cell) => cell.split('\n').slice(1))) {
    const lineCells = line.split(datedTable.table.delimiter);
    if (isEntryRow(datedTable, lineCells)) {
      datedTable.collector.skipItem('quoted_row', describeRow(lineCells));
    }
  }
}

/** Excludes "0", which may be a level on a scale. */
function isUnsetFlag(text: string): boolean {
  return text !== '0' && parseBoolean(text) === false;
}

function skipUnreadCells({ table, collector }: DatedTable, cells: string[], date: IsoDate): void {
  cells.forEach((cell, index) => {
    if (isBlankCell(cell) || isUnsetFlag(cell.trim())) return;
    const isTemperature = TEMPERATURE_COLUMN.test(table.columns[index] ?? '');
    const label = formatNames(table.titles[index] ?? '') || 'Column without a heading';
    collector.skipItem(isTemperature ? 'thermometer' : 'unsupported', label, date);
  });
}

/** Reports each row without a readable date, and each cell that `readRow` does not take. */
export function readDatedRows(
  datedTable: DatedTable,
  readRow: (row: Row, date: IsoDate) => void,
): void {
  const { table, dateColumn, parseDate } = datedTable;
  const misplacedRow = table.titleRows.find(({ cells }) => isEntryRow(datedTable, cells));
  if (misplacedRow) throw new ImportError('several_tables', `row ${misplacedRow.rowNumber}`);

  for (const tableRow of table.rows) {
    skipQuotedRows(datedTable, tableRow);
    const unreadCells = [...tableRow.cells];
    const row = createRow(table, unreadCells);
    const date = parseDate(row.takeCell(dateColumn));
    if (date) {
      readRow(row, date);
      skipUnreadCells(datedTable, unreadCells, date);
    } else {
      skipUndatedRow(datedTable, tableRow);
    }
  }
}
