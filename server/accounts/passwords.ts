import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { Mutex } from 'async-mutex';
import type { PoolClient } from 'pg';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { computeKeyedHash } from './keys';
import { revokeSessions } from './sessions';

/** Argon2id, the library's default algorithm, with 19 MiB and 2 passes. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** One hash at a time, so that a burst of sign-ins takes 19 MiB and one thread, not four of each. */
const hashMutex = new Mutex();

interface VerifiedAccount {
  accountId: string;
  passwordHash: string;
}

export function assertUncommonPassword(password: string, field: string): void {
  const isOneRepeatedCharacter = new Set(password).size === 1;
  if (isOneRepeatedCharacter || dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw new ApiError('common_password', `${field} is a commonly used password`, { field });
  }
}

// Keyboards differ in whether they send an accented letter as one code point or two.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hashMutex.runExclusive(() => hash(normalizePassword(password), ARGON2_OPTIONS));
}

function matchesHash(password: string, passwordHash: string): Promise<boolean> {
  return hashMutex.runExclusive(() => verify(passwordHash, normalizePassword(password)));
}

function createRefusal(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is wrong');
}

/** An unknown email gets the same error as a wrong password, after the same work. */
export async function verifyPassword(
  { pool, keys, rateLimiters }: Context,
  email: string,
  password: string,
): Promise<VerifiedAccount> {
  const emailHash = computeKeyedHash(keys, email);
  await enforceRateLimit(rateLimiters.passwordByEmail, emailHash);
  const { rows } = await pool.query<VerifiedAccount>(
    `SELECT id AS "accountId", password_hash AS "passwordHash"
     FROM accounts WHERE email = $1 AND password_hash IS NOT NULL`,
    [email],
  );
  const [account] = rows;
  if (!account) {
    await hashPassword(password);
    throw createRefusal();
  }
  if (!(await matchesHash(password, account.passwordHash))) throw createRefusal();
  await rateLimiters.passwordByEmail.delete(emailHash);
  return account;
}

/** Locks the account's row, or throws if its password has changed since `verifyPassword`. */
export async function lockVerifiedAccount(client: PoolClient, account: VerifiedAccount) {
  const { rowCount } = await client.query(
    'SELECT FROM accounts WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [account.accountId, account.passwordHash],
  );
  if (rowCount === 0) throw createRefusal();
}

/** Also revokes every session of the account other than `keptSessionId`. */
export async function replacePassword(
  { clock }: Context,
  client: PoolClient,
  change: { accountId: string; passwordHash: string; keptSessionId?: string },
): Promise<void> {
  await client.query(
    'UPDATE accounts SET password_hash = $2, password_changed_at = $3 WHERE id = $1',
    [change.accountId, change.passwordHash, new Date(clock.now())],
  );
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM sessions WHERE account_id = $1 AND id IS DISTINCT FROM $2 AND NOT is_revoked',
    [change.accountId, change.keptSessionId],
  );
  const sessionIds = rows.map((session) => session.id);
  await revokeSessions(client, sessionIds);
}
