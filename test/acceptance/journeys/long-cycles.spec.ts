import { expect } from '@playwright/test';
import { test } from '../fixtures';
import { setTrueCycleLength, sleepAndSyncNights } from './steps';

const QUESTION = 'Has your period started?';

// Her earlier cycles lasted 48 to 70 days, with a median of 58. Today is cycle day 24.
test('she tracks a 70-day cycle and then a 50-day cycle', async ({ phone }) => {
  const fertileStatus = phone.getHeading(/^(Fertile|Peak)$/);
  await phone.loadScenario('irregular');

  await test.step('a late ovulation, on day 56, postpones the period question', async () => {
    await setTrueCycleLength(phone, 70);
    await sleepAndSyncNights(phone, 10);
    await expect(phone.getText('Cycle day 34')).toBeVisible();
    await expect(fertileStatus).toBeHidden();
    await sleepAndSyncNights(phone, 20);
    await expect(fertileStatus).toBeVisible();
    await sleepAndSyncNights(phone, 7);
    await expect(phone.getText('Cycle day 61')).toBeVisible();
    await expect(phone.getText('Rise confirmed')).toBeVisible();
    await expect(phone.getText(QUESTION)).toBeHidden();
    await sleepAndSyncNights(phone, 10);
    await phone.tapButton('Confirm');
  });

  await test.step('an early ovulation, on day 36, is seen before the fallback day', async () => {
    await setTrueCycleLength(phone, 50);
    await sleepAndSyncNights(phone, 33);
    await expect(fertileStatus).toBeVisible();
    await sleepAndSyncNights(phone, 17);
    await phone.tapButton('Log period');
    await phone.tapButton(/^Monday 17 August/);
    await phone.tapButton(/^Save/);
  });

  await phone.openTab('History');
  await expect(phone.getButton(/^\d+ days/)).toContainText(['50 days', '70 days', '66 days']);
});
