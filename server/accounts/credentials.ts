// No function here reveals whether an address has an account: requestSignUp and
// requestPasswordReset store a code and send one mail in either case.
import type { SessionResponse } from '../../core/api/auth';
import type { Context } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../http/api-error';
import {
  createAlreadyRegisteredMail,
  createNotRegisteredMail,
  createPasswordResetMail,
  createVerificationMail,
} from '../mail/messages';
import { computeKeyedHash } from './keys';
import { mailCode, redeemCode } from './mailed-codes';
import {
  assertUncommonPassword,
  hashPassword,
  lockVerifiedAccount,
  replacePassword,
  verifyPassword,
} from './passwords';
import { createSession } from './sessions';
import type { AccessClaims } from './tokens';

interface Credentials {
  email: string;
  password: string;
}

export async function requestSignUp(context: Context, { email, password }: Credentials) {
  assertUncommonPassword(password, 'password');
  const accountId = await findAccountId(context, email);
  const composeMail = accountId ? createAlreadyRegisteredMail : createVerificationMail;
  await mailCode(context, { email, purpose: 'verify_email' }, composeMail);
}

export async function verifyEmail(
  context: Context,
  { email, password, code }: Credentials & { code: string },
): Promise<SessionResponse> {
  assertUncommonPassword(password, 'password');
  const isCodeValid = await redeemCode(context, { email, purpose: 'verify_email' }, code);
  if (!isCodeValid) throw createCodeRefusal();
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async (client) => {
    const { rows } = await client.query<{ id: string }>(
      `INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
       ON CONFLICT DO NOTHING RETURNING id`,
      [email, passwordHash],
    );
    const accountId = rows[0]?.id;
    if (!accountId) throw createCodeRefusal();
    return createSession(context, client, { accountId, email });
  });
}

export async function signIn(context: Context, { email, password }: Credentials) {
  const account = await verifyPassword(context, email, password);
  return runInTransaction(context.pool, async (client) => {
    await lockVerifiedAccount(client, account);
    return createSession(context, client, { accountId: account.accountId, email });
  });
}

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  const accountId = await findAccountId(context, email);
  const composeMail = accountId ? createPasswordResetMail : createNotRegisteredMail;
  await mailCode(context, { email, purpose: 'reset_password' }, composeMail);
}

export async function resetPassword(
  context: Context,
  { email, password, code }: Credentials & { code: string },
): Promise<SessionResponse> {
  assertUncommonPassword(password, 'password');
  const isCodeValid = await redeemCode(context, { email, purpose: 'reset_password' }, code);
  const accountId = await findAccountId(context, email);
  if (!isCodeValid || !accountId) throw createCodeRefusal();
  const passwordHash = await hashPassword(password);
  await context.rateLimiters.passwordByEmail.delete(computeKeyedHash(context.keys, email));
  return runInTransaction(context.pool, async (client) => {
    await replacePassword(context, client, { accountId, passwordHash });
    return createSession(context, client, { accountId, email });
  });
}

export async function changePassword(
  context: Context,
  { accountId, sessionId }: AccessClaims,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  assertUncommonPassword(newPassword, 'newPassword');
  const { rows } = await context.pool.query<{ email: string }>(
    'SELECT email FROM accounts WHERE id = $1',
    [accountId],
  );
  const email = rows[0]?.email;
  if (!email) throw new ApiError('account_deleted', 'account is deleted');
  const account = await verifyPassword(context, email, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context.pool, async (client) => {
    await lockVerifiedAccount(client, account);
    await replacePassword(context, client, { accountId, passwordHash, keptSessionId: sessionId });
  });
}

async function findAccountId({ pool }: Context, email: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ id: string }>('SELECT id FROM accounts WHERE email = $1', [
    email,
  ]);
  return rows[0]?.id;
}

function createCodeRefusal(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or used', { field: 'code' });
}
