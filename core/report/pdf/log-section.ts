import { formatDay } from '../../format/dates';
import { listDays, type Day, type DayRange } from '../../time/day';
import { listLogEntries, LOG_FIELD_LABELS, type LogEntry } from '../report-log';
import { MISSING_GLYPH_MARK } from './embedded-font';
import { TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';
import type { PdfContext } from './report-document';
import { writeTable } from './table';

const MISSING_GLYPH_NOTE = `${MISSING_GLYPH_MARK} stands for a character that this document cannot print. The full note is in the app and in the cycle’s CSV file.`;

/** Locates a day in its cycle or pregnancy. */
interface PositionColumn {
  label: string;
  formatPosition(day: Day, range: DayRange): string;
}

export const CYCLE_DAY_COLUMN: PositionColumn = {
  label: 'Cycle day',
  formatPosition: (day, { first }) => String(day - first + 1),
};

function formatLine(entries: LogEntry[]): string {
  return entries.map(({ field, text }) => `${LOG_FIELD_LABELS[field]}: ${text}`).join('  ·  ');
}

/** Notes start on a line of their own. */
function formatEntries(entries: LogEntry[]): string {
  const loggedEntries = entries.filter(({ text }) => text !== null);
  const notes = loggedEntries.filter(({ field }) => field === 'notes');
  const otherEntries = loggedEntries.filter(({ field }) => field !== 'notes');
  return `${formatLine(otherEntries)}\n${formatLine(notes)}`.trim();
}

/** Writes nothing when she logged nothing in `ranges`. */
export function writeLogSection(
  writer: PdfWriter,
  { facts, options }: PdfContext,
  ranges: DayRange[],
  { label, formatPosition }: PositionColumn,
): void {
  const rows = ranges
    .flatMap((range) =>
      listDays(range).map((day) => ({
        day,
        range,
        text: formatEntries(listLogEntries(facts, day, options)),
      })),
    )
    .filter(({ text }) => text !== '');
  if (rows.length === 0) return;

  writer.writeHeading('Self-reported log');
  if (
    rows.some(({ text }) => writer.fonts.text.toPrintableText(text).includes(MISSING_GLYPH_MARK))
  ) {
    writer.writeParagraph(MISSING_GLYPH_NOTE, TEXT_STYLES.caption);
  }
  writeTable(
    writer,
    [
      { label: 'Date', width: 56, formatCell: ({ day }) => formatDay(day, 'withYear') },
      { label, width: 52, formatCell: ({ day, range }) => formatPosition(day, range) },
      { label: 'Entry', formatCell: ({ text }) => text },
    ],
    rows,
  );
}
