import { expect } from '@playwright/test';
import {
  readMailedCode,
  readScenarioCredentials,
  restoreAccount,
  signIn,
} from '../../dev/driver/account-steps';
import { test } from './fixtures';

const NEW_PASSWORD = 'amber meadow compass';

test.beforeEach(({ phone }) => phone.loadScenario('window-opening'));

test('a second phone that signs in shows the same data', async ({ phone, openSecondPhone }) => {
  await phone.sleepNights(1);
  await phone.syncBracelet();
  await phone.waitForServer();
  const secondPhone = await openSecondPhone();

  await restoreAccount(secondPhone, await readScenarioCredentials(phone));

  await expect(secondPhone.getHeading('Fertile')).toBeVisible();
  await expect(secondPhone.screen).toMatchAriaSnapshot(await phone.screen.ariaSnapshot());
  await expect.poll(() => secondPhone.listFacts('night')).toEqual(await phone.listFacts('night'));
});

test('a password reset restores the account and ends other sessions', async ({
  phone,
  openSecondPhone,
}) => {
  const { email } = await readScenarioCredentials(phone);
  const secondPhone = await openSecondPhone();
  await secondPhone.tapButton('Sign in');
  await secondPhone.tapButton('Forgot your password?');
  await secondPhone.fillField('Email', email);
  await secondPhone.tapButton('Send code');

  await secondPhone.fillField('Code', await readMailedCode(secondPhone, 'Reset'));
  await secondPhone.fillField('New password', NEW_PASSWORD);
  await secondPhone.tapButton('Save and sign in');

  await expect(secondPhone.getText('Cycle day 10')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getText('Please sign in again')).toBeVisible();
  await signIn(phone, { email, password: NEW_PASSWORD });
  await expect(phone.getText('Cycle day 10')).toBeVisible();
});

test('deleting the account erases it from both phones and the server', async ({
  phone,
  openSecondPhone,
  database,
}) => {
  const credentials = await readScenarioCredentials(phone);
  const [{ id: accountId }] = await database.query('SELECT id FROM accounts');
  const secondPhone = await openSecondPhone();
  await restoreAccount(secondPhone, credentials);
  await expect(secondPhone.getText('Cycle day 10')).toBeVisible();
  await secondPhone.setCondition('Airplane mode', true);

  await phone.openTab('Settings');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete everything');
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await secondPhone.setCondition('Airplane mode', false);

  await expect(secondPhone.getText('Your account has been deleted')).toBeVisible();
  for (const { page } of [phone, secondPhone]) {
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('skinTempC');
  }
  const dump = String(await database.dump());
  expect(dump).not.toContain(accountId);
  expect(dump).not.toContain(credentials.email);
});
