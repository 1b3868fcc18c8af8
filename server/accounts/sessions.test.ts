import { MS_PER_DAY } from '../../core/time/day';
import { startTestServer, TEST_PASSWORD } from '../../test/support/server';

let server;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-05-10T08:00Z' });
});
afterAll(() => server.close());

async function refreshSession({ refreshToken }) {
  return (await server.request('POST /auth/refresh', { body: { refreshToken } })).body;
}

const pullFacts = ({ accessToken }) => server.request('GET /sync', { accessToken });
const advanceClock = (durationMs) => server.setTime(server.clock.now() + durationMs);

describe('refresh', () => {
  test('issues a working access token', async () => {
    const session = await server.createAccount();
    advanceClock(364 * MS_PER_DAY);
    expect((await pullFacts(await refreshSession(session))).status).toBe(200);
  });

  test('is refused after a year without use', async () => {
    const session = await server.createAccount();
    advanceClock(365 * MS_PER_DAY);
    expect((await refreshSession(session)).code).toBe('session_revoked');
  });

  test('can be repeated, and the first reply stays usable', async () => {
    const session = await server.createAccount();
    const firstReply = await refreshSession(session);
    expect((await refreshSession(session)).subject).toBe(session.subject);
    expect((await refreshSession(firstReply)).subject).toBe(session.subject);
  });

  test('with a token whose successor was used revokes the session', async () => {
    const stolen = await server.createAccount();
    const newest = await refreshSession(await refreshSession(stolen));
    expect((await refreshSession(stolen)).code).toBe('session_revoked');
    expect((await refreshSession(newest)).code).toBe('session_revoked');
  });
});

test('sign-out revokes both tokens at once', async () => {
  const session = await server.createAccount();
  await server.request('POST /auth/sign-out', { body: session });
  expect((await pullFacts(session)).body.code).toBe('session_revoked');
  expect((await refreshSession(session)).code).toBe('session_revoked');
});

describe('after a restore', () => {
  test('a refresh recovers an account that was created after the dump', async () => {
    const dump = await server.database.dump();
    const session = await server.createAccount();
    await server.restoreDump(dump);

    expect((await pullFacts(session)).body.code).toBe('invalid_access_token');
    expect((await pullFacts(await refreshSession(session))).status).toBe(200);
  });

  test('a password reset also revokes a session that the dump lacks', async () => {
    const { email } = await server.createAccount();
    const credentials = { email, password: TEST_PASSWORD };
    const dump = await server.database.dump();
    const { body: lostSession } = await server.request('POST /auth/sign-in', { body: credentials });
    await server.restoreDump(dump);

    advanceClock(1000);
    await server.request('POST /auth/request-password-reset', { body: { email } });
    const code = server.findMailedCode(email);
    await server.request('POST /auth/reset-password', { body: { ...credentials, code } });
    expect((await refreshSession(lostSession)).code).toBe('session_revoked');
  });
});
