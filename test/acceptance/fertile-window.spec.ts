import { expect } from '@playwright/test';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerCycles } from './server-records';

// Days 4 to 6 are the baseline. The calendar fallback would open the window on day 11, 17 May.
test.beforeEach(({ phone }) =>
  phone.loadScenario(buildSteadyScenario({ cycleLength: 30, cycleDay: 6 })),
);

test('Window opens: pulse +3 bpm with HRV -8% opens the window before the fallback day', async ({
  phone,
  database,
}) => {
  await phone.sleepNights(1, 'fertileSigns');
  await phone.syncBracelet();

  await expect(phone.getHeading('Fertile')).toBeVisible();
  await phone.waitForServer();
  expect(await listServerCycles(database)).toMatchObject([{ fertile_start: '2026-05-13' }]);
});

test('Window opens: a baseline night on the same day opens nothing', async ({
  phone,
  database,
}) => {
  await phone.sleepNights(1, 'baseline');
  await phone.syncBracelet();

  await expect(phone.getText('Cycle day 7')).toBeVisible();
  await expect(phone.getHeading('Not fertile')).toBeVisible();
  await phone.waitForServer();
  expect(await listServerCycles(database)).toMatchObject([{ fertile_start: null }]);
});

test('Window confirmed: three nights at +0.25 °C confirm ovulation and close the window', async ({
  phone,
  database,
}) => {
  await phone.sleepNights(3, 'baseline');
  await phone.sleepNights(5, 'fertileSigns');
  await phone.sleepNights(2, 'warm');
  await phone.syncBracelet();
  await expect(phone.getHeading('Fertile')).toBeVisible();

  await phone.sleepNights(1, 'warm');
  await phone.syncBracelet();

  await expect(phone.getHeading('Not fertile')).toBeVisible();
  await phone.waitForServer();
  expect(await listServerCycles(database)).toMatchObject([
    {
      fertile_start: '2026-05-16',
      ovulation_estimate: '2026-05-20',
      fertile_end: '2026-05-21',
      fertile_confirmed: true,
    },
  ]);
});
