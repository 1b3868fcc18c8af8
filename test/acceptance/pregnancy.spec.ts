import { expect } from '@playwright/test';
import { readScenarioCredentials, restoreAccount } from '../../dev/driver/account-steps';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerValues } from './server-records';

test('Pregnancy mode: Today shows the week, hides fertility and sends no period confirmation', async ({
  phone,
}) => {
  // The last period was 60 days ago, and the next is predicted for tomorrow.
  await phone.loadScenario(
    buildSteadyScenario({ closedCycleLengths: [61, 61, 61], cycleLength: 61, cycleDay: 61 }),
  );
  await expect(phone.getText('Wed 13 May')).toBeVisible();

  await phone.openTab('Settings');
  await phone.tapButton(/^Goal/);
  await phone.chooseOption(/I’m pregnant/);
  await phone.tapButton('Continue');
  await phone.pickValue('First day of your last period', '2026-03-13');
  await phone.tapButton('Start pregnancy mode');

  await expect(phone.getHeading('Week 9')).toBeVisible();
  await expect(phone.getText(/fertile|peak|unknown/i)).toHaveCount(0);

  await phone.sleepNights(1);
  await phone.syncBracelet();
  await phone.moveToTime('2026-05-13', '09:00');
  await expect(phone.getText('Has your period started?')).toBeHidden();
  // The next day's sync reminder proves that an earlier push would have arrived by then.
  await phone.moveToTime('2026-05-14', '09:00');
  await expect(phone.pushes).toHaveText([/sync/i]);
});

test('past week 42, Today says to call a clinician', async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ cycleDay: 295, isPregnant: true }));

  await expect(phone.getHeading('Week 42')).toBeVisible();
  await expect(phone.getText('42w 0d')).toBeVisible();
  await expect(phone.getText('Call your midwife or doctor today')).toBeVisible();
});

