import type { PushRegistration } from '../../core/api/push';
import type { Context } from '../context';
import type { PushMessage, PushResult } from '../push/push-sender';
import { MAX_REMINDER_DELAY_MS } from './schedule-reminders';

export const REMINDER_BATCH_SIZE = 50;

/**
 * A FROM clause. $1 is the current time. A reminder waits until its account's latest upload has
 * been derived, because a period or a pregnancy that was logged seconds ago must cancel it.
 */
export const DUE_REMINDERS = `reminders WHERE next_attempt_at <= $1
  AND (SELECT derived_version = last_version FROM accounts WHERE accounts.id = account_id)`;

interface Recipient extends PushRegistration {
  sessionId: string;
}

interface ClaimedReminder {
  id: string;
  key: string;
  content: Omit<PushMessage, 'id' | 'to'>;
  /** The installations that have not received it. Empty once it is too late to send. */
  recipients: Recipient[];
}

interface Attempt {
  reminderId: string;
  deliveredSessionIds: string[];
  /** The earliest retry that the push services allow, or null if none is needed. */
  retryAt: Date | null;
}

/** Claims one batch of due reminders and makes one attempt at each. */
export async function sendDueReminders(context: Context): Promise<void> {
  const reminders = await claimDueReminders(context);
  if (reminders.length === 0) return;
  const attempts = await Promise.all(reminders.map((reminder) => sendReminder(context, reminder)));
  await recordAttempts(context, attempts);
}

/**
 * Schedules each reminder's next attempt before this one, with exponential backoff, so that no
 * other server takes it and a crash during the send is retried.
 */
async function claimDueReminders({ pool, clock }: Context): Promise<ClaimedReminder[]> {
  const now = clock.now();
  const { rows } = await pool.query<ClaimedReminder>(
    `UPDATE reminders
     SET attempt_count = attempt_count + 1,
       next_attempt_at = $1::timestamptz + interval '1 minute' * 2 ^ attempt_count
     WHERE id = ANY (ARRAY(
       SELECT id FROM ${DUE_REMINDERS}
       ORDER BY next_attempt_at LIMIT ${REMINDER_BATCH_SIZE} FOR UPDATE SKIP LOCKED
     ))
     RETURNING id, key, content, ARRAY(
       SELECT json_build_object('sessionId', session_id, 'service', service, 'token', token)
       FROM sessions JOIN push_tokens ON session_id = sessions.id
       WHERE sessions.account_id = reminders.account_id
         AND session_id <> ALL (delivered_session_ids)
         AND send_at >= $2
     ) AS recipients`,
    [new Date(now), new Date(now - MAX_REMINDER_DELAY_MS)],
  );
  return rows;
}

async function sendReminder(context: Context, reminder: ClaimedReminder): Promise<Attempt> {
  const deliveries = await Promise.all(
    reminder.recipients.map(async (recipient) => ({
      sessionId: recipient.sessionId,
      ...(await deliverPush(context, recipient, reminder)),
    })),
  );
  const retryTimes = deliveries
    .filter((delivery) => delivery.status === 'failed')
    .map(({ retryAfterMs = 0 }) => context.clock.now() + retryAfterMs);
  return {
    reminderId: reminder.id,
    deliveredSessionIds: deliveries
      .filter(({ status }) => status === 'sent')
      .map(({ sessionId }) => sessionId),
    retryAt: retryTimes.length > 0 ? new Date(Math.max(...retryTimes)) : null,
  };
}

async function deliverPush(
  { pool, pushSenders, log }: Context,
  { service, token }: Recipient,
  { key, content }: ClaimedReminder,
): Promise<PushResult> {
  const sender = pushSenders[service];
  try {
    const result: PushResult = sender
      ? await sender.send({ to: token, id: key, ...content })
      : { status: 'failed', reason: 'service is not configured' };
    if (result.status === 'failed') log.warn({ service, reason: result.reason }, 'push failed');
    if (result.status === 'dead_token') {
      await pool.query('DELETE FROM push_tokens WHERE token = $1', [token]);
    }
    return result;
  } catch (error) {
    log.warn({ err: error, service }, 'push failed');
    return { status: 'failed', reason: 'no response' };
  }
}

async function recordAttempts({ pool }: Context, attempts: Attempt[]): Promise<void> {
  // A null next_attempt_at stays null: a derivation cancelled the reminder during the attempt.
  await pool.query(
    `UPDATE reminders
     SET delivered_session_ids = delivered_session_ids || "deliveredSessionIds",
       next_attempt_at = CASE WHEN "retryAt" IS NOT NULL AND next_attempt_at IS NOT NULL
         THEN greatest(next_attempt_at, "retryAt") END
     FROM json_to_recordset($1)
       AS attempts ("reminderId" bigint, "deliveredSessionIds" uuid[], "retryAt" timestamptz)
     WHERE id = "reminderId"`,
    [JSON.stringify(attempts)],
  );
}
