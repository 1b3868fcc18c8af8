import { createHttpAuthProvider } from '../../adapters/http/auth-provider';
import { createHttpSyncClient } from '../../adapters/http/sync-client';
import { startTestServer } from './server';
import { createLocalTestBackend } from './test-backend';
import { TEST_NOW } from './test-clock';

/** The real HTTP adapters, server and PostgreSQL, in the shape of `createLocalTestBackend`. */
export async function startHttpTestBackend() {
  const server = await startTestServer({
    time: new Date(TEST_NOW).toISOString(),
    environment: { LOG_LEVEL: 'error' },
  });
  const httpOptions = { baseUrl: server.url, fetch };
  return {
    server,
    auth: createHttpAuthProvider(httpOptions),
    syncClient: createHttpSyncClient(httpOptions),
    clock: server.clock,
    findMailedCode: server.findMailedCode,
    advanceTime: (durationMs) => server.setTime(server.clock.now() + durationMs),
    close: server.close,
  };
}

export const TEST_BACKENDS = [
  ['the HTTP adapter and the server', startHttpTestBackend],
  ['the on-device stand-in', createLocalTestBackend],
];
