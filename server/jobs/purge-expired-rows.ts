import { makeWorkerUtils } from 'graphile-worker';
import { MS_PER_DAY } from '../../core/time/day';
import { applyDeletionLedger } from '../accounts/delete-account';
import { REFRESH_TOKEN_LIFETIME_MS } from '../accounts/tokens';
import type { Context } from '../context';

/** Longer than a forecast can move a period reminder that has already been sent. */
const REMINDER_RETENTION_MS = 90 * MS_PER_DAY;

export async function purgeExpiredRows(context: Context): Promise<void> {
  const { pool, ledgerPool, clock } = context;
  const now = clock.now();
  // No refresh token issued before this time is still valid.
  const tokenCutoff = new Date(now - REFRESH_TOKEN_LIFETIME_MS - MS_PER_DAY);

  await pool.query('DELETE FROM mailed_codes WHERE expires_at < $1', [new Date(now)]);
  await pool.query('DELETE FROM sessions WHERE refreshed_at < $1', [tokenCutoff]);
  await pool.query('DELETE FROM reminders WHERE send_at < $1', [
    new Date(now - REMINDER_RETENTION_MS),
  ]);
  // rate-limiter-flexible reads the system clock.
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);

  await applyDeletionLedger(context);
  await ledgerPool.query('DELETE FROM deletion_ledger WHERE deleted_on < $1', [tokenCutoff]);

  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  await workerUtils.release();
}
