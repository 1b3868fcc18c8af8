// The accounts and reminders tables say what is due by the server's clock, and the queue spreads
// that work over the servers in batches. A job has no payload and claims its rows when it starts,
// so the queue holds nothing about any account, and a lost or repeated job does no harm.
import type { Context } from '../context';
import { DERIVATION_BATCH_SIZE, DUE_ACCOUNTS } from '../derivation/derive-due-accounts';
import { DUE_REMINDERS, REMINDER_BATCH_SIZE } from '../reminders/send-reminders';

// A lower priority runs first.
const ENQUEUE_BATCHES = `
  SELECT graphile_worker.add_job('send_reminders', priority => 0, max_attempts => 1)
  FROM generate_series(1, (SELECT count(*) FROM ${DUE_REMINDERS}), ${REMINDER_BATCH_SIZE})
  UNION ALL
  SELECT graphile_worker.add_job('derive_accounts', priority => 1, max_attempts => 1)
  FROM generate_series(1, (SELECT count(*) FROM ${DUE_ACCOUNTS}), ${DERIVATION_BATCH_SIZE})`;

/** Returns the number of jobs enqueued. */
export async function enqueueDueJobs({ pool, clock }: Context): Promise<number> {
  const { rows } = await pool.query({
    name: 'enqueue-batches',
    text: ENQUEUE_BATCHES,
    values: [new Date(clock.now())],
  });
  return rows.length;
}
