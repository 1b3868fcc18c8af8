import type { PDFDocument } from '@cantoo/pdf-lib';
import { PdfPage, type Box, type Fonts } from './pdf-page';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './pdf-style';
import { wrapText } from './wrap-text';

const CONTENT_BOTTOM = PAGE.height - PAGE.margin - PAGE.footerHeight;
const SECTION_GAP = 14;
const MIN_SECTION_HEIGHT = 70;

/** Allocates blocks from top to bottom, and adds pages as they fill. */
export class PdfWriter {
  readonly pages: PdfPage[];
  readonly fonts: Fonts;
  page: PdfPage;
  private readonly document: PDFDocument;
  private y = PAGE.margin;

  constructor(document: PDFDocument, fonts: Fonts) {
    this.document = document;
    this.fonts = fonts;
    this.page = new PdfPage(document, fonts);
    this.pages = [this.page];
  }

  getRemainingHeight(): number {
    return CONTENT_BOTTOM - this.y;
  }

  /** Starts a page unless `height` fits on the current one. Returns whether it did. */
  ensureSpace(height: number): boolean {
    if (height <= this.getRemainingHeight()) return false;
    this.page = new PdfPage(this.document, this.fonts);
    this.pages.push(this.page);
    this.y = PAGE.margin;
    return true;
  }

  /** Returns a full-width box on `page`, which may be a new page. */
  allocateBox(height: number): Box {
    this.ensureSpace(height);
    const box = { x: PAGE.margin, y: this.y, width: CONTENT_WIDTH, height };
    this.y += height;
    return box;
  }

  addGap(height: number): void {
    this.y += height;
  }

  wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
    const font = this.fonts[style.font];
    return wrapText(font.toPrintableText(text), maxWidth, (word) =>
      font.measureText(word, style.size),
    );
  }

  writeParagraph(text: string, style: TextStyle): void {
    for (const line of this.wrapText(text, CONTENT_WIDTH, style)) {
      const box = this.allocateBox(style.lineHeight);
      this.page.drawText(line, box, style);
    }
  }

  /** Keeps the heading on the same page as the next `contentHeight` points. */
  writeHeading(text: string, contentHeight = MIN_SECTION_HEIGHT): void {
    this.addGap(SECTION_GAP);
    this.ensureSpace(TEXT_STYLES.heading.lineHeight + contentHeight);
    this.writeParagraph(text, TEXT_STYLES.heading);
  }
}
