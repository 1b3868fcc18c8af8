import { buildFlowEdit } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';

let server;

beforeEach(async () => {
  server = await startTestServer({ time: '2026-05-10T08:00Z' });
  await server.database.query(
    "ALTER TABLE cycles ADD CONSTRAINT refuse_cycle CHECK (start_date <> '2026-05-01')",
  );
  for (const date of ['2026-05-01', '2026-05-02']) {
    await (await signUpInstallation(server)).uploadEdits([buildFlowEdit(date)]);
  }
  await server.runDueJobs();
  await server.database.query('ALTER TABLE cycles DROP CONSTRAINT refuse_cycle');
});
afterEach(() => server.close());

async function countCyclesAt(time) {
  server.setTime(time);
  await server.runDueJobs();
  return (await server.database.query('SELECT FROM cycles')).length;
}

test('a failed derivation does not block the rest of its batch', async () => {
  expect(await countCyclesAt('2026-05-10T08:04Z')).toBe(1);
});

test('a failed derivation is retried after 5 minutes', async () => {
  expect(await countCyclesAt('2026-05-10T08:05Z')).toBe(2);
});
