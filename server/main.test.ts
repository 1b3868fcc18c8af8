import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { buildNight } from '../test/support/fact-builders';
import { startTestServer } from '../test/support/server';
import { spawnServerProcess } from '../test/support/server-process';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('refuses to start without its secrets, naming each', async () => {
  const environment = { ...server.environment, TOKEN_SECRET: 'short', SMTP_URL: '' };
  await expect(spawnServerProcess(environment)).rejects.toThrow(
    /exit code 1: .*TOKEN_SECRET: must be at least 32 characters; SMTP_URL: must be set/,
  );
});

test('refuses a deletion ledger in the main database', async () => {
  const environment = {
    ...server.environment,
    DELETION_LEDGER_URL: `${server.database.url}?application_name=ledger`,
  };
  await expect(spawnServerProcess(environment)).rejects.toThrow('DELETION_LEDGER_URL must differ');
});

test('on SIGTERM, finishes a running request and exits with code 0', async () => {
  const { accessToken } = await server.createAccount();
  const serverProcess = await spawnServerProcess(server.environment);
  const request = createHttpRequest(`${serverProcess.url}/nights`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = serverProcess.kill('SIGTERM');
  request.end(JSON.stringify({ nights: [buildNight('2026-05-10')] }));
  const [response] = await once(request, 'response');
  response.resume();
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
