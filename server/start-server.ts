import { applyDeletionLedger } from './accounts/delete-account';
import { deriveKeys } from './accounts/keys';
import { createTokens } from './accounts/tokens';
import type { Context } from './context';
import { migrateDatabases } from './database/migrate';
import { createPool } from './database/pool';
import { createHttpServer, type LogStream } from './http/http-server';
import { createRateLimiters } from './http/rate-limits';
import { registerRoutes } from './http/routes';
import { runDueJobs, startJobRunner, type JobRunner } from './jobs/job-runner';
import { createTaskList } from './jobs/tasks';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';

interface ServerOptions extends Pick<Context, 'clock' | 'pushSenders'> {
  settings: Settings;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface Server {
  url: string;
  /** Derives and sends what is due by the clock, without waiting for the next minute. */
  runDueJobs(): Promise<void>;
  /** Finishes the running requests and jobs, then closes every connection. */
  close(): Promise<void>;
}

/** Migrates the databases, starts working the job queue and listens. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const { settings, clock, pushSenders, logStream } = options;
  const app = createHttpServer(settings, logStream);
  const pool = createPool(settings.DATABASE_URL, 10, app.log);
  const ledgerPool = createPool(settings.DELETION_LEDGER_URL, 2, app.log);
  // Separate, so that a backlog of jobs cannot take the connections that requests need.
  const jobPool = createPool(settings.DATABASE_URL, 6, app.log);
  const keys = deriveKeys(settings.TOKEN_SECRET);
  const context: Context = {
    pool,
    ledgerPool,
    clock,
    pushSenders,
    keys,
    tokens: createTokens(keys, clock),
    mailer: createMailer(settings),
    rateLimiters: createRateLimiters(pool, settings),
    log: app.log,
  };
  const jobContext = { ...context, pool: jobPool };
  let jobRunner: JobRunner | undefined;

  async function close(): Promise<void> {
    await Promise.all([app.close(), jobRunner?.stop()]);
    await Promise.all([pool.end(), ledgerPool.end(), jobPool.end()]);
  }

  try {
    await migrateDatabases(pool, ledgerPool);
    await applyDeletionLedger(context);
    jobRunner = startJobRunner(jobContext, createTaskList(jobContext));
    await registerRoutes(app, context);
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    app.log.info({ url, pushServices: Object.keys(pushSenders) }, 'server started');
    return { url, runDueJobs: () => runDueJobs(jobContext), close };
  } catch (error) {
    await close();
    throw error;
  }
}
