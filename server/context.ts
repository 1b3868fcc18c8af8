import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Instant } from '../core/time/zone';
import type { Keys } from './accounts/keys';
import type { Tokens } from './accounts/tokens';
import type { RateLimiters } from './http/rate-limits';
import type { Mailer } from './mail/mailer';
import type { PushSenders } from './push/push-sender';

/** The dependencies of every route and job. */
export interface Context {
  pool: Pool;
  /** The database of the deletion ledger. */
  ledgerPool: Pool;
  clock: { now(): Instant };
  keys: Keys;
  tokens: Tokens;
  mailer: Mailer;
  pushSenders: PushSenders;
  rateLimiters: RateLimiters;
  log: FastifyBaseLogger;
}
