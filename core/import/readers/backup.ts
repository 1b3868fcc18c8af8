import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../backup/backup-file';
import { factSchema } from '../../facts/fact-schema';
import type { Collector } from '../collector';
import { ImportError } from '../import-error';
import { parseRecords } from '../json';
import { formatNames } from '../text';
import type { JsonReader } from './reader';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1).nullable().catch(null),
});
const bodySchema = z.object({ facts: z.array(z.unknown()) });
const recordSchema = z.object({ kind: z.string(), id: z.string(), value: z.unknown() });

function readRecord(record: z.infer<typeof recordSchema>, collector: Collector): void {
  const fact = factSchema.safeParse({ ...record, stamp: 0 }).data;
  // An export never holds a deletion or an import, and restoring one would change her entries.
  if (!fact || fact.value === null || fact.kind === 'importBatch') {
    collector.skipItem('unreadable_value', formatNames(record.kind, record.id));
    return;
  }
  const { stamp, ...edit } = fact;
  collector.addEdit(edit);
}

export const backupReader: JsonReader = {
  source: 'backup',
  canRead: (json) => headerSchema.safeParse(json).success,
  read(json, collector) {
    const { version } = headerSchema.parse(json);
    if (version === null) throw new ImportError('invalid_json');
    if (version > BACKUP_VERSION) throw new ImportError('newer_backup');
    const body = bodySchema.safeParse(json).data;
    if (!body) throw new ImportError('invalid_json');
    const records = parseRecords(body.facts, recordSchema, 'Entry', collector);
    for (const record of records) readRecord(record, collector);
  },
};
