import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Context } from '../context';
import { enqueueDueJobs } from './enqueue-jobs';
import type { TaskGroup } from './tasks';

const RESTART_DELAY_MS = 1000;
const DRAIN_POLL_INTERVAL_MS = 5;

export interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

export async function startJobRunner(context: Context, group: TaskGroup): Promise<JobRunner> {
  let runner: Runner | null = await createRunner(context, group);
  let isStopping = false;

  // The runner shuts itself down when it loses its connection while it completes a job.
  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await createRunner(context, group);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        context.log.error({ err: error }, 'job runner stopped');
      }
      runner = null;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      isStopping = true;
      // stop() rejects if the runner is already shutting itself down.
      await Promise.allSettled([runner?.stop(), supervision]);
    },
  };
}

/** Does what the next minute's cron entry would, and resolves when no server has a job left. */
export async function runDueJobs(context: Context): Promise<void> {
  // A derivation can schedule a reminder that is already due, so this repeats until nothing is.
  while ((await enqueueDueJobs(context)) > 0 || (await hasUnfinishedJobs(context))) {
    while (await hasUnfinishedJobs(context)) await sleep(DRAIN_POLL_INTERVAL_MS);
  }
}

async function hasUnfinishedJobs({ pool }: Context): Promise<boolean> {
  // An older lock belongs to a server that died.
  const { rowCount } = await pool.query(
    `SELECT FROM graphile_worker.jobs
     WHERE attempts = 0 OR locked_at > now() - interval '30 seconds' LIMIT 1`,
  );
  return rowCount === 1;
}

function createRunner(
  context: Context,
  { taskList, cronItems, concurrency }: TaskGroup,
): Promise<Runner> {
  return run({
    pgPool: context.pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
    preset: {
      worker: {
        concurrentJobs: concurrency,
        localQueue: { size: 2 * concurrency },
        // Without batching, a lost connection during either step is an unhandled rejection.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });
}
