// A cursor is "epoch.version". The epoch identifies one history of the database and changes at a
// restore with no operator action: pg_restore recreates the table under a new OID, and
// point-in-time recovery or a standby's promotion starts a new timeline.
import type { Pool } from 'pg';
import { ApiError } from '../http/api-error';

interface Cursor {
  epoch: string;
  version: number;
}

/** Returns the cursor that follows the account's latest write. */
export async function getLatestCursor(pool: Pool, accountId: string): Promise<Cursor> {
  const { rows } = await pool.query<{ epoch: string; last_version: string }>({
    name: 'select-latest-cursor',
    // The name of a WAL file starts with the 8 digits of its timeline.
    text: `SELECT last_version, left(md5(concat_ws('-',
             system_identifier, left(pg_walfile_name(pg_current_wal_lsn()), 8), accounts.tableoid
           )), 12) AS epoch
           FROM accounts, pg_control_system() WHERE accounts.id = $1`,
    values: [accountId],
  });
  const [row] = rows;
  if (!row) throw new ApiError('account_deleted', 'account is deleted');
  return { epoch: row.epoch, version: Number(row.last_version) };
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = text.match(/^([\da-f]+)\.(\d{1,15})$/) ?? [];
  if (epoch && version) return { epoch, version: Number(version) };
  throw new ApiError('invalid_request', 'since: must be the cursor of an earlier response', {
    field: 'since',
  });
}
