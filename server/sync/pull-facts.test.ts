import { PULL_PAGE_SIZE } from '../../core/api/limits';
import { listDays, toIsoDate } from '../../core/time/day';
import { buildFlowEdit, buildNightEdit } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-05-10T08:00Z' });
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await signUpInstallation(server);
});

async function pullPage(cursor = '') {
  return (await phone.request(`GET /sync?since=${cursor}`)).body;
}

test('a new account has one empty page', async () => {
  expect(await pullPage()).toMatchObject({ facts: [], hasMore: false, isReset: false });
});

test('splits a long history into pages', async () => {
  const days = listDays({ first: 0, last: PULL_PAGE_SIZE });
  await phone.uploadEdits(days.map((day) => buildNightEdit(toIsoDate(day))));
  const firstPage = await pullPage();
  const secondPage = await pullPage(firstPage.cursor);
  expect([firstPage.facts.length, firstPage.hasMore]).toEqual([PULL_PAGE_SIZE, true]);
  expect([secondPage.facts.length, secondPage.hasMore]).toEqual([1, false]);
});

test('returns only what changed after the cursor', async () => {
  await phone.uploadEdits([buildFlowEdit('2026-05-01'), buildFlowEdit('2026-05-02')]);
  const { cursor } = await pullPage();
  const edit = buildFlowEdit('2026-05-01', 'heavy');
  await phone.uploadEdits([edit]);
  expect((await pullPage(cursor)).facts).toMatchObject([edit]);
});

test('names the field of a malformed cursor', async () => {
  expect(await pullPage('2026-05-01')).toMatchObject({ code: 'invalid_request', field: 'since' });
});

test('resets a cursor from before a restore, even after later writes have passed it', async () => {
  const dump = await server.database.dump();
  await phone.uploadEdits([buildFlowEdit('2026-05-01')]);
  const { cursor } = await pullPage();
  await server.restoreDump(dump);
  const laterEdits = [buildFlowEdit('2026-05-02'), buildFlowEdit('2026-05-03')];
  await phone.uploadEdits(laterEdits);
  expect(await pullPage(cursor)).toMatchObject({ isReset: true, facts: laterEdits });
});

test('keeps a cursor when another server starts', async () => {
  const { cursor } = await pullPage();
  await server.startReplica();
  expect((await pullPage(cursor)).isReset).toBe(false);
});
