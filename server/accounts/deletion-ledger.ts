// The ledger records which accounts were deleted. It has its own database, so that restoring the
// main database from a backup cannot bring a deleted account back.
import type { Context } from '../context';
import { ApiError } from '../http/api-error';

const LEDGER_PAGE_SIZE = 10_000;

export async function recordDeletion({ ledgerPool, clock }: Context, accountId: string) {
  await ledgerPool.query(
    'INSERT INTO deletion_ledger VALUES (sha256(uuid_send($1)), $2) ON CONFLICT DO NOTHING',
    [accountId, new Date(clock.now())],
  );
}

export async function isAccountDeleted({ ledgerPool }: Context, accountId: string) {
  const { rowCount } = await ledgerPool.query(
    'SELECT FROM deletion_ledger WHERE account_hash = sha256(uuid_send($1))',
    [accountId],
  );
  return rowCount === 1;
}

export async function assertAccountNotDeleted(context: Context, accountId: string): Promise<void> {
  if (await isAccountDeleted(context, accountId)) {
    throw new ApiError('account_deleted', 'account is deleted');
  }
}

/** Returns the accounts that are in the ledger and still in the main database. */
export async function listUnerasedAccountIds({ pool, ledgerPool }: Context): Promise<string[]> {
  const accountIds: string[] = [];
  let lastHash: Buffer | undefined = Buffer.alloc(0);
  while (lastHash) {
    const page = await ledgerPool.query<{ account_hash: Buffer }>(
      'SELECT account_hash FROM deletion_ledger WHERE account_hash > $1 ORDER BY 1 LIMIT $2',
      [lastHash, LEDGER_PAGE_SIZE],
    );
    const hashes: Buffer[] = page.rows.map((row) => row.account_hash);
    const accounts = await pool.query<{ id: string }>(
      'SELECT id FROM accounts WHERE sha256(uuid_send(id)) = ANY ($1)',
      [hashes],
    );
    accountIds.push(...accounts.rows.map((account) => account.id));
    lastHash = hashes.at(-1);
  }
  return accountIds;
}
