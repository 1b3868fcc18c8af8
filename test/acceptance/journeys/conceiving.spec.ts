import { expect } from '@playwright/test';
import { completeOnboarding, pairBracelet, signUp } from '../../../dev/driver/account-steps';
import { importFile } from '../../../dev/driver/import-steps';
import { test } from '../fixtures';
import { listServerCycles } from '../server-records';
import { setTrueCycleLength, sleepAndSyncNights } from './steps';

/** Three 30-day cycles before the period of 12 May. She types 28 at onboarding. */
const SPREADSHEET = 'date,flow\n2026-02-11,heavy\n2026-03-13,heavy\n2026-04-12,heavy\n';

/** From cycle day 1 to the day on which the next period is due. She ovulates on day 16. */
async function trackCycle(phone) {
  await sleepAndSyncNights(phone, 13);
  await expect(phone.getHeading(/^(Fertile|Peak)$/)).toBeVisible();
  await sleepAndSyncNights(phone, 7);
  await expect(phone.getText('Rise confirmed')).toBeVisible();
  await sleepAndSyncNights(phone, 10);
}

test('she imports her history and conceives in her third cycle', async ({ phone, database }) => {
  await test.step('the first forecast uses the imported cycles', async () => {
    await signUp(phone);
    await completeOnboarding(phone, '2026-05-12');
    await pairBracelet(phone);
    await setTrueCycleLength(phone, 30);
    await expect(phone.getText('Tue 9 Jun')).toBeVisible();
    await importFile(phone, SPREADSHEET);
    await expect(phone.getText('Thu 11 Jun')).toBeVisible();
  });

  for (const cycleNumber of [1, 2]) {
    await test.step(`cycle ${cycleNumber} ends in a period`, async () => {
      await trackCycle(phone);
      await phone.tapButton('Confirm');
      await expect(phone.getText('Cycle day 1')).toBeVisible();
    });
  }

  await test.step('cycle 3 ends in a positive test and pregnancy mode', async () => {
    await trackCycle(phone);
    await phone.tapButton('Not yet');
    await phone.tapButton('Log today');
    await phone.screen.getByRole('group', { name: 'Pregnancy test' }).getByText('Positive').click();
    await phone.tapButton('Switch to pregnancy mode');
    await phone.tapButton('Start pregnancy mode');
    await expect(phone.getHeading('Week 5')).toBeVisible();
  });

  await phone.waitForServer();
  expect(await listServerCycles(database)).toMatchObject([
    { start_date: '2026-02-11', fertile_confirmed: false },
    { start_date: '2026-03-13', fertile_confirmed: false },
    { start_date: '2026-04-12', fertile_confirmed: false },
    { start_date: '2026-05-12', fertile_confirmed: true },
    { start_date: '2026-06-11', fertile_confirmed: true },
    { start_date: '2026-07-11', fertile_confirmed: true },
  ]);
});
