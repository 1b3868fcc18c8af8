import { listCycleSpans } from '../../core/cycles/cycle-spans';
import { createSettingEdit } from '../../core/facts/settings';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import { toDay, toIsoDate } from '../../core/time/day';
import { buildFactTable, buildFlowEdit } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';
import { buildNoisyHistory } from '../../test/support/server-history';

const TODAY = toDay('2026-05-10');
const { cycleStarts, edits: HISTORY } = buildNoisyHistory(20, TODAY);
const getCycleDate = (cycleIndex, offset = 0) => toIsoDate(cycleStarts[cycleIndex] + offset);

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setTime('2026-05-10T08:00Z');
  phone = await signUpInstallation(server);
});

async function uploadAndDerive(edits) {
  await phone.uploadEdits(edits);
  await server.runDueJobs();
}

function selectStoredCycles() {
  return server.database.query(
    `SELECT start_date - 'epoch' AS start, end_date - 'epoch' AS "end",
       period_end - 'epoch' AS "periodEnd", fertile_start - 'epoch' AS "fertileStart",
       fertile_end - 'epoch' AS "fertileEnd", fertile_confirmed AS "fertileConfirmed",
       ovulation_estimate - 'epoch' AS "ovulationEstimate"
     FROM cycles WHERE account_id = $1 ORDER BY start_date`,
    [phone.subject],
  );
}

async function selectConfirmationStates() {
  const sql = 'SELECT state FROM period_confirmations WHERE account_id = $1';
  return (await server.database.query(sql, [phone.subject])).map(({ state }) => state);
}

test.each([
  ['a new period', [buildFlowEdit('2026-05-10')]],
  ['a removed period', [{ kind: 'flow', id: getCycleDate(16), value: null }]],
  ['a backdated period', [buildFlowEdit(getCycleDate(16, -1))]],
  ['an excluded cycle', [{ kind: 'cycleExclusion', id: getCycleDate(15), value: true }]],
  ['an old ovulation test', [{ kind: 'ovulationTest', id: getCycleDate(3, 9), value: 'positive' }]],
  [
    'new cycle settings',
    [
      createSettingEdit('cycleSettings', {
        typicalCycleLength: 40,
        typicalPeriodLength: 5,
        isIrregular: true,
      }),
    ],
  ],
  [
    'removing every period',
    cycleStarts.map((day) => ({ kind: 'flow', id: toIsoDate(day), value: null })),
  ],
])('after %s the stored cycles equal a derivation from all facts', async (_name, edits) => {
  await uploadAndDerive(HISTORY);
  await uploadAndDerive(edits);

  const facts = buildFactTable([...HISTORY, ...edits]);
  const derivedCycles = listCycleSpans(facts).map((span) => deriveCycle(facts, span, TODAY));
  expect(derivedCycles).toMatchObject(await selectStoredCycles());
});

test.each([
  ['2026-05-11T23:59Z', []],
  ['2026-05-12T00:00Z', ['pending']],
  ['2026-05-17T00:00Z', ['expired']],
])('with no upload, at %s the stored confirmations are %j', async (time, expectedStates) => {
  await uploadAndDerive([buildFlowEdit('2026-04-14')]);
  server.setTime(time);
  await server.runDueJobs();
  expect(await selectConfirmationStates()).toEqual(expectedStates);
});

test('stores a confirmed period', async () => {
  const value = { flow: 'medium', source: 'confirmation' };
  await uploadAndDerive([buildFlowEdit('2026-04-12'), { kind: 'flow', id: '2026-05-10', value }]);
  expect(await selectConfirmationStates()).toEqual(['confirmed']);
});
