import { z } from 'zod';
import type { Collector } from './collector';
import { ImportError } from './import-error';
import { MAX_JSON_DEPTH, MAX_RECORD_COUNT, MAX_VALUE_COUNT } from './limits';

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

/** Returns the records that match `schema`, and reports each other one under `label`. */
export function parseRecords<Output>(
  records: unknown[],
  schema: z.ZodType<Output>,
  label: string,
  collector: Collector,
): Output[] {
  if (records.length > MAX_RECORD_COUNT) throw new ImportError('too_many_entries');
  const parsedRecords: Output[] = [];
  for (const record of records) {
    const result = schema.safeParse(record);
    if (result.success) parsedRecords.push(result.data);
    else collector.skipItem('unreadable_value', label);
  }
  return parsedRecords;
}
