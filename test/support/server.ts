import { randomUUID } from 'node:crypto';
import type { SessionResponse } from '../../core/api/auth';
import { findMailedCode, type Mail } from '../../dev/inbox/mail';
import { startSmtpInbox } from '../../dev/inbox/smtp-inbox';
import type { PushMessage, PushSender, PushSenders } from '../../server/push/push-sender';
import { parseSettings, type Environment } from '../../server/settings';
import { startServer, type Server } from '../../server/start-server';
import { createTestDatabase } from './database';
import { sendRequest, type RequestOptions } from './server-api';

export const TEST_PASSWORD = 'violet harbour lantern';

interface TestServerOptions {
  /** An ISO timestamp. The server's clock stands still there until `setTime`. */
  time?: string;
  /** Overrides settings, by environment variable. */
  environment?: Environment;
  /** Replaces the senders that append to `pushes`. */
  pushSenders?: PushSenders;
}

/** Starts the real server on new databases, with a loopback SMTP inbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const mails: Mail[] = [];
  const pushes: PushMessage[] = [];
  const logLines: string[] = [];
  const [database, ledgerDatabase, inbox] = await Promise.all([
    createTestDatabase(),
    createTestDatabase(),
    startSmtpInbox((mail) => mails.push(mail)),
  ]);
  const databaseUrl = new URL(database.url);
  // No test crashes PostgreSQL itself, so commits need not wait for the disk.
  databaseUrl.searchParams.set('options', '--synchronous_commit=off');
  const environment = {
    DATABASE_URL: databaseUrl.href,
    DELETION_LEDGER_URL: ledgerDatabase.url,
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
    MAIL_FROM: 'morrow@example.com',
    PORT: '0',
    LOG_LEVEL: 'debug',
    AUTH_REQUESTS_PER_MINUTE: '1000000',
    SYNC_REQUESTS_PER_MINUTE: '1000000',
    ...options.environment,
  };
  const recordingSender: PushSender = {
    async send(message) {
      pushes.push(message);
      return { status: 'sent' };
    },
  };
  let fixedTime = options.time ? Date.parse(options.time) : undefined;
  const clock = { now: () => fixedTime ?? Date.now() };

  const instances: Server[] = [];

  async function startInstance(port = '0'): Promise<Server> {
    const instance = await startServer({
      settings: parseSettings({ ...environment, PORT: port }),
      clock,
      pushSenders: options.pushSenders ?? { apns: recordingSender, fcm: recordingSender },
      logStream: { write: (line) => logLines.push(line) },
    });
    instances.push(instance);
    return instance;
  }

  async function stopInstances(): Promise<void> {
    await Promise.all(instances.splice(0).map((instance) => instance.close()));
  }

  let primary = await startInstance();
  const { url } = primary;
  const request = (route: string, init?: RequestOptions) => sendRequest(url, route, init);

  return {
    url,
    environment,
    database,
    clock,
    mails,
    pushes,
    logLines,
    request,
    findMailedCode: (email: string) => findMailedCode(mails, email),
    runDueJobs: () => primary.runDueJobs(),

    setTime(time: string | number) {
      fixedTime = new Date(time).getTime();
    },

    /** Signs up with TEST_PASSWORD and verifies the address. */
    async createAccount(email = `${randomUUID()}@example.com`): Promise<SessionResponse> {
      const credentials = { email, password: TEST_PASSWORD };
      await request('POST /auth/sign-up', { body: credentials });
      const { status, body } = await request('POST /auth/verify-email', {
        body: { ...credentials, code: findMailedCode(mails, email) },
      });
      if (status !== 200) throw new Error(`POST /auth/verify-email responded with ${status}`);
      return body;
    },

    /** Starts another server on the same databases, clock and inbox. */
    startReplica: () => startInstance(),

    /** Keeps the databases and the inbox. */
    stopInstances,

    /** Stops the server, restores a `database.dump()` and starts the server at the same URL. */
    async restoreDump(dump: Buffer) {
      await stopInstances();
      await database.restore(dump);
      primary = await startInstance(new URL(url).port);
    },

    async close() {
      await stopInstances();
      await Promise.all([inbox.close(), database.drop(), ledgerDatabase.drop()]);
    },
  };
}
