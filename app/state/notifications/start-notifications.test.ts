import { createSettingEdit } from '../../../core/facts/settings';
import { buildFlowEdit } from '../../../test/support/fact-builders';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import {
  createSignedOutPhone,
  createReadyPhone,
  flushPromises,
} from '../../../test/support/test-phone';
import { signOut } from '../session/account-thunks';
import { enableNotifications } from './enable-notifications';

let backend, account, phone, notifier, registerPushToken;

beforeEach(async () => {
  backend = createLocalTestBackend();
  registerPushToken = jest.spyOn(backend.syncClient, 'registerPushToken');
  account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
  notifier = phone.ports.notifier;
  phone.saveEdits(buildFlowEdit('2026-05-01'));
});

const listUploadedTokens = () => registerPushToken.mock.calls.map(([, { token }]) => token);

function saveReminderSettings(changes) {
  phone.saveEdits(createSettingEdit('reminders', { ...phone.getValue('reminders'), ...changes }));
}

test('a denied permission leaves reminders off and requests no push token', async () => {
  notifier.promptAnswer = false;
  expect(await phone.dispatch(enableNotifications())).toBe(false);
  expect(phone.getValue('reminders')).toBeNull();
  expect(notifier.isRegistered).toBe(false);
});

test('a permission request that rejects counts as denied', async () => {
  jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  expect(await phone.dispatch(enableNotifications())).toBe(false);
});

describe('with reminders on', () => {
  beforeEach(async () => {
    await phone.dispatch(enableNotifications());
    await phone.waitUntilIdle();
  });

  test('each push token is uploaded once', async () => {
    notifier.issueToken('first');
    await phone.waitUntilIdle();
    await phone.syncWithServer();
    notifier.issueToken('second');
    await phone.waitUntilIdle();
    expect(listUploadedTokens()).toEqual(['first', 'second']);
  });

  test('a push token issued offline is uploaded on reconnection', async () => {
    phone.setOnline(false);
    notifier.issueToken('first');
    await phone.waitUntilIdle();
    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(listUploadedTokens()).toEqual(['first']);
  });

  test('a push token issued after a remount is uploaded', async () => {
    phone.remountApp();
    notifier.issueToken('first');
    await phone.waitUntilIdle();
    expect(listUploadedTokens()).toEqual(['first']);
  });

  test('the local schedule follows the reminder time', () => {
    saveReminderSettings({ reminderTime: '18:00' });
    expect(notifier.scheduledReminders).toMatchObject([
      { sendAt: Date.parse('2026-05-29T18:00+01:00'), data: { type: 'period_confirm' } },
    ]);
  });

  test('turning them off unregisters', () => {
    saveReminderSettings({ notificationsOn: false });
    expect(notifier).toMatchObject({ isRegistered: false, scheduledReminders: [] });
  });

  test('signing out unregisters', async () => {
    await phone.dispatch(signOut());
    expect(notifier).toMatchObject({ isRegistered: false, scheduledReminders: [] });
  });

  test('a new phone requests its own permission once the account is restored', async () => {
    const { ports } = await createReadyPhone(backend, account);
    expect(ports.notifier).toMatchObject({ isPermitted: true, isRegistered: true });
  });

  test('a new phone that was refused registers once the system settings allow it', async () => {
    const newPhone = await createSignedOutPhone(backend);
    const { ports } = newPhone;
    ports.notifier.promptAnswer = false;
    await newPhone.signIn(account);
    await newPhone.waitUntilIdle();
    expect(ports.notifier.isRegistered).toBe(false);
    ports.notifier.isPermitted = true;
    ports.clock.update();
    await flushPromises();
    expect(ports.notifier.isRegistered).toBe(true);
  });
});
