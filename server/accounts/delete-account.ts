import type { Context } from '../context';
import { runInTransaction } from '../database/pool';
import { listUnerasedAccountIds, recordDeletion } from './deletion-ledger';
import { computeKeyedHash } from './keys';

export async function deleteAccount(context: Context, accountId: string): Promise<void> {
  // The ledger is first: after a crash between the two, applyDeletionLedger completes the deletion.
  await recordDeletion(context, accountId);
  await eraseAccountRows(context, accountId);
}

/** Erases the deleted accounts that a restore or an interrupted deletion left in the database. */
export async function applyDeletionLedger(context: Context): Promise<void> {
  for (const accountId of await listUnerasedAccountIds(context)) {
    await eraseAccountRows(context, accountId);
  }
}

function eraseAccountRows({ pool, keys, rateLimiters }: Context, accountId: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // Cascades to every table that references the account.
    const { rows } = await client.query<{ email: string }>(
      'DELETE FROM accounts WHERE id = $1 RETURNING email',
      [accountId],
    );
    const [account] = rows;
    if (!account) return;

    const emailHash = computeKeyedHash(keys, account.email);
    await client.query('DELETE FROM mailed_codes WHERE email_hash = $1', [emailHash]);
    await client.query('DELETE FROM rate_limits WHERE key IN ($1, $2)', [
      rateLimiters.mailByEmail.getKey(emailHash),
      rateLimiters.passwordByEmail.getKey(emailHash),
    ]);
  });
}
