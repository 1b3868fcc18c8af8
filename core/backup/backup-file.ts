import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { FactKind } from '../facts/fact';
import { FACT_KINDS } from '../facts/fact-kinds';
import { listFacts, type FactTable } from '../facts/fact-table';
import { toIsoDate, type Day } from '../time/day';

export const BACKUP_FORMAT = 'morrow-backup';

/** Increment when an existing kind changes shape, and convert older files in the backup reader. */
export const BACKUP_VERSION = 1;

/** Stamps, tombstones and the list of imports describe one account's sync state, not her data. */
export function createBackupFile(table: FactTable, today: Day) {
  const exportedOn = toIsoDate(today);
  const facts = (Object.keys(FACT_KINDS) as FactKind[])
    .filter((kind) => kind !== 'importBatch')
    .flatMap((kind) => listFacts(table, kind).map(({ id, value }) => ({ kind, id, value })));
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedOn, facts };
  return {
    name: `morrow-${exportedOn}.json`,
    mimeType: 'application/json',
    bytes: utf8fromString(JSON.stringify(backup, null, 2)),
  };
}
