import { expect } from '@playwright/test';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerValues } from './server-records';

function tapChoice(phone, group, name) {
  return phone.screen
    .getByRole('group', { name: group, exact: true })
    .getByRole('checkbox', { name, exact: true })
    .click();
}

test.beforeEach(({ phone }) => phone.loadScenario(buildSteadyScenario({ cycleDay: 20 })));

test.describe('from Today', () => {
  test.beforeEach(({ phone }) => phone.tapButton('Log today'));

  test('one tap on a choice saves it to the server', async ({ phone, database }) => {
    const choices = [
      ['Flow', 'Spotting', 'flow', { flow: 'spotting', source: 'user' }],
      ['Sex', 'Protected', 'sex', 'protected'],
      ['Ovulation test', 'Negative', 'ovulationTest', 'negative'],
      ['Pregnancy test', 'Negative', 'pregnancyTest', 'negative'],
      ['Cervical fluid', 'Creamy', 'cervicalFluid', 'creamy'],
      ['Symptoms', 'Headache', 'symptoms', ['headache']],
      ['An unusual night?', 'Alcohol', 'nightExclusion', 'alcohol'],
    ];
    for (const [group, name, kind, expected] of choices) {
      await tapChoice(phone, group, name);
      await expect
        .poll(async () => (await listServerValues(database, kind)).at(-1))
        .toEqual(expected);
    }
  });

  test('a positive pregnancy test offers pregnancy mode', async ({ phone }) => {
    await tapChoice(phone, 'Pregnancy test', 'Positive');
    await phone.tapButton('Switch to pregnancy mode');

    await expect(phone.getHeading('Pregnancy mode')).toBeVisible();
  });

  test('leaving with an unsaved note asks first', async ({ phone }) => {
    await phone.fillField('Note', 'Slept badly');
    await phone.tapButton('Back');
    await phone.tapButton('Keep editing');

    await expect(phone.screen.getByRole('textbox', { name: 'Note' })).toHaveValue('Slept badly');
  });
});

test.describe('from Day Detail', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openTab('Calendar');
    await phone.tapButton(/^Tuesday 12 May/);
  });

  test('an edited note replaces the earlier text', async ({ phone }) => {
    for (const text of ['First', 'Żółć, хорошо']) {
      await phone.fillField('Note', text);
      await phone.tapButton('Save note');
    }

    const notes = (await phone.listFacts('note')).filter(({ id }) => id.startsWith('2026-05-12'));
    expect(notes.map(({ value }) => value)).toEqual(['Żółć, хорошо']);
  });

  test('an entry is marked on the calendar', async ({ phone }) => {
    await phone.tapButton(/^Your log/);
    await tapChoice(phone, 'Sex', 'Unprotected');
    await phone.tapButton('Done');
    await phone.tapButton('Back');

    await expect(phone.getButton(/^Tuesday 12 May/)).toHaveAccessibleName(/Unprotected sex/);
  });

  test('clearing a mistaken period reopens the cycle', async ({ phone }) => {
    await tapChoice(phone, 'Flow', 'Heavy');
    await expect(phone.getText('Cycle day 1 · Period')).toBeVisible();

    await tapChoice(phone, 'Flow', 'Heavy');

    await expect(phone.getText('Cycle day 20')).toBeVisible();
  });

  test('flow marked as not a period starts no cycle', async ({ phone }) => {
    await tapChoice(phone, 'Flow', 'Light');
    await phone.tapButton('This was not a period');

    await expect(phone.getText('Cycle day 20')).toBeVisible();
  });

  test('spotting marked as a period starts a cycle', async ({ phone }) => {
    await tapChoice(phone, 'Flow', 'Spotting');
    await phone.tapButton('This was a period');

    await expect(phone.getText('Cycle day 1 · Period')).toBeVisible();
  });
});
