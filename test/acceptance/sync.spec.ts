import { expect } from '@playwright/test';
import { countLineSegments, readPlottedPoints } from './chart-reader';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerValues } from './server-records';

test.beforeEach(({ phone }) => phone.loadScenario(buildSteadyScenario({ cycleDay: 6 })));

test('Short night: a night of 3.2 hours is stored but does not count', async ({
  phone,
  database,
}) => {
  await phone.sleepNights(1, 'short');
  await phone.syncBracelet();

  await expect(phone.getText('This night doesn’t count')).toBeVisible();
  await expect
    .poll(async () => (await listServerValues(database, 'night')).at(-1))
    .toMatchObject({ nightDate: '2026-05-13', validHours: 3.2 });
});

test('Short night: a night of 3.2 hours leaves a gap in the chart', async ({ phone }) => {
  await phone.sleepNights(1, 'short');
  await phone.sleepNights(2, 'baseline');
  await phone.syncBracelet();

  await phone.openTab('Charts');

  const listPlottedDays = async () =>
    (await readPlottedPoints(phone)).map(([cycleDay]) => cycleDay);
  await expect.poll(listPlottedDays).toEqual([1, 2, 3, 4, 5, 6, 8, 9]);
  expect(await countLineSegments(phone)).toBe(2);
});

test('Offline sync: a sync in airplane mode updates Today, and uploads on reconnection', async ({
  phone,
  database,
}) => {
  await phone.setCondition('Airplane mode', true);
  await phone.sleepNights(1, 'fertileSigns');
  await phone.syncBracelet();
  await expect(phone.getHeading('Fertile')).toBeVisible();
  expect(await listServerValues(database, 'night')).toHaveLength(6);

  await phone.setCondition('Airplane mode', false);

  await expect.poll(() => listServerValues(database, 'night')).toHaveLength(7);
});

test('an unsent night survives an offline restart', async ({ phone, page, database }) => {
  await phone.setCondition('Airplane mode', true);
  await phone.sleepNights(1, 'fertileSigns');
  await phone.syncBracelet();
  await phone.setCondition('Bluetooth off', true);

  await page.reload();

  await expect(phone.getHeading('Fertile')).toBeVisible();
  await phone.setCondition('Airplane mode', false);
  await expect.poll(() => listServerValues(database, 'night')).toHaveLength(7);
});

test('outdated firmware blocks the sync until it is updated', async ({ phone }) => {
  await phone.setCondition('Old firmware', true);
  await phone.sleepNights(1);
  await phone.tapButton('Sync now');
  await expect(phone.getText('Update your bracelet')).toBeVisible();

  await phone.setCondition('Old firmware', false);
  await phone.tapButton('Try again');

  await expect(phone.getText('1 night synced')).toBeVisible();
});

test('nine nights without a sync bring three reminders and an overflow warning', async ({
  phone,
}) => {
  await phone.sleepNights(9);

  await expect(phone.pushes).toHaveText([/keep every night/, ...Array(3).fill(/Time to sync/)]);
});
