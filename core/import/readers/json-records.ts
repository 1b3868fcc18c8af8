import type { z } from 'zod';
import type { Collector } from '../collector';

/** Returns the records that match `schema`, and reports each other one under `label`. */
export function parseRecords<Output>(
  records: unknown[],
  schema: z.ZodType<Output>,
  label: string,
  collector: Collector,
): Output[] {
  const parsedRecords: Output[] = [];
  for (const record of records) {
    const result = schema.safeParse(record);
    if (result.success) parsedRecords.push(result.data);
    else collector.skipItem('unreadable_value', label);
  }
  return parsedRecords;
}
