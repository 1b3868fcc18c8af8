import {
  beginText,
  endText,
  LineCapStyle,
  LineJoinStyle,
  moveText,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
  type PDFDocument,
  type PDFName,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';
import type { EmbeddedFont } from './embedded-font';
import { COLORS, PAGE, type FontName, type TextStyle } from './pdf-style';

export type Fonts = Record<FontName, EmbeddedFont>;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Paint {
  fill?: RGB;
  stroke?: RGB;
  strokeWidth?: number;
  dash?: number[];
}

const ANCHOR_OFFSETS = { left: 0, center: 0.5, right: 1 };

/** Half the height of a capital letter, as a share of the font size. */
const HALF_CAP_HEIGHT = 0.35;

/** Draws on one page, with the origin at its top left corner. */
export class PdfPage {
  private readonly page: PDFPage;
  private readonly fonts: Fonts;
  private readonly fontKeys: Record<FontName, PDFName>;

  constructor(document: PDFDocument, fonts: Fonts) {
    this.page = document.addPage([PAGE.width, PAGE.height]);
    this.fonts = fonts;
    this.fontKeys = {
      display: this.page.node.newFontDictionary('Display', fonts.display.pdfFont.ref),
      text: this.page.node.newFontDictionary('Text', fonts.text.pdfFont.ref),
    };
    this.page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  /** Draws one line whose top is at `y`. PDFPage.drawText would shape every string anew. */
  drawText(
    text: string,
    { x, y }: Point,
    style: TextStyle,
    anchor: keyof typeof ANCHOR_OFFSETS = 'left',
  ): void {
    const font = this.fonts[style.font];
    const left = x - font.measureText(text, style.size) * ANCHOR_OFFSETS[anchor];
    const baseline = y + style.lineHeight / 2 + style.size * HALF_CAP_HEIGHT;
    this.page.pushOperators(
      beginText(),
      setFillingColor(style.color),
      setFontAndSize(this.fontKeys[style.font], style.size),
      moveText(left, PAGE.height - baseline),
      ...font.encodeText(text).map((glyphs) => showText(glyphs)),
      endText(),
    );
  }

  /** `path` is SVG path data. */
  drawPath(path: string, { fill, stroke, strokeWidth, dash }: Paint): void {
    this.page.drawSvgPath(path, {
      x: 0,
      y: PAGE.height,
      color: fill,
      borderColor: stroke,
      borderWidth: strokeWidth,
      borderDashArray: dash,
      borderLineCap: LineCapStyle.Round,
    });
  }

  drawBox({ x, y, width, height }: Box, fill: RGB): void {
    this.drawPath(`M${x} ${y} h${width} v${height} h${-width} Z`, { fill });
  }

  drawRule({ x, y }: Point, width: number, paint: Paint = {}): void {
    this.drawPath(`M${x} ${y} h${width}`, { stroke: COLORS.rule, strokeWidth: 0.4, ...paint });
  }
}
