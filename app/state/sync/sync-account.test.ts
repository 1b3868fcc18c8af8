import { PULL_PAGE_SIZE } from '../../../core/api/limits';
import { toDay, toIsoDate } from '../../../core/time/day';
import { buildFlowEdit, buildNightEdit } from '../../../test/support/fact-builders';
import {
  createAccount,
  createLocalTestBackend,
  readServerFacts,
} from '../../../test/support/test-backend';
import { createTestClock, MS_PER_HOUR, TEST_NOW } from '../../../test/support/test-clock';
import {
  createReadyPhone,
  flushPromises,
  holdNextResponse,
} from '../../../test/support/test-phone';
import { selectRejectedFacts, selectSyncFailure, selectUnsentCount } from '../selectors';

const DATE = '2026-05-01';
const FLOW_KEY = `flow/${DATE}`;

let backend, account, phone;

beforeEach(async () => {
  backend = createLocalTestBackend();
  account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
});

test('a save uploads by itself', async () => {
  phone.saveEdits(buildFlowEdit(DATE));
  await phone.waitUntilIdle();
  expect(await readServerFacts(backend, account)).toHaveProperty([FLOW_KEY]);
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('a save made offline stays queued', async () => {
  phone.setOnline(false);
  phone.saveEdits(buildFlowEdit(DATE));
  await phone.waitUntilIdle();
  expect(phone.select(selectUnsentCount)).toBe(1);
  expect(phone.select(selectSyncFailure)).toBe('unreachable');
});

test('reconnection uploads without waiting for the backoff', async () => {
  phone.setOnline(false);
  phone.saveEdits(buildFlowEdit(DATE));
  await phone.waitUntilIdle();
  phone.setOnline(true);
  await phone.waitUntilIdle();
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('a remount in the same process uploads the queue', async () => {
  phone.network.isOnline = false;
  phone.saveEdits(buildFlowEdit(DATE));
  await phone.waitUntilIdle();
  phone.network.isOnline = true;
  phone.remountApp();
  await phone.waitUntilIdle();
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('coming to the foreground pulls a deletion from another phone', async () => {
  phone.saveEdits(buildFlowEdit(DATE));
  await phone.waitUntilIdle();
  const secondPhone = await createReadyPhone(backend, account);
  secondPhone.saveEdits({ kind: 'flow', id: DATE, value: null });
  await secondPhone.waitUntilIdle();
  phone.ports.clock.update();
  await phone.waitUntilIdle();
  expect(phone.getValue('flow', DATE)).toBeNull();
});

test('an edit made while its key is uploading is uploaded too', async () => {
  const response = holdNextResponse(phone, 'uploadFacts');
  phone.saveEdits(buildFlowEdit(DATE, 'light'));
  await flushPromises();
  phone.saveEdits(buildFlowEdit(DATE, 'heavy'));
  response.release();
  await phone.waitUntilIdle();
  expect((await readServerFacts(backend, account))[FLOW_KEY].value.flow).toBe('heavy');
});

test('a new phone restores a history of several pages', async () => {
  const nightEdits = Array.from({ length: 2.5 * PULL_PAGE_SIZE }, (_, age) =>
    buildNightEdit(toIsoDate(toDay(DATE) - age)),
  );
  phone.saveEdits(...nightEdits);
  await phone.waitUntilIdle();
  const newPhone = await createReadyPhone(backend, account);
  expect(newPhone.readFacts()).toEqual(phone.readFacts());
});

test('a later edit wins over one from a phone whose clock is two days fast', async () => {
  const clock = createTestClock(TEST_NOW + 48 * MS_PER_HOUR);
  const fastPhone = await createReadyPhone(backend, account, { clock });
  fastPhone.saveEdits(buildFlowEdit(DATE, 'light'));
  phone.setOnline(false);
  phone.ports.clock.update({ now: TEST_NOW + 1000 });
  phone.saveEdits(buildFlowEdit(DATE, 'heavy'));
  phone.setOnline(true);
  await phone.waitUntilIdle();
  await fastPhone.syncWithServer();
  expect(fastPhone.getValue('flow', DATE).flow).toBe('heavy');
});

describe('a fact that the server rejects', () => {
  beforeEach(async () => {
    phone.network.intercept = (call, methodName, [accessToken, facts]) => {
      if (methodName !== 'uploadFacts') return call();
      const invalidateFlow = (fact) => (fact.kind === 'flow' ? { ...fact, value: 1 } : fact);
      return backend.syncClient.uploadFacts(accessToken, facts.map(invalidateFlow));
    };
    phone.saveEdits(buildFlowEdit(DATE), buildNightEdit(DATE));
    await phone.waitUntilIdle();
  });

  test('is reported with its field', () => {
    expect(phone.select(selectRejectedFacts)).toMatchObject([
      { fact: { kind: 'flow', id: DATE }, field: 'value' },
    ]);
  });

  test('does not block the rest of its batch', () => {
    expect(phone.select(selectUnsentCount)).toBe(1);
  });

  test('is no longer reported once she deletes it', () => {
    phone.setOnline(false);
    phone.saveEdits({ kind: 'flow', id: DATE, value: null });
    expect(phone.select(selectRejectedFacts)).toEqual([]);
  });

  test('is retried by the next sync', async () => {
    phone.network.intercept = (call) => call();
    await phone.syncWithServer();
    expect(phone.select(selectRejectedFacts)).toEqual([]);
    expect(await readServerFacts(backend, account)).toHaveProperty([FLOW_KEY]);
  });
});
