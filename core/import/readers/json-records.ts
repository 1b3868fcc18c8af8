import type { z } from 'zod';
import type { Collector } from '../collector';
import { ImportError } from '../import-error';
import { MAX_RECORD_COUNT } from '../limits';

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
