import { Pool } from 'pg';
import { startTestServer } from '../../test/support/server';
import { enqueueDueJobs } from './enqueue-jobs';

const ACCOUNT_COUNT = 1200;

let server;
let pool;

beforeAll(async () => {
  server = await startTestServer();
  await server.stopInstances();
  pool = new Pool({ connectionString: server.database.url });
});
afterAll(async () => {
  await pool.end();
  await server.close();
});
beforeEach(() =>
  pool.query(
    `DELETE FROM accounts;
     INSERT INTO accounts (email, derive_at) SELECT generate_series(1, ${ACCOUNT_COUNT}), '-infinity'`,
  ),
);

function enqueueAtMinute(minute) {
  return enqueueDueJobs({ pool, clock: { now: () => minute * 60_000 } });
}

test('concurrent callers enqueue each due row once', async () => {
  const [firstCount, secondCount] = await Promise.all([enqueueAtMinute(0), enqueueAtMinute(0)]);
  expect(firstCount + secondCount).toBe(ACCOUNT_COUNT);
});

test('a row whose job has not run is enqueued again after 5 minutes', async () => {
  await enqueueAtMinute(0);
  expect([await enqueueAtMinute(4), await enqueueAtMinute(5)]).toEqual([0, ACCOUNT_COUNT]);
});
