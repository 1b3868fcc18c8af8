import { splitWords } from './embedded-font';

type MeasureText = (text: string) => number;

function wrapParagraph(paragraph: string, maxWidth: number, measureText: MeasureText): string[] {
  const segments = splitWords(paragraph).flatMap((word) =>
    measureText(word.trimEnd()) > maxWidth ? Array.from(word) : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureText(segment.trimEnd()) > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment);
  }
  return [...lines, line].map((text) => text.trim());
}

/** Unlike pdf-lib's wrapping, this splits a word wider than `maxWidth`. Blank lines are dropped. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  return text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText))
    .filter((line) => line !== '');
}
