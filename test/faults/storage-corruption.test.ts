import { getEncryptionKeyName } from '../../app/state/persistence/store-registry';
import { savePreferences } from '../../app/state/preferences/save-preferences';
import {
  selectHasCorruptionNotice,
  selectPhase,
  selectPreferences,
  selectSaveFailure,
  selectSyncFailure,
} from '../../app/state/selectors';
import { dismissCorruptionNotice } from '../../app/state/sync/sync-metadata';
import { openRawStore, readEncryptionKey } from '../support/account-storage';
import { buildFlowEdit, buildNightEdit } from '../support/fact-builders';
import { createFaultyStorage } from '../support/faulty-storage';
import { startHttpTestBackend } from '../support/http-test-backend';
import { createAccount, readServerFacts } from '../support/test-backend';
import { createReadyPhone } from '../support/test-phone';

const FLOW_ENTRY_KEY = 'fact/flow/2026-05-01';

let backend, account, storage, phone, store, expectedFacts;

beforeAll(async () => {
  backend = await startHttpTestBackend();
});
afterAll(() => backend.close());

beforeEach(async () => {
  account = await createAccount(backend);
  storage = createFaultyStorage();
  phone = await createReadyPhone(backend, account, { storage });
  phone.saveEdits(buildFlowEdit('2026-05-01'), buildNightEdit('2026-05-01'));
  await phone.waitUntilIdle();
  store = await openRawStore(phone, account);
  expectedFacts = phone.readFacts();
});

const getKeyName = () => getEncryptionKeyName(account.session.subject);

async function launchAndSync() {
  await phone.launchApp();
  await phone.waitUntilIdle();
}

async function expectNothingLost() {
  expect(phone.select(selectPhase)).toBe('ready');
  expect(phone.readFacts()).toEqual(expectedFacts);
  expect(await readServerFacts(backend, account)).toEqual(expectedFacts);
}

const PREFERENCE_FAULTS = [
  ['unreadable preferences', () => store.set('preferences', '')],
  ['missing preferences', () => store.remove('preferences')],
  ['a discarded file', () => store.clear()],
  ['a wrong key', () => phone.ports.secrets.set(getKeyName(), 'another key')],
  ['a missing key', () => phone.ports.secrets.remove(getKeyName())],
];

describe('a corrupt store', () => {
  test.each([
    ['a truncated fact', () => store.set(FLOW_ENTRY_KEY, store.get(FLOW_ENTRY_KEY).slice(0, 30))],
    ['a fact of the wrong shape', () => store.set(FLOW_ENTRY_KEY, '{}')],
    ['a missing fact', () => store.remove(FLOW_ENTRY_KEY)],
    ['unreadable metadata', () => store.set('metadata', '{"cursor":')],
    ['an unreadable journal', () => store.set('journal', '[{')],
    ...PREFERENCE_FAULTS,
  ])('with %s is reported and refilled, and uploads no deletion', async (_, corruptStore) => {
    await corruptStore();
    await launchAndSync();
    expect(phone.select(selectHasCorruptionNotice)).toBe(true);
    await expectNothingLost();
  });

  test.each(PREFERENCE_FAULTS)('with %s keeps the app lock on', async (_, corruptStore) => {
    phone.dispatch(savePreferences({ isAppLockOn: true }));
    await corruptStore();
    await launchAndSync();
    expect(phone.select(selectPreferences).isAppLockOn).toBe(true);
  });

  test('with readable preferences leaves the app lock off', async () => {
    store.set(FLOW_ENTRY_KEY, '');
    await launchAndSync();
    expect(phone.select(selectPreferences).isAppLockOn).toBe(false);
  });

  test('still uploads its readable unsent facts', async () => {
    phone.setOnline(false);
    phone.saveEdits(buildFlowEdit('2026-05-02'));
    expectedFacts = phone.readFacts();
    await phone.waitUntilIdle();
    store.set(FLOW_ENTRY_KEY, '');
    phone.network.isOnline = true;
    await launchAndSync();
    await expectNothingLost();
  });

  test.each([
    [FLOW_ENTRY_KEY, 'ready'],
    ['fact/profile/current', 'restoring'],
  ])('that lost %s opens offline in the phase %s', async (key, expectedPhase) => {
    store.set(key, '');
    phone.setOnline(false);
    await launchAndSync();
    expect(phone.select(selectPhase)).toBe(expectedPhase);
  });

  test('is reported at every launch until she dismisses the notice', async () => {
    store.set(FLOW_ENTRY_KEY, '');
    await launchAndSync();
    await launchAndSync();
    expect(phone.select(selectHasCorruptionNotice)).toBe(true);
    phone.dispatch(dismissCorruptionNotice());
    await launchAndSync();
    expect(phone.select(selectHasCorruptionNotice)).toBe(false);
  });
});

test('a store of a newer format is reported and not written to', async () => {
  store.set('metadata', '{"formatVersion":2}');
  storage.remainingWriteCount = 0;
  await launchAndSync();
  expect(phone.select(selectPhase)).toBe('storage_error');
  expect(storage.hasFailed).toBe(false);
});

describe.each([
  ['at launch', () => true],
  ['between reading the session and the key', (name) => name === getKeyName()],
])('a keychain that locks %s', (_, isLocked) => {
  test('is reported, keeps its key and opens in the foreground', async () => {
    const expectedKey = await readEncryptionKey(phone, account);
    const { secrets, clock } = phone.ports;
    const { get } = secrets;
    secrets.get = (name) => (isLocked(name) ? Promise.reject(new Error('locked')) : get(name));
    await launchAndSync();
    expect(phone.select(selectPhase)).toBe('storage_error');

    secrets.get = get;
    clock.update();
    await phone.waitUntilIdle();
    expect(await readEncryptionKey(phone, account)).toBe(expectedKey);
    await expectNothingLost();
  });
});

describe('a full disk', () => {
  test('fails a save visibly and changes nothing', async () => {
    storage.remainingWriteCount = 0;
    expect(phone.saveEdits({ kind: 'flow', id: '2026-05-01', value: null })).toBe(false);
    expect(phone.select(selectSaveFailure)).toBe('write_failed');
    await phone.syncWithServer();
    await expectNothingLost();
  });

  test('does not prevent a launch', async () => {
    storage.remainingWriteCount = 0;
    await launchAndSync();
    await expectNothingLost();
  });

  test('fails a pull visibly, which resumes when there is space', async () => {
    const fact = { ...buildFlowEdit('2026-05-02'), stamp: 1 };
    await backend.syncClient.uploadFacts(account.session.accessToken, [fact]);
    expectedFacts['flow/2026-05-02'] = fact;
    storage.remainingWriteCount = 0;
    await phone.syncWithServer();
    expect(phone.select(selectSyncFailure)).toBe('storage_error');
    storage.clearFault();
    await phone.syncWithServer();
    await expectNothingLost();
  });

  test('that leaves a save in the journal does not let it overwrite a later edit', async () => {
    phone.setOnline(false);
    storage.remainingWriteCount = 1;
    expect(phone.saveEdits(buildFlowEdit('2026-05-02'), buildFlowEdit('2026-05-03'))).toBe(true);
    storage.clearFault();
    phone.saveEdits(buildFlowEdit('2026-05-02', 'heavy'));
    expectedFacts = phone.readFacts();
    await launchAndSync();
    expect(phone.readFacts()).toEqual(expectedFacts);
  });
});
