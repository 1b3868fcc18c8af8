import Papa from 'papaparse';
import { ImportError } from './import-error';
import { abbreviateText, normalizeName } from './text';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header must be within this many characters of the start. */
const HEADER_SEARCH_LENGTH = 16_384;

/** Rows are streamed on each pass, so memory does not grow with their number. */
export interface Table {
  /** The header as written. */
  titles: string[];
  /** The header after `toColumnName`. */
  columns: string[];
  delimiter: string;
  /** Visits the rows below the header, except empty ones and repeats of the header. */
  forEachRow(visitRow: (cells: string[]) => void): void;
}

/** Ignores a remark in brackets, as in "Flow (light/medium/heavy)". */
function toColumnName(title: string): string {
  return normalizeName(abbreviateText(title).replace(/\(.*?\)|\[.*?\]/gs, ''));
}

function createTable(
  text: string,
  delimiter: string,
  header: string[],
  headerIndex: number,
): Table {
  function forEachRow(visitRow: (cells: string[]) => void): void {
    let rowIndex = -1;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      // Fast mode would split the whole file into lines first.
      fastMode: false,
      step({ data: cells, errors }) {
        rowIndex++;
        if (rowIndex <= headerIndex) return;
        // After an unbalanced quote, the following rows would be read as part of one cell.
        if (errors.length > 0) throw new ImportError('unbalanced_quote', `row ${rowIndex + 1}`);
        const isEmpty = cells.every((cell) => cell.trim() === '');
        if (!isEmpty && !header.every((title, index) => title === cells[index])) visitRow(cells);
      },
    });
  }
  const titles = header.map((title) => title.trim());
  return { titles, columns: header.map(toColumnName), delimiter, forEachRow };
}

/** Papa Parse treats a field as quoted only when the quote is its first character. */
function trimQuotedFields(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const quotedField = new RegExp(`(^|${boundary}) *((?:"[^"]*")+) *(?=${boundary}|$)`, 'g');
  return text.replace(quotedField, '$1$2');
}

/**
 * Finds the delimiter and the row for which `isHeader` holds. Rows above it, such as a title or
 * Excel's "sep=" line, would mislead Papa Parse's own delimiter detection.
 */
export function findTable(text: string, isHeader: (columns: string[]) => boolean): Table | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const prefix = normalizedText.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(trimQuotedFields(prefix, delimiter), {
      delimiter,
      newline: '\n',
    }).data;
    const header = rows.find((cells) => isHeader(cells.map(toColumnName)));
    if (!header) continue;
    return createTable(
      trimQuotedFields(normalizedText, delimiter),
      delimiter,
      header,
      rows.indexOf(header),
    );
  }
  return null;
}

export function getCell(cells: string[], index: number): string {
  return cells[index]?.trim() ?? '';
}

/** Returns the distinct values in `columns`. A missing column gives "". */
export function collectDistinctCells(table: Table, columns: (string | undefined)[]): Set<string> {
  const indexes = columns.map((name) => table.columns.findIndex((column) => column === name));
  const values = new Set<string>();
  table.forEachRow((cells) => indexes.forEach((index) => values.add(getCell(cells, index))));
  return values;
}
