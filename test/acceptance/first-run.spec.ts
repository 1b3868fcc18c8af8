import { expect } from '@playwright/test';
import { completeOnboarding, pairBracelet, signUp } from '../../dev/driver/account-steps';
import { test } from './fixtures';
import { listServerValues } from './server-records';

const LAST_PERIOD_DATE = '2026-05-10';

test.beforeEach(({ phone }) => signUp(phone));

test('Empty app: onboarding leads to pairing, then to a prompt to wear the bracelet', async ({
  phone,
}) => {
  await completeOnboarding(phone, LAST_PERIOD_DATE);
  await expect(phone.getHeading('Pair bracelet')).toBeVisible();
  await expect(phone.getButton(/BR-00A1/)).toContainText('Battery 82%');

  await pairBracelet(phone);

  await expect(phone.getText('Wear your bracelet tonight')).toBeVisible();
  await expect(phone.getText('Cycle day 3')).toBeVisible();
});

test('Bluetooth denied: the app explains the permission and leads to the system settings', async ({
  phone,
}) => {
  await phone.setCondition('Bluetooth denied', true);
  await completeOnboarding(phone, LAST_PERIOD_DATE);
  await expect(phone.getText(/sends your nights to this phone/)).toBeVisible();

  await phone.tapButton('Open settings');
  await phone.tapDialogButton('Allow');
  await phone.tapButton('Try again');

  await expect(phone.getButton(/BR-00A1/)).toBeVisible();
});

test('First sync: three nights are stored with the time of the sync', async ({
  phone,
  database,
}) => {
  await completeOnboarding(phone, LAST_PERIOD_DATE);
  await pairBracelet(phone);
  await phone.sleepNights(3);
  await expect(phone.getText(/Not synced yet/)).toBeVisible();

  await phone.tapButton('Sync now');
  await expect(phone.getText('3 nights synced')).toBeVisible();
  await phone.tapButton('Done');

  await expect(phone.getText(/Synced today at 07:3\d/)).toBeVisible();
  const nights = (await phone.listFacts('night')).map(({ value }) => value);
  expect(nights.map(({ nightDate }) => nightDate)).toEqual([
    '2026-05-13',
    '2026-05-14',
    '2026-05-15',
  ]);
  await expect.poll(() => listServerValues(database, 'night')).toEqual(nights);
});
