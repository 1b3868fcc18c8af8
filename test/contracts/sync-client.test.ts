import { MAX_UPLOAD_BATCH_SIZE, PULL_PAGE_SIZE } from '../../core/api/limits';
import { toDay, toIsoDate } from '../../core/time/day';
import { buildFlowEdit, buildNightEdit } from '../support/fact-builders';
import { TEST_BACKENDS } from '../support/http-test-backend';
import { createAccount, indexByKey } from '../support/test-backend';
import { MS_PER_HOUR } from '../support/test-clock';

const DATE = '2026-05-01';
const FLOW = { ...buildFlowEdit(DATE), stamp: 5 };
const NIGHT = { ...buildNightEdit(DATE), stamp: 0 };

describe.each(TEST_BACKENDS)('SyncClient: %s', (_, startBackend) => {
  let backend, session;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    ({ session } = await createAccount(backend));
  });

  const uploadFacts = (...facts) => backend.syncClient.uploadFacts(session.accessToken, facts);
  const pullPage = (cursor = null) => backend.syncClient.pullFacts(session.accessToken, cursor);

  test('a new account has one empty page', async () => {
    expect(await pullPage()).toMatchObject({ facts: [], hasMore: false, isReset: false });
  });

  test('facts, tombstones and import ids are returned as uploaded', async () => {
    const tombstone = { kind: 'sex', id: DATE, value: null, stamp: 9 };
    const importedNight = { ...buildNightEdit('2026-04-01'), stamp: 0, importId: 'a' };
    const facts = [NIGHT, FLOW, tombstone, importedNight];
    await uploadFacts(...facts);
    expect(indexByKey((await pullPage()).facts)).toEqual(indexByKey(facts));
  });

  test('a repeated upload is not a change', async () => {
    await uploadFacts(NIGHT, FLOW);
    const { cursor } = await pullPage();
    expect(await uploadFacts(NIGHT, FLOW)).toEqual([]);
    expect((await pullPage(cursor)).facts).toEqual([]);
  });

  test('a version that loses the merge is not rejected and not stored', async () => {
    await uploadFacts(NIGHT);
    expect(await uploadFacts({ ...buildNightEdit(DATE, { validHours: 3 }), stamp: 0 })).toEqual([]);
    expect((await pullPage()).facts).toEqual([NIGHT]);
  });

  test('an invalid fact is rejected by index and field, and the rest are stored', async () => {
    const invalidNight = { ...buildNightEdit(DATE, { validHours: 25 }), stamp: 0 };
    expect(await uploadFacts(FLOW, invalidNight)).toMatchObject([
      { index: 1, code: 'invalid_record', field: expect.stringContaining('validHours') },
    ]);
    expect((await pullPage()).facts).toEqual([FLOW]);
  });

  test('a long history is paged', async () => {
    const facts = Array.from({ length: PULL_PAGE_SIZE + 1 }, (_, age) => ({
      ...FLOW,
      id: toIsoDate(toDay(DATE) - age),
    }));
    for (let offset = 0; offset < facts.length; offset += MAX_UPLOAD_BATCH_SIZE) {
      await uploadFacts(...facts.slice(offset, offset + MAX_UPLOAD_BATCH_SIZE));
    }
    const firstPage = await pullPage();
    const lastPage = await pullPage(firstPage.cursor);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(indexByKey([...firstPage.facts, ...lastPage.facts])).toEqual(indexByKey(facts));
  });

  test('another account pulls none of her facts', async () => {
    await uploadFacts(NIGHT, FLOW);
    ({ session } = await createAccount(backend));
    expect((await pullPage()).facts).toEqual([]);
  });

  test('a push token is accepted', async () => {
    const registration = { service: 'fcm', token: 'token' };
    await expect(
      backend.syncClient.registerPushToken(session.accessToken, registration),
    ).resolves.toBeUndefined();
  });

  test('an expired access token fails with invalid_access_token', async () => {
    backend.advanceTime(MS_PER_HOUR);
    await expect(pullPage()).rejects.toMatchObject({ code: 'invalid_access_token' });
  });

  test("a deleted account's access token fails with account_deleted", async () => {
    await backend.auth.deleteAccount(session.refreshToken);
    await expect(uploadFacts(NIGHT)).rejects.toMatchObject({ code: 'account_deleted' });
  });
});
