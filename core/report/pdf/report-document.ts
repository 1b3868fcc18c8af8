import fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { FactTable } from '../../facts/fact-table';
import { formatDay, formatDayRange } from '../../format/dates';
import { MEDICAL_NOTE } from '../../format/medical-note';
import { MS_PER_DAY, type Day, type DayRange } from '../../time/day';
import { describeAge, describeLastPeriod } from '../clinician-summary';
import type { Figure } from '../figure';
import type { ReportOptions } from '../report-log';
import { embedFont } from './embedded-font';
import { COLORS, CONTENT_WIDTH, FONT_FILES, PAGE, TEXT_STYLES } from './pdf-style';
import { PdfWriter } from './pdf-writer';

const APP_NAME = 'Morrow';
const SEPARATOR = '  ·  ';
const FIGURE_COLUMN_COUNT = 3;
const FIGURE_ROW_HEIGHT = 50;
const PANEL_PADDING = { x: 14, y: 9 };

export interface PdfContext {
  facts: FactTable;
  today: Day;
  options: ReportOptions;
  /** Reads a file of assets/fonts. */
  readFont(fileName: string): Promise<Uint8Array>;
}

interface ReportHeader {
  title: string;
  days: DayRange;
  figures: Figure[];
  /** A finding from her log that belongs on the first page. */
  remark: string | null;
}

function writeTitle(
  writer: PdfWriter,
  { facts, today }: PdfContext,
  { title, days }: ReportHeader,
): void {
  const box = writer.allocateBox(TEXT_STYLES.title.lineHeight);
  writer.page.drawText(title, box, TEXT_STYLES.title);
  writer.page.drawText(APP_NAME, { x: box.x + box.width, y: box.y }, TEXT_STYLES.brand, 'right');
  const details = [
    formatDayRange(days, 'withYear'),
    describeAge(facts, today),
    describeLastPeriod(facts),
  ];
  writer.writeParagraph(
    details.filter((detail) => detail !== null).join(SEPARATOR),
    TEXT_STYLES.body,
  );
}

function writeFigures(writer: PdfWriter, figures: Figure[]): void {
  writer.addGap(PANEL_PADDING.y);
  const rowCount = Math.ceil(figures.length / FIGURE_COLUMN_COUNT);
  const panel = writer.allocateBox(rowCount * FIGURE_ROW_HEIGHT + PANEL_PADDING.y);
  writer.page.drawBox(panel, COLORS.panel);
  const { cell, figure, caption } = TEXT_STYLES;
  figures.forEach((content, index) => {
    const x =
      panel.x +
      PANEL_PADDING.x +
      ((index % FIGURE_COLUMN_COUNT) * panel.width) / FIGURE_COLUMN_COUNT;
    const y =
      panel.y + PANEL_PADDING.y + Math.floor(index / FIGURE_COLUMN_COUNT) * FIGURE_ROW_HEIGHT;
    writer.page.drawText(content.label, { x, y }, cell);
    writer.page.drawText(content.value, { x, y: y + cell.lineHeight }, figure);
    writer.page.drawText(
      content.caption,
      { x, y: y + cell.lineHeight + figure.lineHeight },
      caption,
    );
  });
}

function drawFooters({ pages }: PdfWriter, documentTitle: string, today: Day): void {
  const { caption, cell } = TEXT_STYLES;
  const x = PAGE.margin;
  const ruleY = PAGE.height - PAGE.margin - PAGE.footerHeight / 2;
  const noteY = ruleY + 4;
  const y = noteY + cell.lineHeight;
  pages.forEach((page, index) => {
    page.drawRule({ x, y: ruleY }, CONTENT_WIDTH);
    page.drawText(MEDICAL_NOTE, { x, y: noteY }, cell);
    page.drawText(
      `${documentTitle}${SEPARATOR}Made on ${formatDay(today, 'withYear')}`,
      { x, y },
      caption,
    );
    page.drawText(
      `Page ${index + 1} of ${pages.length}`,
      { x: x + CONTENT_WIDTH, y },
      caption,
      'right',
    );
  });
}

/** Writes the title and figures, then `writeBody`, then the medical note on every page. */
export async function createReportPdf(
  context: PdfContext,
  header: ReportHeader,
  writeBody: (writer: PdfWriter) => void,
): Promise<Uint8Array> {
  const documentTitle = `${header.title}, ${formatDayRange(header.days, 'withYear')}`;
  // With updateMetadata, pdf-lib would read the system clock.
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(documentTitle);
  document.setCreator(APP_NAME);
  document.setLanguage('en-GB');
  document.setCreationDate(new Date(context.today * MS_PER_DAY));
  document.registerFontkit(fontkit);

  const writer = new PdfWriter(document, {
    display: await embedFont(document, await context.readFont(FONT_FILES.display)),
    text: await embedFont(document, await context.readFont(FONT_FILES.text)),
  });
  writeTitle(writer, context, header);
  writeFigures(writer, header.figures);
  if (header.remark !== null) {
    writer.addGap(PANEL_PADDING.y / 2);
    writer.writeParagraph(header.remark, TEXT_STYLES.body);
  }
  writeBody(writer);
  drawFooters(writer, documentTitle, context.today);
  return document.save();
}
