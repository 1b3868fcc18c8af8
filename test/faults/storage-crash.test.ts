import { ServiceError } from '../../app/ports/service-error';
import { saveStampedFacts } from '../../app/state/facts/save-edits';
import {
  selectFacts,
  selectHasCorruptionNotice,
  selectPhase,
  selectUnsentCount,
} from '../../app/state/selectors';
import { deleteAccount, signIn } from '../../app/state/session/account-thunks';
import { createConfirmPeriodEdits } from '../../core/periods/confirmation-edits';
import { toDay, toIsoDate } from '../../core/time/day';
import { openRawStore, readEncryptionKey } from '../support/account-storage';
import { buildFlowEdit, buildNightEdit } from '../support/fact-builders';
import { createFaultyStorage } from '../support/faulty-storage';
import { startHttpTestBackend } from '../support/http-test-backend';
import { createAccount, createLocalTestBackend, readServerFacts } from '../support/test-backend';
import { MS_PER_HOUR } from '../support/test-clock';
import { createSignedOutPhone, createReadyPhone, stopPhones } from '../support/test-phone';
import { selectSize } from './fault-scale';

const TODAY = toDay('2026-05-10');
const PAST_DATES = Array.from({ length: 3 }, (_, age) => toIsoDate(TODAY - 60 - age));
const NIGHT_EDITS = PAST_DATES.map((date) => buildNightEdit(date));

let backend;

beforeAll(async () => {
  backend = await selectSize(createLocalTestBackend, startHttpTestBackend)();
});
afterAll(() => backend.close());

/**
 * Runs `operate` once for each storage or keychain write that it makes, ending the process at that
 * write, and once to completion. After each run it relaunches offline and calls `verify`.
 */
async function crashAtEveryWrite({ createPhone = createReadyPhone, prepare, operate, verify }) {
  let hasCrashed = true;
  let writeCount = 0;
  for (; hasCrashed; writeCount += 1) {
    const account = await createAccount(backend);
    const storage = createFaultyStorage();
    const phone = await createPhone(backend, account, { storage });
    const prepared = await prepare?.(phone, account);
    await phone.waitUntilIdle();

    // After the failed write, the process can affect neither the disk nor the server.
    storage.remainingWriteCount = writeCount;
    phone.network.intercept = (call) =>
      storage.hasFailed ? Promise.reject(new ServiceError('unreachable')) : call();
    await operate(phone, account);
    await phone.syncWithServer();
    await phone.waitUntilIdle();
    hasCrashed = storage.hasFailed;

    storage.clearFault();
    phone.network.isOnline = false;
    await phone.launchApp();
    await phone.waitUntilIdle();
    expect(phone.select(selectHasCorruptionNotice)).toBe(false);
    phone.network.isOnline = true;
    await verify(phone, account, prepared);
    stopPhones();
  }
  expect(writeCount).toBeGreaterThan(2);
}

async function expectSyncToComplete(phone, account) {
  const factsAtLaunch = phone.readFacts();
  expect(await phone.syncWithServer()).toBe(true);
  expect(phone.select(selectPhase)).toBe('ready');
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.readFacts()).toMatchObject(factsAtLaunch);
  expect(await readServerFacts(backend, account)).toEqual(phone.readFacts());
}

const countFacts = (phone, predicate) => Object.values(phone.readFacts()).filter(predicate).length;

describe('after a crash at any write', () => {
  test('every night that was stored is uploaded', () =>
    crashAtEveryWrite({
      operate: (phone) => NIGHT_EDITS.forEach((edit) => phone.saveEdits(edit)),
      verify: expectSyncToComplete,
    }));

  test('a pull skips nothing', () =>
    crashAtEveryWrite({
      operate: (_, { session }) =>
        backend.syncClient.uploadFacts(
          session.accessToken,
          NIGHT_EDITS.map((edit) => ({ ...edit, stamp: 0 })),
        ),
      verify: expectSyncToComplete,
    }));

  test('a period confirmation has both of its facts or neither', () =>
    crashAtEveryWrite({
      // Flow that continues until today makes the confirmation write an override as well.
      prepare: (phone) =>
        phone.saveEdits(
          ...Array.from({ length: 12 }, (_, age) => buildFlowEdit(toIsoDate(TODAY - 1 - age))),
        ),
      operate: (phone) =>
        phone.saveEdits(...createConfirmPeriodEdits(phone.select(selectFacts), TODAY)),
      async verify(phone, account) {
        expect([0, 2]).toContain(countFacts(phone, ({ id }) => id === toIsoDate(TODAY)));
        await expectSyncToComplete(phone, account);
      },
    }));

  test('an import is complete or absent', () =>
    crashAtEveryWrite({
      operate: (phone) =>
        phone.dispatch(
          saveStampedFacts(
            PAST_DATES.map((date) => ({ ...buildFlowEdit(date), stamp: 1, importId: 'a' })),
          ),
        ),
      async verify(phone, account) {
        expect([0, PAST_DATES.length]).toContain(countFacts(phone, ({ importId }) => importId));
        await expectSyncToComplete(phone, account);
      },
    }));

  test('a token refresh leaves her signed in', () =>
    crashAtEveryWrite({
      operate: () => backend.advanceTime(MS_PER_HOUR),
      verify: expectSyncToComplete,
    }));

  test('a first sign-in never leads to onboarding for an account with a profile', () =>
    crashAtEveryWrite({
      createPhone: (_backend, _account, overrides) => createSignedOutPhone(backend, overrides),
      prepare: (_, account) => createReadyPhone(backend, account),
      operate: (phone, { credentials }) => phone.dispatch(signIn(credentials)),
      async verify(phone, account) {
        expect(['signed_out', 'restoring', 'ready']).toContain(phone.select(selectPhase));
        if (phone.select(selectPhase) === 'signed_out') await phone.signIn(account);
        await phone.syncWithServer();
        await expectSyncToComplete(phone, account);
      },
    }));

  test('a deletion has not begun, or completes on the phone and the server', () =>
    crashAtEveryWrite({
      prepare: openRawStore,
      operate: (phone) => phone.dispatch(deleteAccount()),
      async verify(phone, account, store) {
        if (phone.select(selectPhase) !== 'signed_out') return expectSyncToComplete(phone, account);
        expect(store.listKeys()).toEqual([]);
        expect(await readEncryptionKey(phone, account)).toBeNull();
        await phone.syncWithServer();
        await expect(readServerFacts(backend, account)).rejects.toMatchObject({
          code: 'account_deleted',
        });
      },
    }));
});
