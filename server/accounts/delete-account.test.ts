import { Pool } from 'pg';
import {
  buildFlowEdit,
  buildNight,
  buildNightEdit,
  buildRemindersEdit,
} from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signInInstallation, signUpInstallation } from '../../test/support/server-accounts';
import { enqueueDueJobs } from '../jobs/enqueue-jobs';

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-05-10T08:00Z' });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.database.query(
    'DELETE FROM accounts; DELETE FROM mailed_codes; DELETE FROM rate_limits',
  );
  phone = await signUpInstallation(server);
  await phone.registerPushToken('token');
  await phone.uploadEdits([
    buildRemindersEdit(),
    buildFlowEdit('2026-04-12'),
    buildNightEdit('2026-04-13'),
  ]);
  await server.request('POST /auth/sign-in', { body: { email: phone.email, password: 'wrong' } });
  await server.runDueJobs();
});

function deleteAccount() {
  return server.request('POST /auth/delete-account', { body: phone.getSession() });
}

/** Covers every table, so that one added later cannot be left out of the deletion unnoticed. */
async function listTablesWithAccountRows() {
  const { query } = server.database;
  await query("DELETE FROM rate_limits WHERE key LIKE 'auth:%'");
  const tables = await query(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_version'`,
  );
  const rowSets = await Promise.all(tables.map(({ name }) => query(`SELECT FROM ${name}`)));
  return { all: tables, withRows: tables.filter((_, index) => rowSets[index].length > 0) };
}

test('empties every table', async () => {
  const before = await listTablesWithAccountRows();
  expect(before.withRows).toEqual(before.all);
  await deleteAccount();
  expect((await listTablesWithAccountRows()).withRows).toEqual([]);
});

test('has no queued job to remove, because no job refers to an account', async () => {
  const pool = new Pool({ connectionString: server.database.url, max: 1 });
  // The open transaction hides the jobs from the running server, and is never committed.
  await pool.query('BEGIN');
  await enqueueDueJobs({ pool, clock: { now: () => Date.parse('2026-05-11T09:00Z') } });
  const { rows: jobs } = await pool.query(
    `SELECT task_identifier, key, payload
     FROM graphile_worker.jobs
       JOIN (SELECT id, payload FROM graphile_worker._private_jobs) AS payloads USING (id)
     WHERE created_at = now() ORDER BY 1`,
  );
  await pool.end();
  expect(jobs).toEqual([
    { task_identifier: 'derive_accounts', key: null, payload: {} },
    { task_identifier: 'send_reminders', key: null, payload: {} },
  ]);
});

test('tells a second phone on every route', async () => {
  const tablet = await signInInstallation(server, phone.email);
  await deleteAccount();
  const responses = await Promise.all([
    tablet.request('GET /sync'),
    tablet.request('POST /nights', { nights: [buildNight('2026-05-10')] }),
    tablet.request('POST /sync', { facts: [] }),
    tablet.request('POST /auth/refresh', tablet.getSession()),
  ]);
  expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('account_deleted'));
});

test('can be repeated after a lost reply', async () => {
  await deleteAccount();
  expect((await deleteAccount()).status).toBe(204);
});

test('is refused for a revoked session', async () => {
  await server.request('POST /auth/sign-out', { body: phone.getSession() });
  expect((await deleteAccount()).body.code).toBe('session_revoked');
});

test('frees the address for a new, empty account', async () => {
  await deleteAccount();
  const newPhone = await signUpInstallation(server, phone.email);
  expect(await newPhone.pullAllFacts()).toEqual([]);
});

test('is applied again after a restore from an earlier dump', async () => {
  const dump = await server.database.dump();
  await deleteAccount();
  await server.restoreDump(dump);
  expect((await listTablesWithAccountRows()).withRows).toEqual([]);
});
