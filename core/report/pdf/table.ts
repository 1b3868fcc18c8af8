import type { Box, PdfPage } from './pdf-page';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './pdf-style';
import type { PdfWriter } from './pdf-writer';

const CELL_PADDING_Y = 2.5;
const COLUMN_GAP = 10;

/** A row with more lines may continue on the next page. */
const MAX_UNBROKEN_LINE_COUNT = 16;

export interface TableColumn<Row> {
  label: string;
  /** A second line of the heading. */
  unit?: string;
  /** Defaults to the width of the heading plus an equal share of the unused width. */
  width?: number;
  isNumeric?: boolean;
  formatCell?(row: Row): string;
  drawCell?(page: PdfPage, box: Box, row: Row): void;
}

type PositionedColumn<Row> = TableColumn<Row> & { x: number; width: number };

function measureHeading(writer: PdfWriter, { label, unit = '' }: TableColumn<never>): number {
  const { font, size } = TEXT_STYLES.caption;
  return Math.max(...[label, unit].map((text) => writer.fonts[font].measureText(text, size)));
}

function positionColumns<Row>(
  writer: PdfWriter,
  columns: TableColumn<Row>[],
): PositionedColumn<Row>[] {
  const usedWidth = columns.reduce(
    (sum, column) => sum + (column.width ?? measureHeading(writer, column)),
    0,
  );
  const flexibleCount = columns.filter(({ width }) => width === undefined).length;
  const extraWidth = (CONTENT_WIDTH - usedWidth) / flexibleCount;
  let right = PAGE.margin;
  return columns.map((column, index) => {
    const x = right + (column.isNumeric || index === 0 ? 0 : COLUMN_GAP);
    right += column.width ?? measureHeading(writer, column) + extraWidth;
    return { ...column, x, width: right - x };
  });
}

function drawLines<Row>(
  page: PdfPage,
  column: PositionedColumn<Row>,
  top: number,
  lines: string[],
  style: TextStyle,
): void {
  const x = column.isNumeric ? column.x + column.width : column.x;
  lines.forEach((line, index) => {
    const y = top + CELL_PADDING_Y + index * style.lineHeight;
    page.drawText(line, { x, y }, style, column.isNumeric ? 'right' : 'left');
  });
}

function getRowHeight(lineCount: number, style: TextStyle): number {
  return lineCount * style.lineHeight + 2 * CELL_PADDING_Y;
}

function writeHeader<Row>(writer: PdfWriter, columns: PositionedColumn<Row>[]): void {
  const style = TEXT_STYLES.caption;
  const box = writer.allocateBox(getRowHeight(columns.some(({ unit }) => unit) ? 2 : 1, style));
  for (const column of columns) {
    drawLines(writer.page, column, box.y, [column.label, column.unit ?? ''], style);
  }
  writer.page.drawRule({ x: box.x, y: box.y + box.height }, box.width, {
    stroke: COLORS.textMuted,
  });
}

/** The header repeats on each page. */
export function writeTable<Row>(
  writer: PdfWriter,
  tableColumns: TableColumn<Row>[],
  rows: readonly Row[],
  isMuted: (row: Row) => boolean = () => false,
): void {
  const columns = positionColumns(writer, tableColumns);
  writeHeader(writer, columns);
  for (const row of rows) {
    const style = isMuted(row) ? TEXT_STYLES.mutedCell : TEXT_STYLES.cell;
    const cells = columns.map((column) => ({
      column,
      lines: writer.wrapText(column.formatCell?.(row) ?? '', column.width, style),
    }));
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
    for (let start = 0; start < lineCount; start += MAX_UNBROKEN_LINE_COUNT) {
      const end = Math.min(start + MAX_UNBROKEN_LINE_COUNT, lineCount);
      const height = getRowHeight(end - start, style);
      if (writer.ensureSpace(height)) writeHeader(writer, columns);
      const { x, y, width } = writer.allocateBox(height);
      for (const { column, lines } of cells) {
        drawLines(writer.page, column, y, lines.slice(start, end), style);
        column.drawCell?.(writer.page, { x: column.x, y, width: column.width, height }, row);
      }
      if (end === lineCount) writer.page.drawRule({ x, y: y + height }, width);
    }
  }
}
