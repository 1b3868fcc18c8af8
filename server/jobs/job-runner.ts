import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { enqueueDueJobs } from './enqueue-jobs';
import { CRON_ITEMS } from './tasks';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1000;
const DRAIN_POLL_INTERVAL_MS = 5;

export interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/**
 * Works the queue, and replaces graphile-worker's runner after any database error, which version
 * 0.17 may not survive: it caches a failed task lookup, and after a failed job completion it stops
 * fetching without ever settling `runner.promise` or `runner.stop()`.
 */
export function startJobRunner(context: Context, taskList: TaskList): JobRunner {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        await runQueue(context, taskList, stopRequest);
      } catch (error) {
        context.log.error({ err: error }, 'job runner failed');
        await Promise.race([sleep(RESTART_DELAY_MS), stopRequest]);
      }
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/** Resolves when the running jobs have ended after `stopRequest`. Rejects on a database error. */
async function runQueue(
  { pool }: Context,
  taskList: TaskList,
  stopRequest: Promise<unknown>,
): Promise<void> {
  const runner = await run({
    pgPool: pool,
    taskList,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
    // A lost connection is an unhandled rejection without these two options, or with `localQueue`.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const failure = new Promise<never>((_resolve, reject) => {
    runner.events.on('worker:getJob:error', ({ error }) => reject(error));
    runner.events.on('pool:fatalError', ({ error }) => reject(error));
  });
  try {
    await Promise.race([failure, stopRequest, runner.promise]);
  } finally {
    await Promise.race([failure, runner.stop()]);
  }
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
