import { expect } from '@playwright/test';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerCycles } from './server-records';

const QUESTION = 'Has your period started?';

// The period is predicted for 13 May. She syncs that morning, so no sync reminder is due.
test.beforeEach(async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths: [28, 28, 28], cycleDay: 28 }));
  await expect(phone.getText(QUESTION)).toBeHidden();
  await phone.sleepNights(1);
  await phone.syncBracelet();
});

test('Period confirmed: the push arrives at the reminder time, and confirming starts a cycle', async ({
  phone,
  database,
}) => {
  await phone.openTab('Settings');
  await expect(phone.pushes).toHaveCount(0);
  await phone.moveToTime('2026-05-13', '09:00');

  await phone.pushes.click();
  await phone.tapButton('Confirm');

  await expect(phone.getText('Cycle day 1')).toBeVisible();
  await phone.waitForServer();
  expect((await listServerCycles(database)).slice(-2)).toMatchObject([
    { start_date: '2026-04-15', end_date: '2026-05-12', state: 'closed' },
    { start_date: '2026-05-13', state: 'open' },
  ]);
});

test('Period rejected: a rejected confirmation is asked again two days later', async ({
  phone,
}) => {
  await phone.tapButton('Not yet');
  await phone.sleepNights(1);
  await expect(phone.getText('Cycle day 30')).toBeVisible();
  await expect(phone.getText(QUESTION)).toBeHidden();

  await phone.sleepNights(1);

  await expect(phone.getText(QUESTION)).toBeVisible();
});
