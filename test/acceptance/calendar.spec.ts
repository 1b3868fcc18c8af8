import { expect } from '@playwright/test';
import { swipeLeft } from '../../dev/driver/gestures';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerCycles } from './server-records';

// The closed cycle runs from 5 April to 2 May, and today is 12 May.
test.beforeEach(async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths: [28], cycleDay: 10 }));
  await phone.openTab('Calendar');
});

test('a past month shows its period, window and peak, with a legend', async ({ phone }) => {
  await phone.tapButton('Previous month');

  await expect(phone.getButton(/April.*, Period/)).toHaveCount(5);
  await expect(phone.getButton(/April.*, Peak/)).toHaveCount(2);
  await expect(phone.getButton(/^Monday 13 April, Cycle day 9, Fertile/)).toBeVisible();
  await expect(
    phone.screen.getByRole('list', { name: 'Legend' }).getByRole('listitem'),
  ).toContainText(['Period', 'Fertile', 'Peak']);
});

test('swiping forward shows three predicted periods', async ({ phone }) => {
  for (const date of ['31 May', '28 June', '26 July']) {
    await expect(phone.getButton(`Sunday ${date}, Predicted period`)).toBeVisible();
    await swipeLeft(phone.screen.getByTestId('pager'));
  }
});

test('a night that was not recorded is marked as a sync gap', async ({ phone }) => {
  await phone.moveToTime('2026-05-14', '07:30');

  await expect(phone.getButton(/Sync gap/)).toHaveAccessibleName(/^Wednesday 13 May/);
});

test('a day shows nine parameters, each beside its baseline', async ({ phone }) => {
  const { value: night } = (await phone.listFacts('night')).at(-1);
  await phone.tapButton(/^Tuesday 12 May/);

  await expect(phone.getText(`${night.skinTempC.toFixed(2)} °C`)).toBeVisible();
  await expect(phone.getText(/^Baseline \d/)).toHaveCount(9);
});

test('daytime sleep says why it does not count, and offers the sleep window', async ({ phone }) => {
  await phone.sleepNights(1, 'daytime');
  await phone.openTab('Today');
  await phone.syncBracelet();
  await phone.openTab('Calendar');
  await phone.tapButton(/^Wednesday 13 May/);
  await expect(phone.getText('You slept outside your sleep window')).toBeVisible();

  await phone.tapButton('Change sleep window');

  await expect(phone.getHeading('Sleep window')).toBeVisible();
});

test('a future day offers no entries, and says why', async ({ phone }) => {
  await phone.tapButton(/^Wednesday 13 May/);

  await expect(phone.getHeading('This day hasn’t come yet')).toBeVisible();
  await expect(phone.screen.getByRole('checkbox')).toHaveCount(0);
});

test.describe('Log period', () => {
  test.beforeEach(({ phone }) => phone.tapButton('Log period'));

  test('adds a whole past period from its first day', async ({ phone, database }) => {
    await phone.tapButton('Previous month');
    await phone.tapButton('Previous month');
    await phone.tapButton('Sunday 8 March');
    await phone.tapButton('Save 8–12 Mar');
    await phone.waitForServer();

    await expect(phone.getHeading('Calendar')).toBeVisible();
    await expect
      .poll(async () => (await listServerCycles(database))[0])
      .toMatchObject({ start_date: '2026-03-08', period_end: '2026-03-12' });
  });

  test('refuses a future start, and says why', async ({ phone }) => {
    await phone.tapButton(/^Wednesday 13 May/);

    await expect(phone.getText(/^That day hasn’t come yet/)).toBeVisible();
    await expect(phone.getButton(/^Save/)).toHaveCount(0);
  });

  test('explains a bleed that is too soon to start a cycle', async ({ phone }) => {
    await phone.tapButton(/^Monday 11 May/);
    await phone.tapButton('Save 11–12 May');

    await expect(phone.getText(/so it counts as spotting/)).toBeVisible();
  });
});
