import type { PDFDocument, PDFFont, PDFHexString } from '@cantoo/pdf-lib';
import { weakMapMemoize } from 'reselect';

export const MISSING_GLYPH_MARK = '\uFFFD';

/** Glyph positioning is slow and pdf-lib discards it. A ligature would hinder text search. */
const FEATURES = { kern: false, mark: false, mkmk: false, liga: false, lnum: true };

/** Soft hyphens, joiners, direction marks and variation selectors have no shape of their own. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;

/** Symbols that are common in notes and absent from the font. */
const SUBSTITUTES: Record<string, string> = {
  '≥': '>=',
  '≤': '<=',
  '≈': '~',
  '→': '->',
  '←': '<-',
};

const MAX_CACHED_WORD_COUNT = 10_000;

export interface EmbeddedFont {
  pdfFont: PDFFont;
  /** Keeps line breaks, and replaces each character that has no glyph with MISSING_GLYPH_MARK. */
  toPrintableText(text: string): string;
  measureText(text: string, size: number): number;
  encodeText(text: string): PDFHexString[];
}

/** Each word keeps the space that follows it. */
export function splitWords(text: string): string[] {
  return text.match(/[^ ]+ ?| /g) ?? [];
}

export async function embedFont(document: PDFDocument, bytes: Uint8Array): Promise<EmbeddedFont> {
  const pdfFont = await document.embedFont(bytes, { subset: true, features: { ...FEATURES } });
  const characters = new Set([
    '\n',
    ...pdfFont.getCharacterSet().map((code) => String.fromCodePoint(code)),
  ]);
  // Shaping dominates the cost of a report. Shaping by word also gives each word its own script.
  const shapeWord = weakMapMemoize(
    (word: string) => ({
      glyphs: pdfFont.encodeText(word),
      width: pdfFont.widthOfTextAtSize(word, 1),
    }),
    { maxSize: MAX_CACHED_WORD_COUNT },
  );
  return {
    pdfFont,
    toPrintableText(text) {
      const normalized = text
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/[^\S\n]/g, ' ');
      return Array.from(normalized, (character) =>
        characters.has(character) ? character : (SUBSTITUTES[character] ?? MISSING_GLYPH_MARK),
      ).join('');
    },
    measureText: (text, size) =>
      splitWords(text).reduce((width, word) => width + shapeWord(word).width * size, 0),
    encodeText: (text) => splitWords(text).map((word) => shapeWord(word).glyphs),
  };
}
