import type { Context } from '../context';
import { deriveAccount } from './derive-account';

export const DERIVATION_BATCH_SIZE = 20;

/** A FROM clause. $1 is the current time. */
export const DUE_ACCOUNTS = 'accounts WHERE derive_at <= $1';

/** A claimed account becomes due again after this long if its derivation fails or its server dies. */
const LEASE_MS = 5 * 60_000;

/** Claims and derives one batch of due accounts. */
export async function deriveDueAccounts(context: Context): Promise<void> {
  const now = context.clock.now();
  const { rows: accounts } = await context.pool.query<{ id: string }>(
    `UPDATE accounts SET derive_at = $2
     WHERE id = ANY (ARRAY(
       SELECT id FROM ${DUE_ACCOUNTS}
       ORDER BY derive_at LIMIT ${DERIVATION_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
     ))
     RETURNING id`,
    [new Date(now), new Date(now + LEASE_MS)],
  );
  for (const account of accounts) {
    await deriveAccount(context, account.id).catch((error: unknown) => {
      context.log.error({ err: error }, 'derivation failed');
    });
  }
}
