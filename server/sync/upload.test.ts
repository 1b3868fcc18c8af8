import { MAX_UPLOAD_BATCH_SIZE } from '../../core/api/limits';
import { MAX_NOTE_LENGTH } from '../../core/facts/fact-kinds';
import { createSettingEdit } from '../../core/facts/settings';
import { buildFlowEdit, buildNight, buildNightEdit } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';
import { MAX_FACTS_PER_ACCOUNT } from './store-facts';

let server;
let phone;

beforeAll(async () => {
  // Already 11 May in Auckland.
  server = await startTestServer({ time: '2026-05-10T20:00Z' });
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await signUpInstallation(server);
});

async function uploadNights(...nights) {
  return (await phone.request('POST /nights', { nights })).body;
}

async function uploadFacts(...edits) {
  const facts = edits.map((edit) => ({ stamp: 1, ...edit }));
  return (await phone.request('POST /sync', { facts })).body;
}

async function pullValues() {
  return (await phone.pullAllFacts()).map((fact) => fact.value);
}

describe('POST /nights', () => {
  const partialNight = buildNight('2026-05-10', { validHours: 3 });
  const fullNight = buildNight('2026-05-10', { validHours: 7 });
  const sparseNight = {
    deviceId: 'BR-00A1',
    nightDate: '2024-03-12',
    pulseBpm: 58.4,
    hrvMs: 46,
    skinTempC: 35.12,
    validHours: 6.8,
  };

  test('stores a record with only the required fields', async () => {
    const night = { deviceId: 'BR-00A1', nightDate: '2024-03-12', validHours: 6.8 };
    await uploadNights(night);
    expect(await pullValues()).toEqual([night]);
  });

  test('stores the measurements that a record has', async () => {
    await uploadNights(sparseNight);
    expect(await pullValues()).toEqual([sparseNight]);
  });

  test('a repeat that lacks a measurement does not remove it', async () => {
    await uploadNights(sparseNight);
    await uploadNights({ ...sparseNight, pulseBpm: null });
    expect(await pullValues()).toEqual([sparseNight]);
  });

  test('is idempotent', async () => {
    await uploadNights(fullNight);
    const { cursor } = (await phone.request('GET /sync')).body;
    await uploadNights(fullNight);
    expect((await phone.request(`GET /sync?since=${cursor}`)).body.facts).toEqual([]);
  });

  test.each([
    ['second', [[partialNight], [fullNight]]],
    ['first', [[fullNight], [partialNight]]],
    ['in the same batch', [[partialNight, fullNight]]],
  ])('keeps the record with more validHours when it arrives %s', async (_name, batches) => {
    for (const batch of batches) await uploadNights(...batch);
    expect(await pullValues()).toEqual([fullNight]);
  });

  test('keeps the longest of concurrent records for one night', async () => {
    const hours = [1, 2, 3, 4, 5, 6, 7];
    await Promise.all(hours.map((validHours) => uploadNights({ ...fullNight, validHours })));
    expect(await pullValues()).toEqual([fullNight]);
  });

  test('rejects a bad record by index and field, and stores the rest', async () => {
    const { rejected } = await uploadNights(buildNight('2026-02-30'), fullNight, null);
    expect(rejected).toMatchObject([
      { index: 0, code: 'invalid_record', field: 'nightDate' },
      { index: 2, code: 'invalid_record', field: '' },
    ]);
    expect(await pullValues()).toEqual([fullNight]);
  });

  test.each(['{"__proto__":{}}', '{"constructor":{"prototype":{}}}'])(
    'the record %s does not block the rest',
    async (record) => {
      await phone.request('POST /nights', `{"nights":[${record},${JSON.stringify(fullNight)}]}`);
      expect(await pullValues()).toEqual([fullNight]);
    },
  );

  test('names the missing envelope of a bare array', async () => {
    const { body } = await phone.request('POST /nights', [fullNight]);
    expect(body.message).toBe('body: must be a JSON object with a nights array');
  });

  test('refuses an oversize batch', async () => {
    const body = await uploadNights(...Array(MAX_UPLOAD_BATCH_SIZE + 1).fill(fullNight));
    expect(body).toMatchObject({ code: 'invalid_request', field: 'nights' });
  });
});

describe('POST /sync', () => {
  const note = { kind: 'note', id: '2026-05-10/a', value: 'slept badly' };

  test('keeps the version with the higher stamp', async () => {
    await uploadFacts({ ...note, value: 'newer', stamp: 2 });
    await uploadFacts(note);
    expect(await pullValues()).toEqual(['newer']);
  });

  test('a deletion replaces the content with a tombstone', async () => {
    await uploadFacts(note);
    await uploadFacts({ ...note, value: null, stamp: 2 });
    expect(await pullValues()).toEqual([null]);
  });

  test('stores any text unchanged', async () => {
    const value = 'Zażółć 妊娠 \u{1F319} \u0000 \ud83d "{a,b}" \\ \'); --';
    await uploadFacts({ ...note, value });
    expect(await pullValues()).toEqual([value]);
  });

  test('accepts the largest valid batch', async () => {
    const value = '\u0001'.repeat(MAX_NOTE_LENGTH);
    const notes = Array.from({ length: MAX_UPLOAD_BATCH_SIZE }, (_, index) => ({
      ...note,
      id: `2026-05-10/${index}`,
      value,
    }));
    expect((await uploadFacts(...notes)).rejected).toEqual([]);
  });

  test('rejects flow for tomorrow', async () => {
    const { rejected } = await uploadFacts(
      buildFlowEdit('2026-05-10'),
      buildFlowEdit('2026-05-11'),
    );
    expect(rejected).toMatchObject([{ index: 1, code: 'future_observation', field: 'id' }]);
  });

  test('takes today from the stored time zone', async () => {
    await uploadFacts(createSettingEdit('timeZone', 'Pacific/Auckland'));
    expect((await uploadFacts(buildFlowEdit('2026-05-11'))).rejected).toEqual([]);
  });

  test('takes today from a time zone in the same batch', async () => {
    const timeZone = createSettingEdit('timeZone', 'Pacific/Auckland');
    expect((await uploadFacts(buildFlowEdit('2026-05-11'), timeZone)).rejected).toEqual([]);
  });

  test('at the quota, rejects new keys and accepts changes to stored ones', async () => {
    await uploadFacts(note);
    await server.database.query('UPDATE accounts SET fact_count = $1 WHERE id = $2', [
      MAX_FACTS_PER_ACCOUNT,
      phone.subject,
    ]);
    const { rejected } = await uploadFacts({ ...note, stamp: 2 }, buildNightEdit('2026-05-10'));
    expect(rejected).toMatchObject([{ index: 1, code: 'quota_exceeded' }]);
  });
});
