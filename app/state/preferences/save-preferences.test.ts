import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { createReadyPhone } from '../../../test/support/test-phone';
import { selectPreferences } from '../selectors';
import { savePreferences } from './save-preferences';

let backend, account, phone;

beforeEach(async () => {
  backend = createLocalTestBackend();
  account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
  phone.dispatch(savePreferences({ isAppLockOn: true }));
});

test('a preference survives a restart', async () => {
  await phone.launchApp();
  expect(phone.select(selectPreferences).isAppLockOn).toBe(true);
});

test('a preference does not reach another phone', async () => {
  await phone.syncWithServer();
  const secondPhone = await createReadyPhone(backend, account);
  expect(secondPhone.select(selectPreferences).isAppLockOn).toBe(false);
});
