import { ImportError } from './import-error';
import { MAX_JSON_DEPTH } from './limits';

/** A bracket alone is not enough, because a spreadsheet's title may start with one. */
export function isJsonText(text: string): boolean {
  return /^\s*(?:\{\s*["}]|\[\s*[[{"\]])/.test(text);
}

/** JSON.parse has no depth limit of its own, and would first allocate every level. */
function assertJsonDepth(text: string): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
    if (depth > MAX_JSON_DEPTH) throw new ImportError('too_deep');
  }
}

export function parseJson(text: string): unknown {
  assertJsonDepth(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('invalid_json');
  }
}
