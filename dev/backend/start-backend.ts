import { createHash } from 'node:crypto';
import type { ProxyOptions } from 'vite';
import type { PushSender } from '../../server/push/push-sender';
import { parseSettings } from '../../server/settings';
import { startServer } from '../../server/start-server';
import { startSmtpInbox } from '../inbox/smtp-inbox';
import { createObservable, updateFields } from '../observable';
import { API_PREFIX, CONTROL_PREFIX, type BackendState } from './backend-state';
import { createControlApi } from './control-api';

interface Backend {
  /** The Vite proxy table that puts the API and the control API on the page's origin. */
  proxy: Record<string, ProxyOptions>;
  close(): Promise<void>;
}

function createProxyEntry(prefix: string, target: string): Record<string, ProxyOptions> {
  return { [`${prefix}/`]: { target, rewrite: (path) => path.slice(prefix.length) } };
}

/** Starts the real server on loopback, with an SMTP inbox, a push stand-in and a movable clock. */
export async function startBackend(databaseUrl: string): Promise<Backend> {
  const state = createObservable<BackendState>({ clockOffsetMs: null, mails: [], pushes: [] });
  const inbox = await startSmtpInbox((mail) => {
    updateFields(state, { mails: [...state.get().mails, mail] });
  });
  const pushSender: PushSender = {
    async send(message) {
      updateFields(state, { pushes: [...state.get().pushes, message] });
      return { status: 'sent' };
    },
  };

  const server = await startServer({
    settings: parseSettings({
      DATABASE_URL: databaseUrl,
      DELETION_LEDGER_URL: databaseUrl,
      // Stable, so that a restart signs nobody out.
      TOKEN_SECRET: createHash('sha256').update(databaseUrl).digest('hex'),
      SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
      MAIL_FROM: 'Morrow <no-reply@example.com>',
      PORT: '0',
      LOG_LEVEL: 'warn',
    }),
    clock: { now: () => Date.now() + (state.get().clockOffsetMs ?? 0) },
    pushSenders: { fcm: pushSender },
  });
  const controlApi = createControlApi(state, server.runDueJobs);
  const controlUrl = await controlApi.listen({ host: '127.0.0.1', port: 0 });

  return {
    proxy: {
      ...createProxyEntry(API_PREFIX, server.url),
      ...createProxyEntry(CONTROL_PREFIX, controlUrl),
    },
    async close() {
      await controlApi.close();
      await server.close();
      await inbox.close();
    },
  };
}
