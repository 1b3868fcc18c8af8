import { MS_PER_DAY } from '../../core/time/day';
import { buildFlowEdit, buildRemindersEdit } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';

const START_TIME = '2026-05-10T08:00Z';

let server;

beforeAll(async () => {
  server = await startTestServer({ time: START_TIME });
  const phone = await signUpInstallation(server);
  await phone.uploadEdits([buildRemindersEdit(), buildFlowEdit('2026-04-12')]);
  await server.runDueJobs();
});
afterAll(() => server.close());

test.each([
  [0, ['facts', 'mailed_codes', 'reminders', 'sessions']],
  [1, ['facts', 'reminders', 'sessions']],
  [91, ['facts', 'sessions']],
  [367, ['facts']],
])('after %i days, the purge leaves rows in %j', async (dayCount, expectedTables) => {
  server.setTime(Date.parse(START_TIME) + dayCount * MS_PER_DAY);
  await server.database.query("SELECT graphile_worker.add_job('purge_expired_rows')");
  await server.runDueJobs();

  const selects = ['facts', 'mailed_codes', 'reminders', 'sessions'].map(
    (table) => `SELECT '${table}' AS name FROM ${table}`,
  );
  const rows = await server.database.query(`${selects.join(' UNION ')} ORDER BY name`);
  expect(rows.map(({ name }) => name)).toEqual(expectedTables);
});
