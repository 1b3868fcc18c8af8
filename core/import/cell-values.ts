// Excel translates TRUE and FALSE into the language of the computer that saves the file.
const TRUE_WORD = /^(?:true|yes|y|x|1|✓|✔\uFE0F?|✅|wahr|vrai|verdadei?ro|vero|waar|ja|oui|s[ií])$/;
const FALSE_WORD = /^(?:false|no|n|0|falsch|faux|falso|onwaar|nein|non|nee)$/;
const PLACEHOLDER = /^(?:[-–—_.]*|#?n\/?a|nan|null)$/i;

/** Returns null for text that is neither. */
export function parseBoolean(text: string): boolean | null {
  const word = text.trim().toLowerCase();
  if (TRUE_WORD.test(word)) return true;
  return FALSE_WORD.test(word) ? false : null;
}

/** Reads "2", "2.0" and "2,00". Returns null for anything but a non-negative integer. */
export function parseLevel(text: string): number | null {
  return /^\d+(?:[.,]0+)?$/.test(text) ? parseInt(text, 10) : null;
}

/** Whether a cell is empty or holds a placeholder such as "-" or "n/a". */
export function isBlankCell(text: string): boolean {
  return PLACEHOLDER.test(text.trim());
}
