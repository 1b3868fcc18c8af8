import { normalizeName } from './text';

// Excel translates TRUE and FALSE into the language of the computer that saves the file.
const TRUE_WORDS = [
  'true',
  'yes',
  'y',
  'x',
  '1',
  '✓',
  '✔',
  'wahr',
  'vrai',
  'verdadero',
  'verdadeiro',
  'vero',
  'waar',
  'ja',
  'oui',
  'sí',
];
const FALSE_WORDS = [
  'false',
  'no',
  'n',
  '0',
  'falsch',
  'faux',
  'falso',
  'onwaar',
  'nein',
  'non',
  'nee',
];
const BLANK_WORDS = ['', '–', '—', 'n/a', '#n/a', 'na', 'nan', 'null'];

/** Returns null for text that is neither. */
export function parseBoolean(text: string): boolean | null {
  const word = text.toLowerCase();
  if (TRUE_WORDS.includes(word)) return true;
  return FALSE_WORDS.includes(word) ? false : null;
}

/** Reads "2", "2.0" and "2,00". Returns null for anything but a non-negative integer. */
export function parseLevel(text: string): number | null {
  return /^\d+(?:[.,]0+)?$/.test(text) ? parseInt(text, 10) : null;
}

/** Whether a cell is empty or holds a placeholder such as "-" or "n/a". */
export function isBlankCell(text: string): boolean {
  return text === '' || BLANK_WORDS.includes(normalizeName(text));
}
