import Papa from 'papaparse';
import { isDateText } from './dates';
import { ImportError } from './import-error';
import { MAX_RECORD_COUNT, MAX_VALUE_COUNT } from './limits';
import { abbreviateText, normalizeName } from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { rowCount: 100, characterCount: 16_384 };

export interface TableRow {
  /** As a spreadsheet app shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** The header as written. */
  titles: string[];
  /** The header after `toColumnName`. */
  columns: string[];
  /** Of two columns with one name, only the first is indexed. */
  columnIndexes: Map<string | undefined, number>;
  delimiter: string;
  /** The non-empty rows above the header. */
  titleRows: TableRow[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

type HeaderPredicate = (columns: string[]) => boolean;

/** Ignores marks, and a remark in brackets as in "Flow (light/medium/heavy)". */
export function toColumnName(title: string): string {
  return normalizeName(abbreviateText(title).replace(/[([][^)\]]*[)\]]?|[*#/]/g, ''));
}

export function listFilledCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim()).filter((cell) => cell !== '');
}

/** A `rowLimit` of 0 parses every row. */
function parseCsv(text: string, delimiter: string, rowLimit = 0) {
  // Papa Parse treats a field as quoted only when the quote is its first character.
  const boundary = `[${delimiter}\\n]`;
  const quotedField = new RegExp(`(^|${boundary}) *((?:"[^"]*")+) *(?=${boundary}|$)`, 'g');
  const { data, errors } = Papa.parse<string[]>(text.replace(quotedField, '$1$2'), {
    delimiter,
    newline: '\n',
    preview: rowLimit,
  });
  return {
    rows: data
      .map((cells, index) => ({ rowNumber: index + 1, cells }))
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== '')),
    invalidRowNumbers: errors.map(({ row = 0 }) => row + 1),
  };
}

/**
 * Tries each delimiter, because a title or Excel's "sep=" line misleads Papa Parse's detection. A
 * title such as "Period start" can satisfy `isHeader` too, so the widest match is the header.
 */
function findHeader(text: string, isHeader: HeaderPredicate) {
  const prefix = text.slice(0, HEADER_SEARCH.characterCount);
  return DELIMITERS.flatMap((delimiter) =>
    parseCsv(prefix, delimiter, HEADER_SEARCH.rowCount).rows.map((row) => ({ ...row, delimiter })),
  )
    .filter(({ cells }) => isHeader(cells.map(toColumnName)) && !cells.some(isDateText))
    .sort((left, right) => listFilledCells(right.cells).length - listFilledCells(left.cells).length)
    .at(0);
}

/** Returns the table under the row for which `isHeader` holds, or null if there is none. */
export function findTable(fileText: string, isHeader: HeaderPredicate): Table | null {
  // Excel can save a million empty rows after the last filled one.
  const [trimmedText = ''] = /^.*[^\s,;]/s.exec(fileText) ?? [];
  const text = trimmedText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, isHeader);
  if (!header) return null;

  const exceedsLimit = (separator: string, limit: number) =>
    text.split(separator, limit + 1).length > limit;
  if (exceedsLimit('\n', MAX_RECORD_COUNT) || exceedsLimit(header.delimiter, MAX_VALUE_COUNT)) {
    throw new ImportError('too_many_entries');
  }

  const { rows, invalidRowNumbers } = parseCsv(text, header.delimiter);
  // After an unbalanced quote, the following rows would be read as part of one cell.
  const invalidRowNumber = invalidRowNumbers.find((rowNumber) => rowNumber > header.rowNumber);
  if (invalidRowNumber) throw new ImportError('unbalanced_quote', `row ${invalidRowNumber}`);
  const columns = header.cells.map(toColumnName);
  return {
    titles: header.cells.map((title) => title.trim()),
    columns,
    columnIndexes: new Map(columns.map((column) => [column, columns.indexOf(column)])),
    delimiter: header.delimiter,
    titleRows: rows.filter(({ rowNumber }) => rowNumber < header.rowNumber),
    rows: rows.filter(({ rowNumber }) => rowNumber > header.rowNumber),
  };
}

/** Returns the trimmed cell. A missing column gives "". */
export function getCell(table: Table, cells: string[], column: string | undefined): string {
  const index = table.columnIndexes.get(column);
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}

export function listColumnCells(table: Table, column: string | undefined): string[] {
  return table.rows.map(({ cells }) => getCell(table, cells, column));
}
