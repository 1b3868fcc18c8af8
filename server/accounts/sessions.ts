import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { SessionResponse } from '../../core/api/auth';
import type { Context } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { isAccountDeleted } from './deletion-ledger';
import { ACCESS_TOKEN_LIFETIME_MS, type RefreshClaims } from './tokens';

export async function createSession(
  context: Context,
  client: PoolClient,
  { accountId, email }: { accountId: string; email: string },
): Promise<SessionResponse> {
  const sessionId = randomUUID();
  const signedInAt = context.clock.now();
  await client.query(
    'INSERT INTO sessions (id, account_id, generation, refreshed_at) VALUES ($1, $2, 0, $3)',
    [sessionId, accountId, new Date(signedInAt)],
  );
  return issueTokens(context, { accountId, sessionId, generation: 0, email, signedInAt });
}

/**
 * Accepts the newest refresh token, and the one before it, whose reply may have been lost. Any
 * older token proves that two parties hold the session, and revokes it. Resolves to null on refusal.
 */
export async function rotateSession(
  context: Context,
  claims: RefreshClaims,
): Promise<SessionResponse | null> {
  await recoverLostSession(context, claims);
  const generation = claims.generation + 1;
  const { rowCount } = await context.pool.query(
    `UPDATE sessions SET generation = $2, refreshed_at = $3
     WHERE id = $1 AND generation <= $2 AND NOT is_revoked`,
    [claims.sessionId, generation, new Date(context.clock.now())],
  );
  if (rowCount === 1) return issueTokens(context, { ...claims, generation });
  await revokeSessions(context.pool, [claims.sessionId]);
  return null;
}

export async function endSession(context: Context, claims: RefreshClaims): Promise<void> {
  await recoverLostSession(context, claims);
  await revokeSessions(context.pool, [claims.sessionId]);
}

export async function revokeSessions(database: Queryable, sessionIds: string[]): Promise<void> {
  await database.query(
    `WITH revoked AS (UPDATE sessions SET is_revoked = true WHERE id = ANY ($1) RETURNING id)
     DELETE FROM push_tokens WHERE session_id IN (SELECT id FROM revoked)`,
    [sessionIds],
  );
}

/** Recreates a session, and its account, that began after the backup that was restored. */
async function recoverLostSession(context: Context, claims: RefreshClaims): Promise<void> {
  const { pool, clock } = context;
  const { accountId, sessionId, generation, email, signedInAt } = claims;
  const { rowCount } = await pool.query('SELECT FROM sessions WHERE id = $1', [sessionId]);
  // A deletion writes the ledger before it removes the session, so this order cannot miss one.
  if (rowCount === 1 || (await isAccountDeleted(context, accountId))) return;

  await runInTransaction(pool, async (client) => {
    await client.query('INSERT INTO accounts (id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      accountId,
      email,
    ]);
    await client.query(
      `INSERT INTO sessions (id, account_id, generation, refreshed_at)
       SELECT $1, id, $3, $4 FROM accounts WHERE id = $2 AND password_changed_at <= $5 FOR SHARE
       ON CONFLICT DO NOTHING`,
      [sessionId, accountId, generation, new Date(clock.now()), new Date(signedInAt)],
    );
  });
}

function issueTokens({ tokens }: Context, claims: RefreshClaims): SessionResponse {
  const { accountId, sessionId, email } = claims;
  return {
    subject: accountId,
    email,
    accessToken: tokens.access.signToken({ accountId, sessionId }),
    expiresInSeconds: ACCESS_TOKEN_LIFETIME_MS / 1000,
    refreshToken: tokens.refresh.signToken(claims),
  };
}
