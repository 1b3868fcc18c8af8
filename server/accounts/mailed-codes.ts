import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../core/api/limits';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { isAddressRefusal, type Mail } from '../mail/mailer';
import { computeKeyedHash } from './keys';

const MAX_ATTEMPTS = 5;

interface CodeScope {
  email: string;
  purpose: 'verify_email' | 'reset_password';
}

function hashCode({ keys }: Context, { email, purpose }: CodeScope, code: string): string {
  return computeKeyedHash(keys, `${purpose} ${email} ${code}`);
}

/** Mails a new code, which replaces any earlier one for the address. */
export async function mailCode(
  context: Context,
  scope: CodeScope,
  composeMail: (code: string) => Mail,
): Promise<void> {
  const { mailByEmail } = context.rateLimiters;
  const emailHash = computeKeyedHash(context.keys, scope.email);
  await enforceRateLimit(mailByEmail, emailHash);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await context.mailer.sendMail(scope.email, composeMail(code));
  } catch (error) {
    // Retries during an SMTP outage must not use up the day's limit. No code is stored to guess.
    await mailByEmail.reward(emailHash);
    if (!isAddressRefusal(error)) throw error;
    // An SMTP server that does not relay for this sender refuses every address in the same way.
    context.log.warn({ err: error }, 'mail address refused');
    throw new ApiError('invalid_request', 'email: cannot receive mail', { field: 'email' });
  }
  const expiresAt = new Date(context.clock.now() + CODE_LIFETIME_MINUTES * 60_000);
  await context.pool.query(
    `INSERT INTO mailed_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, hashCode(context, scope, code), expiresAt],
  );
}

/** Resolves to whether the code was right. A right code uses up all remaining attempts. */
export async function redeemCode(context: Context, scope: CodeScope, code: string) {
  // One statement, so that concurrent requests cannot exceed MAX_ATTEMPTS or redeem twice.
  const { rows } = await context.pool.query<{ is_match: boolean }>(
    `UPDATE mailed_codes
     SET attempt_count = CASE WHEN code_hash = $2 THEN $4 ELSE attempt_count + 1 END
     WHERE email_hash = $1 AND expires_at > $3 AND attempt_count < $4
     RETURNING code_hash = $2 AS is_match`,
    [
      computeKeyedHash(context.keys, scope.email),
      hashCode(context, scope, code),
      new Date(context.clock.now()),
      MAX_ATTEMPTS,
    ],
  );
  return rows[0]?.is_match ?? false;
}
