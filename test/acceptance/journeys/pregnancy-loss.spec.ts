import { expect } from '@playwright/test';
import { readScenarioCredentials, restoreAccount } from '../../../dev/driver/account-steps';
import { test } from '../fixtures';

test('after a loss she takes a break and resumes on a new phone', async ({
  phone,
  openSecondPhone,
}) => {
  await phone.loadScenario('pregnant');

  await test.step('ending removes pregnancy content and keeps the warning signs', async () => {
    await phone.openTab('Pregnancy');
    await phone.tapButton('End pregnancy mode');
    await phone.chooseOption('Loss');
    await phone.chooseOption(/^Take a break/);
    await phone.tapButton('End pregnancy mode');
    await phone.tapButton('Done');
    await expect(phone.getHeading('You’re taking a break')).toBeVisible();
    await expect(phone.getText(/week \d|trimester|^Pregnancy$/i)).toHaveCount(0);
    await expect(phone.getButton(/warning signs/)).toBeVisible();
  });

  await test.step('no reminder is sent during the break', async () => {
    for (const date of ['2026-05-13', '2026-05-20', '2026-07-20']) {
      await phone.moveToTime(date, '09:00');
    }
    await expect(phone.pushes).toHaveCount(0);
  });

  const newPhone = await openSecondPhone();
  await test.step('the new phone restores the break and every night', async () => {
    await restoreAccount(newPhone, await readScenarioCredentials(phone));
    await expect(newPhone.getHeading('You’re taking a break')).toBeVisible();
    await expect.poll(() => newPhone.listFacts('night')).toEqual(await phone.listFacts('night'));
  });

  await test.step('a goal and a period start a new cycle', async () => {
    await newPhone.tapButton('Choose a goal');
    await newPhone.chooseOption(/^Trying to conceive/);
    await newPhone.tapButton('Save');
    await newPhone.tapButton('Log period');
    await newPhone.tapButton(/^Sunday 19 July/);
    await newPhone.tapButton(/^Save/);
    await expect(newPhone.getText('Cycle day 2')).toBeVisible();
    // 29 days, the median of her cycles without the pregnancy.
    await expect(newPhone.getText('Mon 17 Aug')).toBeVisible();
  });
});
