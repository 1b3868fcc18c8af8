import type { PushRegistration } from '../../core/api/push';
import type { Reminder } from '../../core/reminders/reminder';

export const PUSH_TIMEOUT_MS = 10_000;

/** How long the push service holds a message for a phone that is offline. */
export const PUSH_LIFETIME_SECONDS = 12 * 3600;

/** The phone shows one notification per `id`, so a retry after a timeout is not seen twice. */
export interface PushMessage extends Omit<Reminder, 'sendAt'> {
  /** The device token. */
  to: string;
}

export type PushResult =
  | { status: 'sent' }
  | { status: 'dead_token' }
  /** `reason` is logged, so it must not contain the token or the message. */
  | { status: 'failed'; reason: string; retryAfterMs?: number };

export interface PushSender {
  /** A rejection is treated as the status 'failed'. */
  send(message: PushMessage): Promise<PushResult>;
}

export type PushSenders = Partial<Record<PushRegistration['service'], PushSender>>;
