import { startTestServer } from '../support/server';
import { signUpInstallation } from '../support/server-accounts';
import { waitUntil } from '../support/server-wait';
import { startTemporaryCluster } from '../support/temporary-cluster';

let cluster;
let server;

beforeAll(async () => {
  cluster = await startTemporaryCluster();
  server = await startTestServer({ environment: { DATABASE_URL: cluster.url } });
});
afterAll(async () => {
  await server.close();
  cluster.stop();
});

// A standby can lack the primary's last commits, so phones must upload everything again.
test('a running server resets cursors after a database failover', async () => {
  const phone = await signUpInstallation(server);
  const { cursor } = (await phone.request('GET /sync')).body;

  cluster.failOver();

  let response;
  await waitUntil('the server has reconnected', async () => {
    response = await phone.request(`GET /sync?since=${cursor}`);
    return response.status === 200;
  });
  expect(response.body.isReset).toBe(true);
});
