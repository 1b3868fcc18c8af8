import { ImportError } from './import-error';
import { MAX_JSON_DEPTH, MAX_VALUE_COUNT } from './limits';

/** A bracket alone is not enough, because a spreadsheet's title may start with one. */
export function isJsonText(text: string): boolean {
  return /^\s*(?:\{\s*["}]|\[\s*(?:[[{"\]]|\w+\s*,))/.test(text);
}

/** JSON.parse has no limits of its own, and would first allocate every level and value. */
function assertJsonLimits(text: string): void {
  let depth = 0;
  let valueCount = 1;
  const structure = text.replace(/\\./gs, '').replace(/"[^"]*"|[^"[\]{},]+/g, '');
  for (const character of structure) {
    if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
    else valueCount++;
    if (depth > MAX_JSON_DEPTH) throw new ImportError('too_deep');
    if (valueCount > MAX_VALUE_COUNT) throw new ImportError('too_many_entries');
  }
}

export function parseJson(text: string): unknown {
  assertJsonLimits(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('invalid_json');
  }
}
