import { openRawStore, readEncryptionKey } from '../../../test/support/account-storage';
import { buildFlowEdit } from '../../../test/support/fact-builders';
import {
  buildCredentials,
  createAccount,
  createLocalTestBackend,
  readServerFacts,
} from '../../../test/support/test-backend';
import {
  createSignedOutPhone,
  createReadyPhone,
  flushPromises,
  holdNextResponse,
} from '../../../test/support/test-phone';
import { ServiceError } from '../../ports/service-error';
import { savePreferences } from '../preferences/save-preferences';
import {
  selectEmail,
  selectFacts,
  selectHasCorruptionNotice,
  selectPhase,
  selectPreferences,
  selectSignOutNotice,
} from '../selectors';
import {
  changePassword,
  deleteAccount,
  requestPasswordReset,
  resetPassword,
  signIn,
  signOut,
  signUp,
  verifyEmail,
} from './account-thunks';

const NEW_PASSWORD = 'amber meadow compass';
const FLOW_EDIT = buildFlowEdit('2026-05-10');
const FLOW_KEY = 'flow/2026-05-10';

let backend, account, phone;

beforeEach(async () => {
  backend = createLocalTestBackend();
  account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
});

async function changePasswordElsewhere() {
  const change = { currentPassword: account.credentials.password, newPassword: NEW_PASSWORD };
  await backend.auth.changePassword(account.session.accessToken, change);
  account.credentials.password = NEW_PASSWORD;
}

describe('signing in', () => {
  test('a verified sign-up leads to onboarding', async () => {
    const newPhone = await createSignedOutPhone(backend);
    const credentials = buildCredentials();
    await newPhone.dispatch(signUp(credentials));
    const code = backend.findMailedCode(credentials.email);
    expect(await newPhone.dispatch(verifyEmail({ ...credentials, code }))).toBeNull();
    await newPhone.waitUntilIdle();
    expect(newPhone.select(selectPhase)).toBe('onboarding');
  });

  test('a new phone skips onboarding when the server has her profile', async () => {
    const newPhone = await createSignedOutPhone(backend);
    await newPhone.signIn(account);
    expect(newPhone.select(selectPhase)).toBe('ready');
    expect(newPhone.select(selectHasCorruptionNotice)).toBe(false);
  });

  test('onboarding does not appear before the server has answered, even after a restart', async () => {
    const newPhone = await createSignedOutPhone(backend);
    holdNextResponse(newPhone, 'pullFacts');
    await newPhone.dispatch(signIn(account.credentials));
    newPhone.setOnline(false);
    await newPhone.launchApp();
    expect(newPhone.select(selectPhase)).toBe('restoring');
  });

  test('a wrong password fails with invalid_credentials', async () => {
    const newPhone = await createSignedOutPhone(backend);
    const credentials = { ...account.credentials, password: 'wrong' };
    expect(await newPhone.dispatch(signIn(credentials))).toBe('invalid_credentials');
  });

  test('signing in offline fails with unreachable', async () => {
    const newPhone = await createSignedOutPhone(backend);
    newPhone.setOnline(false);
    expect(await newPhone.dispatch(signIn(account.credentials))).toBe('unreachable');
  });

  test('a password reset signs her in', async () => {
    const newPhone = await createSignedOutPhone(backend);
    const { email } = account.credentials;
    await newPhone.dispatch(requestPasswordReset(email));
    const code = backend.findMailedCode(email);
    await newPhone.dispatch(resetPassword({ email, code, password: NEW_PASSWORD }));
    expect(newPhone.select(selectEmail)).toBe(email);
  });

  test('the app opens offline from the stored session', async () => {
    phone.setOnline(false);
    await phone.launchApp();
    await phone.waitUntilIdle();
    expect(phone.select(selectPhase)).toBe('ready');
  });

  test('a reinstall that keeps the keychain requires a sign-in', async () => {
    const reinstalledPhone = await createSignedOutPhone(backend, { secrets: phone.ports.secrets });
    expect(reinstalledPhone.select(selectPhase)).toBe('signed_out');
  });

  test('changing the password keeps this phone signed in', async () => {
    const change = { currentPassword: account.credentials.password, newPassword: NEW_PASSWORD };
    expect(await phone.dispatch(changePassword(change))).toBeNull();
    expect(await phone.syncWithServer()).toBe(true);
  });
});

