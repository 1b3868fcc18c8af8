// The accounts and reminders tables say what is due; the queue spreads that work over the servers.
// Enqueueing a row postpones it by a lease, so a job that dies with its server is enqueued again.
// A job names its row only in its key, which remove_job clears even while the job is running.
import type { PoolClient } from 'pg';
import type { Context } from '../context';

const LEASE_MS = 5 * 60_000;

/** Bounds the time for which an upload can wait on the lock of its account's row. */
const BATCH_SIZE = 500;

// The fields of job_spec: identifier, payload, queue_name, run_at, max_attempts, job_key, priority
// (lower runs first) and flags.
const ENQUEUE_REMINDERS = `
  WITH due AS (
    UPDATE reminders SET next_attempt_at = $2
    WHERE id = ANY (ARRAY(
      SELECT id FROM reminders WHERE next_attempt_at <= $1
      ORDER BY next_attempt_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))
    RETURNING ('send_reminder', json_build_object('attemptCount', attempt_count),
      NULL, NULL, 1, id, 0, NULL)::graphile_worker.job_spec AS spec
  )
  SELECT FROM (SELECT array_agg(spec) AS specs FROM due HAVING count(*) > 0) AS batch,
    graphile_worker.add_jobs(specs, job_key_preserve_run_at => true)`;

const ENQUEUE_DERIVATIONS = `
  WITH due AS (
    UPDATE accounts SET derive_at = $2
    WHERE id = ANY (ARRAY(
      SELECT id FROM accounts WHERE derive_at <= $1
      ORDER BY derive_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING ('derive_account', NULL, NULL, NULL, 1, id, 1, NULL)::graphile_worker.job_spec AS spec
  )
  SELECT FROM (SELECT array_agg(spec) AS specs FROM due HAVING count(*) > 0) AS batch,
    graphile_worker.add_jobs(specs, job_key_preserve_run_at => true)`;

/** Returns the number of jobs enqueued. */
export async function enqueueDueJobs({ pool, clock }: Context): Promise<number> {
  const now = clock.now();
  let jobCount = 0;
  for (const statement of [ENQUEUE_REMINDERS, ENQUEUE_DERIVATIONS]) {
    let batchSize = BATCH_SIZE;
    while (batchSize === BATCH_SIZE) {
      const { rows } = await pool.query(statement, [new Date(now), new Date(now + LEASE_MS)]);
      batchSize = rows.length;
      jobCount += batchSize;
    }
  }
  return jobCount;
}

export async function removeAccountJobs(client: PoolClient, accountId: string): Promise<void> {
  // The lock keeps enqueueDueJobs off these rows until the caller has deleted them.
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM reminders WHERE account_id = $1 FOR UPDATE',
    [accountId],
  );
  await client.query('SELECT graphile_worker.remove_job(key) FROM unnest($1::text[]) AS key', [
    [accountId, ...rows.map((reminder) => reminder.id)],
  ]);
}
