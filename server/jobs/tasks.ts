import type { CronItem, Job, Task, TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { deriveAccount } from '../derivation/derive-account';
import { sendReminder } from '../reminders/send-reminder';
import { enqueueDueJobs } from './enqueue-jobs';
import { purgeExpiredRows } from './purge-expired-rows';

export interface TaskGroup {
  concurrency: number;
  taskList: TaskList;
  /** The queue runs each occurrence on one server only. */
  cronItems: CronItem[];
}

export function createTaskGroups(context: Context): TaskGroup[] {
  // The queue would store and log a thrown error's message, which can quote data. A failed job
  // needs no retry from the queue: its row becomes due again when its lease ends.
  function defineTask(runJob: (job: Job) => Promise<unknown>): Task {
    return async (_payload, { job }) => {
      await runJob(job).catch((error: unknown) => {
        context.log.error({ err: error, task: job.task_identifier }, 'job failed');
      });
    };
  }

  const networkBoundGroup: TaskGroup = {
    concurrency: 50,
    taskList: {
      enqueue_due_jobs: defineTask(() => enqueueDueJobs(context)),
      send_reminder: defineTask(({ key, payload }) =>
        sendReminder(context, String(key), (payload as { attemptCount: number }).attemptCount),
      ),
    },
    cronItems: [
      { task: 'enqueue_due_jobs', match: '* * * * *', options: { maxAttempts: 1, priority: -1 } },
    ],
  };
  const cpuBoundGroup: TaskGroup = {
    concurrency: 4,
    taskList: {
      derive_account: defineTask(({ key }) => deriveAccount(context, String(key))),
      purge_expired_rows: defineTask(() => purgeExpiredRows(context)),
    },
    cronItems: [{ task: 'purge_expired_rows', match: '17 * * * *', options: { maxAttempts: 1 } }],
  };
  return [networkBoundGroup, cpuBoundGroup];
}
