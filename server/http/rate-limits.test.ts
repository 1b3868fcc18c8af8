import { startTestServer, TEST_PASSWORD } from '../../test/support/server';
import { sendRequest } from '../../test/support/server-api';

let server;
let serverUrls;

afterEach(() => server.close());

async function startTwoServers(environment) {
  server = await startTestServer({ environment });
  serverUrls = [server.url, (await server.startReplica()).url];
}

/** Alternates between the servers. Returns the number of requests before the first 429. */
async function countAllowedRequests(route, createOptions) {
  for (let count = 0; count < 30; count++) {
    const { status } = await sendRequest(serverUrls[count % 2], route, createOptions(count));
    if (status === 429) return count;
  }
  return Infinity;
}

test('two servers together allow 10 wrong passwords per address', async () => {
  await startTwoServers();
  const body = { email: 'ada@example.com', password: 'wrong' };
  expect(await countAllowedRequests('POST /auth/sign-in', () => ({ body }))).toBe(10);
});

test('two servers together send 10 mails per address', async () => {
  await startTwoServers();
  const body = { email: 'ada@example.com', password: TEST_PASSWORD };
  await countAllowedRequests('POST /auth/sign-up', () => ({ body }));
  expect(server.mails).toHaveLength(10);
});

test.each([
  ['ignores', undefined, 3],
  ['uses', '127.0.0.1', Infinity],
])(
  'the per-IP limit %s X-Forwarded-For with TRUSTED_PROXIES=%s',
  async (_verb, proxies, expectedCount) => {
    await startTwoServers({ AUTH_REQUESTS_PER_MINUTE: '3', TRUSTED_PROXIES: proxies });
    const createOptions = (index) => ({
      body: {},
      headers: { 'X-Forwarded-For': `192.0.2.${index}` },
    });
    expect(await countAllowedRequests('POST /auth/sign-in', createOptions)).toBe(expectedCount);
  },
);

test('a session over its limit is told when to retry', async () => {
  server = await startTestServer({ environment: { SYNC_REQUESTS_PER_MINUTE: '1' } });
  const { accessToken } = await server.createAccount();
  await server.request('GET /sync', { accessToken });
  expect(await server.request('GET /sync', { accessToken })).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});
