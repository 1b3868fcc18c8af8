// Versions are taken under the account's row lock, which is held until commit. They therefore
// become visible in order, and a reader that pages by version skips none.
import type { PoolClient } from 'pg';
import { getFactKey, type Fact } from '../../core/facts/fact';
import { isNewerVersion } from '../../core/facts/merge';
import { assertSessionActive } from '../accounts/authenticate';
import type { AccessClaims } from '../accounts/tokens';
import type { Context } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../http/api-error';

/** More than 50 years of a night and every daily log. Tombstones count. */
export const MAX_FACTS_PER_ACCOUNT = 200_000;

/** Merges `facts` into the account. Returns those left out because of MAX_FACTS_PER_ACCOUNT. */
export async function storeFacts(
  context: Context,
  claims: AccessClaims,
  facts: Fact[],
): Promise<Fact[]> {
  const onlyFact = facts.length === 1 ? facts[0] : undefined;
  if (onlyFact && (await insertNewFact(context, claims, onlyFact))) return [];
  await assertSessionActive(context, claims);
  return runInTransaction(context.pool, (client) =>
    mergeFacts(context, client, claims.accountId, facts),
  );
}

/**
 * The morning upload in one round trip instead of seven. Inserts nothing and returns false unless
 * the key is new, the session is active and the quota has room.
 */
async function insertNewFact({ pool, clock }: Context, claims: AccessClaims, fact: Fact) {
  const { rowCount } = await pool.query({
    name: 'insert-new-fact',
    text: `
      WITH account AS (
        UPDATE accounts
        SET last_version = last_version + 1, fact_count = fact_count + 1,
          facts_changed_at = $5, derive_at = '-infinity'
        WHERE id = $1
          AND fact_count < ${MAX_FACTS_PER_ACCOUNT}
          AND EXISTS (SELECT FROM sessions WHERE id = $2 AND NOT is_revoked)
          AND NOT EXISTS (SELECT FROM facts WHERE account_id = $1 AND key = $3)
        RETURNING last_version
      )
      INSERT INTO facts (account_id, key, version, fact)
      SELECT $1, $3, last_version, $4 FROM account
      ON CONFLICT DO NOTHING`,
    values: [claims.accountId, claims.sessionId, getFactKey(fact), fact, new Date(clock.now())],
  });
  return rowCount === 1;
}

async function mergeFacts(
  { clock }: Context,
  client: PoolClient,
  accountId: string,
  facts: Fact[],
): Promise<Fact[]> {
  const accounts = await client.query<{ last_version: string; fact_count: number }>(
    'SELECT last_version, fact_count FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
    [accountId],
  );
  const [account] = accounts.rows;
  if (!account) throw new ApiError('account_deleted', 'account is deleted');
  const stored = await client.query<{ key: string; fact: Fact }>(
    'SELECT key, fact FROM facts WHERE account_id = $1 AND key = ANY ($2)',
    [accountId, facts.map(getFactKey)],
  );

  const storedByKey = new Map(stored.rows.map((row) => [row.key, row.fact]));
  const changedByKey = new Map<string, Fact>();
  const factsOverQuota: Fact[] = [];
  let factCount = account.fact_count;
  for (const fact of facts) {
    const key = getFactKey(fact);
    const current = changedByKey.get(key) ?? storedByKey.get(key);
    if (!current && factCount >= MAX_FACTS_PER_ACCOUNT) {
      factsOverQuota.push(fact);
    } else if (isNewerVersion(fact, current)) {
      changedByKey.set(key, fact);
      if (!current) factCount++;
    }
  }
  if (changedByKey.size === 0) return factsOverQuota;

  await client.query(
    `INSERT INTO facts (account_id, key, version, fact)
     SELECT $1, key, $2 + ordinal, fact
     FROM unnest($3::text[], $4::json[]) WITH ORDINALITY AS incoming (key, fact, ordinal)
     ON CONFLICT (account_id, key) DO UPDATE SET version = excluded.version, fact = excluded.fact`,
    [accountId, account.last_version, [...changedByKey.keys()], [...changedByKey.values()]],
  );
  await client.query(
    `UPDATE accounts
     SET last_version = last_version + $2, fact_count = $3,
       facts_changed_at = $4, derive_at = '-infinity'
     WHERE id = $1`,
    [accountId, changedByKey.size, factCount, new Date(clock.now())],
  );
  return factsOverQuota;
}