describe('signing out', () => {
  test('clears her facts from memory', async () => {
    await phone.dispatch(signOut());
    expect(phone.select(selectPhase)).toBe('signed_out');
    expect(phone.select(selectFacts)).toEqual({});
  });

  test('offline reaches the server after a restart', async () => {
    phone.setOnline(false);
    await phone.dispatch(signOut());
    await phone.launchApp();
    await flushPromises();
    phone.network.methodNames = [];
    phone.network.isOnline = true;
    await phone.syncWithServer();
    await phone.syncWithServer();
    expect(phone.network.methodNames).toEqual(['signOut']);
  });

  test('a sign-out that the server cannot accept does not block the next sign-in', async () => {
    phone.network.intercept = (call, methodName) =>
      methodName === 'signOut' ? Promise.reject(new ServiceError('invalid_request')) : call();
    await phone.dispatch(signOut());
    expect(await phone.dispatch(signIn(account.credentials))).toBeNull();
  });

  test('a revoked session returns to Welcome with the reason', async () => {
    await changePasswordElsewhere();
    await phone.syncWithServer();
    expect(phone.select(selectSignOutNotice)).toBe('session_revoked');
  });

  test('facts left unsent by a revoked session upload when she signs in again', async () => {
    await changePasswordElsewhere();
    phone.saveEdits(FLOW_EDIT);
    await phone.waitUntilIdle();
    await phone.signIn(account);
    expect(await readServerFacts(backend, account)).toHaveProperty([FLOW_KEY]);
  });
});

describe('another account on the same phone', () => {
  let otherAccount;

  beforeEach(async () => {
    otherAccount = await createAccount(backend);
  });

  async function switchAccount() {
    await phone.dispatch(signOut());
    phone.setOnline(true);
    await phone.signIn(otherAccount);
  }

  test('neither sees nor uploads unsent facts of the first', async () => {
    phone.setOnline(false);
    phone.saveEdits(FLOW_EDIT);
    await switchAccount();
    expect(Object.keys(phone.readFacts())).toEqual(['timeZone/current']);
    expect(Object.keys(await readServerFacts(backend, otherAccount))).toEqual(['timeZone/current']);
  });

  test('does not receive a late response meant for the first', async () => {
    const response = holdNextResponse(phone, 'pullFacts');
    phone.saveEdits(FLOW_EDIT);
    await flushPromises();
    await switchAccount();
    response.release();
    await flushPromises();
    expect(phone.readFacts()).not.toHaveProperty([FLOW_KEY]);
  });

  test('has its own encryption key', async () => {
    await switchAccount();
    const firstKey = await readEncryptionKey(phone, account);
    expect([firstKey, null]).not.toContain(await readEncryptionKey(phone, otherAccount));
  });

  test('has its own preferences', async () => {
    phone.dispatch(savePreferences({ isAppLockOn: true }));
    await switchAccount();
    expect(phone.select(selectPreferences).isAppLockOn).toBe(false);
  });
});

describe('deleting the account', () => {
  test('offline erases the store and its key at once', async () => {
    const store = await openRawStore(phone, account);
    phone.setOnline(false);
    expect(await phone.dispatch(deleteAccount())).toBeNull();
    expect(store.listKeys()).toEqual([]);
    expect(await readEncryptionKey(phone, account)).toBeNull();
    expect(phone.select(selectSignOutNotice)).toBe('deletion_pending');
  });

  test('offline reaches the server on reconnection', async () => {
    phone.setOnline(false);
    await phone.dispatch(deleteAccount());
    phone.setOnline(true);
    await flushPromises();
    expect(phone.select(selectSignOutNotice)).toBe('account_deleted');
    await expect(readServerFacts(backend, account)).rejects.toMatchObject({
      code: 'account_deleted',
    });
  });

  test('is delivered before a later sign-in', async () => {
    phone.setOnline(false);
    await phone.dispatch(deleteAccount());
    await flushPromises();
    phone.network.isOnline = true;
    expect(await phone.dispatch(signIn(account.credentials))).toBe('invalid_credentials');
  });

  test('is reported as refused when the session was revoked first', async () => {
    await changePasswordElsewhere();
    await phone.dispatch(deleteAccount());
    await flushPromises();
    expect(phone.select(selectSignOutNotice)).toBe('deletion_refused');
  });

  test('erases a second phone at its next sync', async () => {
    const secondPhone = await createReadyPhone(backend, account);
    const store = await openRawStore(secondPhone, account);
    await phone.dispatch(deleteAccount());
    await flushPromises();
    await secondPhone.syncWithServer();
    expect(store.listKeys()).toEqual([]);
    expect(secondPhone.select(selectSignOutNotice)).toBe('account_deleted');
  });
});
