import { expect } from '@playwright/test';
import { test } from '../fixtures';
import { buildSteadyScenario } from '../steady-scenario';
import { listServerValues } from '../server-records';

test('she sleeps by day and crosses the date line without losing a sleep', async ({
  phone,
  database,
}) => {
  await phone.setTimeZone('Pacific/Auckland');
  await phone.loadScenario(buildSteadyScenario({ cycleDay: 1 }));

  await test.step('discarded day sleep counts once she moves the sleep window', async () => {
    await phone.sleepNights(2, 'daytime');
    await phone.syncBracelet();
    await expect(phone.getText(/fell outside your sleep window\.$/)).toBeVisible();
    await phone.tapButton('Move sleep window');
    await phone.chooseOption(/^I sleep by day/);
    await phone.tapButton('Save');
    await expect(phone.getButton(/^Resting pulse/)).toBeVisible();
  });

  await test.step('flying east repeats 14 May, and she sleeps on it again', async () => {
    await phone.setTimeZone('Pacific/Honolulu');
    await expect(phone.getText(/^Wed 13 May/)).toBeVisible();
    await phone.syncBracelet();
    await phone.sleepNights(2, 'daytime');
    await phone.syncBracelet();
    await expect(phone.getText('Cycle day 4')).toBeVisible();
  });

  await test.step('flying west skips 16 May', async () => {
    await phone.setTimeZone('Pacific/Auckland');
    await phone.syncBracelet();
    await phone.sleepNights(1, 'daytime');
    await phone.syncBracelet();
    await expect(phone.getText('Cycle day 6')).toBeVisible();
  });

  await expect
    .poll(() => listServerValues(database, 'night'))
    .toMatchObject([
      { nightDate: '2026-05-12' },
      { nightDate: '2026-05-13', validHours: 7 },
      { nightDate: '2026-05-14', validHours: 14 },
      { nightDate: '2026-05-15', validHours: 7 },
      { nightDate: '2026-05-17', validHours: 7 },
    ]);
});
