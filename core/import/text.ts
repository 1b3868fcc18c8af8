import { capitalizeText } from '../format/text';

const MAX_LABEL_LENGTH = 80;

/** Makes "Egg white.", "egg_white" and "EggWhite" equal, and ignores accents. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\s_:?!-]|\.$/g, '');
}

/** Turns another app's identifiers into words: ("sex_life", "HighDrive") is "Sex life: high drive". */
export function formatNames(...names: string[]): string {
  const text = names
    .filter((name) => name !== '')
    .map(abbreviateText)
    .join(': ');
  const words = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_|\.(?=[a-z])/gi, ' ');
  return capitalizeText(words.toLowerCase());
}

export function abbreviateText(text: string): string {
  return text.length > MAX_LABEL_LENGTH ? `${text.slice(0, MAX_LABEL_LENGTH - 1)}…` : text;
}

/** Splits at spaces where it can, and never inside a surrogate pair. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let part = text.slice(start, start + maxLength);
    if (start + maxLength < text.length) {
      const spaceIndex = part.lastIndexOf(' ');
      part = spaceIndex > 0 ? part.slice(0, spaceIndex + 1) : part.replace(/[\uD800-\uDBFF]$/, '');
    }
    parts.push(part.trim());
    start += part.length;
  }
  return parts.filter((part) => part !== '');
}
