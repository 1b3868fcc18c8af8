import { rgb, type RGB } from '@cantoo/pdf-lib';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 42, footerHeight: 22 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

/** File names in assets/fonts. */
export const FONT_FILES = { display: 'Petrona-Medium.ttf', text: 'NotoSans-Regular.ttf' };

export type FontName = keyof typeof FONT_FILES;

/** The app's colours, adjusted for white paper. */
export const COLORS = {
  paper: rgb(1, 1, 1),
  panel: rgb(0.975, 0.965, 0.945),
  rule: rgb(0.85, 0.83, 0.79),
  outline: rgb(0.64, 0.61, 0.57),
  text: rgb(0.14, 0.13, 0.11),
  textMuted: rgb(0.39, 0.36, 0.31),
  accent: rgb(0.08, 0.39, 0.37),
  accentTint: rgb(0.87, 0.93, 0.91),
  fertile: rgb(0.52, 0.75, 0.7),
  period: rgb(0.66, 0.23, 0.28),
  periodTint: rgb(0.975, 0.895, 0.885),
};

export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: RGB;
}

export const TEXT_STYLES = {
  title: { font: 'display', size: 25, lineHeight: 32, color: COLORS.text },
  brand: { font: 'display', size: 15, lineHeight: 36, color: COLORS.accent },
  figure: { font: 'display', size: 18, lineHeight: 21, color: COLORS.text },
  heading: { font: 'display', size: 13.5, lineHeight: 20, color: COLORS.text },
  body: { font: 'text', size: 9, lineHeight: 14, color: COLORS.text },
  cell: { font: 'text', size: 8, lineHeight: 11.5, color: COLORS.text },
  mutedCell: { font: 'text', size: 8, lineHeight: 11.5, color: COLORS.textMuted },
  caption: { font: 'text', size: 7.25, lineHeight: 10.5, color: COLORS.textMuted },
} satisfies Record<string, TextStyle>;
