import type { CronItem, Task, TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { deriveDueAccounts } from '../derivation/derive-due-accounts';
import { sendDueReminders } from '../reminders/send-reminders';
import { enqueueDueJobs } from './enqueue-jobs';
import { purgeExpiredRows } from './purge-expired-rows';

/** The queue runs each occurrence on one server only. */
export const CRON_ITEMS: CronItem[] = [
  { task: 'enqueue_due_jobs', match: '* * * * *', options: { maxAttempts: 1, priority: -1 } },
  { task: 'purge_expired_rows', match: '17 * * * *', options: { maxAttempts: 1 } },
];

export function createTaskList(context: Context): TaskList {
  // The queue would store a thrown error's message, which can quote data. A failed job needs no
  // retry from the queue, because its rows become due again.
  function defineTask(runJob: (context: Context) => Promise<unknown>): Task {
    return async (_payload, { job }) => {
      await runJob(context).catch((error: unknown) => {
        context.log.error({ err: error, task: job.task_identifier }, 'job failed');
      });
    };
  }

  return {
    enqueue_due_jobs: defineTask(enqueueDueJobs),
    purge_expired_rows: defineTask(purgeExpiredRows),
    send_reminders: defineTask(sendDueReminders),
    derive_accounts: defineTask(async () => {
      await deriveDueAccounts(context);
      // A reminder that was waiting for its derivation need not wait for the next minute too.
      await sendDueReminders(context);
    }),
  };
}
