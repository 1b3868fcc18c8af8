import { createAccount, createReadyPhone } from '../../../test/support/connected-phone';
import { createLocalTestBackend } from '../../../test/support/local-test-backend';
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
  await phone.launch();
  expect(phone.select(selectPreferences).isAppLockOn).toBe(true);
});

test('a preference does not reach another phone', async () => {
  await phone.sync();
  const secondPhone = await createReadyPhone(backend, account);
  expect(secondPhone.select(selectPreferences).isAppLockOn).toBe(false);
});