test.describe('60 days into a pregnancy', () => {
  async function endPregnancy(phone, ...options) {
    await phone.tapButton('End pregnancy mode');
    await phone.getHeading('End pregnancy mode').waitFor();
    for (const option of options) await phone.chooseOption(option);
    await phone.tapButton('End pregnancy mode');
    await phone.tapButton('Done');
  }

  test.beforeEach(async ({ phone }) => {
    await phone.loadScenario(buildSteadyScenario({ cycleDay: 61, isPregnant: true }));
    await phone.openTab('Pregnancy');
    await expect(phone.getHeading('Week 9 · 8w 4d')).toBeVisible();
  });

  test('the article says that it is unreviewed and leads to its sources', async ({ phone }) => {
    await phone.tapButton(/^This week/);
    await expect(phone.getHeading('Your first appointment')).toBeVisible();
    await expect(phone.getText(/no clinician has reviewed it/)).toBeVisible();

    await phone.tapButton('Sources');
    await expect(phone.getButton(/Centers for Disease Control/)).toBeVisible();
  });

  test('the articles of other weeks open', async ({ phone }) => {
    await phone.tapButton('All weeks');
    await phone.chooseOption('Third');
    await phone.tapButton(/^Week 41,/);
    await phone.tapButton('Next week');

    await expect(phone.getText('Week 42 · 41w 0d to 41w 6d')).toBeVisible();
    await expect(phone.getButton('Next week')).toBeDisabled();
  });

  test('the trend shows the mean of the nights of the current week', async ({ phone }) => {
    const nights = (await phone.listFacts('night')).filter(({ id }) => id >= '2026-05-08');
    const meanPulse = nights.reduce((sum, { value }) => sum + value.pulseBpm, 0) / nights.length;

    await expect(phone.screen.getByRole('status')).toHaveText(
      `${meanPulse.toFixed(1)} bpm Week 9 average`,
      { useInnerText: true },
    );
  });

  test('a due date from a scan moves the week and keeps the last period', async ({
    phone,
    database,
  }) => {
    await phone.tapButton(/^Due date/);
    await phone.pickValue('Due date', '2026-12-13');
    await phone.tapButton('Save');

    await expect(phone.getHeading('Week 10 · 9w 2d')).toBeVisible();
    await phone.waitForServer();
    expect(await listServerValues(database, 'pregnancy')).toMatchObject([
      { lastPeriodDate: '2026-03-13', dueDate: '2026-12-13' },
    ]);
  });

  test('the warning signs are one tap from Today', async ({ phone }) => {
    await phone.openTab('Today');
    await phone.tapButton('Urgent warning signs');

    await expect(phone.getText('Your baby’s movements slow, stop or change')).toBeVisible();
  });

  test('ending needs no answers and removes pregnancy content at once', async ({ phone }) => {
    await endPregnancy(phone);

    await expect(phone.getHeading('You’re taking a break')).toBeVisible();
    await expect(phone.getText(/pregnan|baby|week \d/i)).toHaveCount(0);
    expect(await phone.listFacts('pregnancy')).toMatchObject([
      { value: { endedAt: '2026-05-12', outcome: null } },
    ]);
  });

  test('after a loss, the warning signs stay on Today and mention no baby', async ({ phone }) => {
    await endPregnancy(phone, 'Loss');
    await phone.tapButton('Urgent warning signs');

    await expect(phone.getText('Soaking a pad in an hour')).toBeVisible();
    await expect(phone.getText(/baby/i)).toHaveCount(0);
  });

  test('choosing another goal ends the pregnancy with that goal', async ({ phone }) => {
    await phone.openTab('Settings');
    await phone.tapButton(/^Goal/);
    await phone.chooseOption(/Know my body/);
    await phone.tapButton('Continue');
    await phone.tapButton('End pregnancy mode');
    await phone.tapButton('Done');

    await expect(phone.getHeading('Waiting for a period')).toBeVisible();
    expect(await phone.listFacts('goal')).toMatchObject([{ value: 'aware' }]);
  });

  test('a double tap on Continue does not also end the pregnancy', async ({ phone }) => {
    await phone.openTab('Settings');
    await phone.tapButton(/^Goal/);
    await phone.chooseOption(/Know my body/);

    // Paused timers make the two clicks a double tap, however slow the machine.
    await phone.page.clock.pauseAt(Date.now() + 60_000);
    await phone.getButton('Continue').dblclick();
    await phone.page.clock.resume();

    await phone.chooseOption('Rather not say');
    expect(await phone.listFacts('pregnancy')).toMatchObject([{ value: { endedAt: null } }]);
  });

  test('removing a pregnancy entered by mistake restores the cycle', async ({ phone }) => {
    await phone.tapButton('End pregnancy mode');
    await phone.tapButton('I turned this on by mistake');
    await phone.tapDialogButton('Remove');

    await expect(phone.getText('Cycle day 61')).toBeVisible();
    expect(await phone.listFacts('pregnancy')).toEqual([]);
  });

  test('a pregnancy ended by mistake resumes only after a confirmation', async ({ phone }) => {
    await endPregnancy(phone);
    await phone.tapButton('Choose a goal');
    await phone.chooseOption(/I’m pregnant/);
    await phone.tapButton('Continue');
    await phone.pickValue('First day of your last period', '2026-03-14');
    await phone.tapButton('Start pregnancy mode');
    await phone.tapDialogButton('Continue that pregnancy');

    await expect(phone.getText('8w 4d')).toBeVisible();
    expect(await phone.listFacts('pregnancy')).toHaveLength(1);
  });

  test('ending on another phone closes an open article', async ({ phone, openSecondPhone }) => {
    await phone.tapButton(/^This week/);
    await phone.setCondition('Airplane mode', true);
    const secondPhone = await openSecondPhone();
    await restoreAccount(secondPhone, await readScenarioCredentials(phone));
    await secondPhone.openTab('Pregnancy');
    await endPregnancy(secondPhone);
    await secondPhone.waitForServer();

    await phone.setCondition('Airplane mode', false);

    await expect(phone.getHeading('Pregnancy mode is off')).toBeVisible();
  });
});
