import type { Job, TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { deriveAccount } from '../derivation/derive-account';
import { sendReminder } from '../reminders/send-reminder';
import { enqueueDueJobs } from './enqueue-jobs';
import { purgeExpiredRows } from './purge-expired-rows';

/** The queue runs each entry on one server only. */
export const CRONTAB = [
  '* * * * * enqueue_due_jobs ?max=1&priority=-1',
  '17 * * * * purge_expired_rows ?max=1',
].join('\n');

export function createTaskList(context: Context): TaskList {
  // The queue would store and log a thrown error's message, which can quote data. A failed job
  // needs no retry from the queue: its row becomes due again when its lease ends.
  function defineTask(runJob: (job: Job) => Promise<unknown>) {
    return async (_payload: unknown, { job }: { job: Job }) => {
      await runJob(job).catch((error: unknown) => {
        context.log.error({ err: error, task: job.task_identifier }, 'job failed');
      });
    };
  }

  return {
    enqueue_due_jobs: defineTask(() => enqueueDueJobs(context)),
    purge_expired_rows: defineTask(() => purgeExpiredRows(context)),
    derive_account: defineTask(({ key }) => deriveAccount(context, String(key))),
    send_reminder: defineTask(({ key, payload }) =>
      sendReminder(context, String(key), (payload as { attemptCount: number }).attemptCount),
    ),
  };
}
