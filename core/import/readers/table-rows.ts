import type { IsoDate } from '../../time/day';
import { isBlankCell, parseBoolean } from '../cell-values';
import type { Collector } from '../collector';
import type { DateParser } from '../date-parser';
import type { SkipReason } from '../skipped';
import { getCell, type Table } from '../table';
import { formatNames } from '../text';

const TEMPERATURE_COLUMN = /^(?:temp|bbt|basal)/;

export interface Row {
  /** Returns the trimmed cell and marks it as read. A missing column gives "". */
  takeCell(column: string | undefined): string;
  /** As `takeCell`, but in the last column it includes text after an unquoted delimiter. */
  takeText(column: string): string;
  getTitle(column: string): string;
}

interface DatedTable {
  table: Table;
  dateColumn: string | undefined;
  parseDate: DateParser;
  collector: Collector;
}

/** A zero is not one, because it may be a level on a scale. */
function isUnsetFlag(text: string): boolean {
  return text !== '0' && parseBoolean(text) === false;
}

function describeColumn(table: Table, index: number): { reason: SkipReason; label: string } {
  const isTemperature = TEMPERATURE_COLUMN.test(table.columns[index] ?? '');
  return {
    reason: isTemperature ? 'thermometer' : 'unsupported',
    label: formatNames(table.titles[index] ?? '') || 'Column without a heading',
  };
}

/** Identifies a row by its content, which stays the same however the file was saved. */
function describeRow(cells: string[]): string {
  return cells
    .map((cell) => cell.trim())
    .filter((cell) => cell !== '')
    .join(', ');
}

/** Reports each row without a readable date, and each cell that `readRow` does not take. */
export function readDatedRows(
  { table, dateColumn, parseDate, collector }: DatedTable,
  readRow: (row: Row, date: IsoDate) => void,
): void {
  // Reversed, so that the first of two columns with one name is the one that is read.
  const indexes = new Map<string | undefined, number>(
    table.columns.map((column, index) => [column, index] as const).reverse(),
  );

  table.forEachRow((cells) => {
    const unreadCells = [...cells];
    const row: Row = {
      getTitle: (column) => table.titles[indexes.get(column) ?? -1] ?? '',
      takeCell(column) {
        const index = indexes.get(column);
        if (index === undefined || index >= cells.length) return '';
        unreadCells[index] = '';
        return getCell(cells, index);
      },
      takeText(column) {
        const lastIndex = table.columns.length - 1;
        if (indexes.get(column) !== lastIndex || cells.length <= lastIndex + 1)
          return row.takeCell(column);
        const parts = unreadCells.splice(lastIndex).filter((cell) => cell.trim() !== '');
        return parts.join(table.delimiter).trim();
      },
    };

    const date = parseDate(row.takeCell(dateColumn));
    if (!date) return collector.skipItem('unreadable_date', describeRow(cells));
    readRow(row, date);
    unreadCells.forEach((cell, index) => {
      if (isBlankCell(cell) || isUnsetFlag(cell.trim())) return;
      const { reason, label } = describeColumn(table, index);
      collector.skipItem(reason, label, date);
    });
  });
}
