import type { PushRegistration } from '../../core/api/push';
import type { Context } from '../context';
import { deriveAccount } from '../derivation/derive-account';
import type { PushMessage, PushResult } from '../push/push-sender';
import { MAX_REMINDER_DELAY_MS } from './schedule-reminders';

interface Recipient extends PushRegistration {
  sessionId: string;
}

interface ClaimedReminder {
  key: string;
  content: Omit<PushMessage, 'id' | 'to'>;
  recipients: Recipient[];
}

/** Makes one attempt to send a reminder to each installation that has not received it. */
export async function sendReminder(context: Context, reminderId: string, attemptCount: number) {
  const { rows: staleAccounts } = await context.pool.query<{ id: string }>({
    name: 'select-stale-account',
    text: `SELECT accounts.id FROM reminders JOIN accounts ON accounts.id = account_id
           WHERE reminders.id = $1 AND derived_version <> last_version`,
    values: [reminderId],
  });
  // A period or a pregnancy that was logged seconds ago must cancel the reminder.
  if (staleAccounts[0]) await deriveAccount(context, staleAccounts[0].id);

  const reminder = await claimAttempt(context, reminderId, attemptCount);
  if (!reminder) return;
  const deliveries = await Promise.all(
    reminder.recipients.map(async (recipient) => ({
      sessionId: recipient.sessionId,
      ...(await deliverPush(context, recipient, reminder)),
    })),
  );
  await recordAttempt(context, reminderId, deliveries);
}

/**
 * Succeeds for one caller per `attemptCount`, however many jobs or servers try. It schedules the
 * next attempt first, with exponential backoff, so that a crash during the send is retried.
 */
async function claimAttempt({ pool, clock }: Context, reminderId: string, attemptCount: number) {
  const now = clock.now();
  const { rows } = await pool.query<ClaimedReminder>({
    name: 'claim-reminder-attempt',
    text: `
      UPDATE reminders
      SET attempt_count = attempt_count + 1,
        next_attempt_at = $3::timestamptz + interval '1 minute' * 2 ^ attempt_count
      WHERE id = $1 AND attempt_count = $2 AND next_attempt_at IS NOT NULL AND send_at <= $3
      RETURNING key, content, ARRAY(
        SELECT json_build_object('sessionId', session_id, 'service', service, 'token', token)
        FROM sessions JOIN push_tokens ON session_id = sessions.id
        WHERE sessions.account_id = reminders.account_id
          AND session_id <> ALL (delivered_session_ids)
          AND send_at >= $4
      ) AS recipients`,
    values: [reminderId, attemptCount, new Date(now), new Date(now - MAX_REMINDER_DELAY_MS)],
  });
  return rows[0];
}

async function deliverPush(
  { pool, pushSenders, log }: Context,
  { service, token }: Recipient,
  { key, content }: ClaimedReminder,
): Promise<PushResult> {
  let result: PushResult;
  try {
    const message = { to: token, id: key, ...content };
    result = (await pushSenders[service]?.send(message)) ?? {
      status: 'failed',
      reason: 'disabled',
    };
  } catch (error) {
    log.warn({ err: error, service }, 'push failed');
    return { status: 'failed', reason: 'no response' };
  }
  if (result.status === 'failed') log.warn({ service, reason: result.reason }, 'push failed');
  if (result.status === 'dead_token') {
    await pool.query('DELETE FROM push_tokens WHERE token = $1', [token]);
  }
  return result;
}

async function recordAttempt(
  { pool, clock }: Context,
  reminderId: string,
  deliveries: (PushResult & { sessionId: string })[],
): Promise<void> {
  const failures = deliveries.filter((delivery) => delivery.status === 'failed');
  const retryAfterMs = Math.max(0, ...failures.map((failure) => failure.retryAfterMs ?? 0));
  await pool.query({
    name: 'record-reminder-attempt',
    text: `UPDATE reminders
           SET delivered_session_ids = delivered_session_ids || $2::uuid[],
             next_attempt_at = CASE WHEN $3 AND next_attempt_at IS NOT NULL
               THEN greatest(next_attempt_at, $4) END
           WHERE id = $1`,
    values: [
      reminderId,
      deliveries.filter(({ status }) => status === 'sent').map(({ sessionId }) => sessionId),
      failures.length > 0,
      new Date(clock.now() + retryAfterMs),
    ],
  });
}
