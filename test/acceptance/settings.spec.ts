import { expect } from '@playwright/test';
import { readScenarioCredentials, signIn } from '../../dev/driver/account-steps';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';
import { listServerValues } from './server-records';

const NEW_PASSWORD = 'amber meadow compass';

async function changePassword(phone, currentPassword) {
  await phone.tapButton('Change password');
  await phone.fillField('Current password', currentPassword);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Change password');
}

test.beforeEach(async ({ phone }) => {
  // The next period is due tomorrow.
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths: [28, 28, 28], cycleDay: 28 }));
  await phone.waitForServer();
  await phone.openTab('Settings');
});

test('a break hides the fertility status', async ({ phone }) => {
  await phone.tapButton(/^Goal/);
  await phone.chooseOption(/Take a break/);
  await phone.tapButton('Save');
  await phone.openTab('Today');

  await expect(phone.getHeading('You’re taking a break')).toBeVisible();
  await expect(phone.getText(/fertile/i)).toHaveCount(0);
});

test('months of trying before she joined count towards the check-up notice', async ({ phone }) => {
  await phone.tapButton(/^Goal/);
  await phone.chooseOption(/Trying to conceive/);
  await phone.pickValue('Trying since', '2025-03-01');
  await phone.tapButton('Save');
  await phone.openTab('Today');

  await expect(phone.getText(/^You have been trying for 14 months/)).toBeVisible();
});

test('a new date of birth reaches the server', async ({ phone, database }) => {
  await phone.tapButton(/^Profile/);
  await phone.pickValue('Date of birth', '1989-02-28');
  await phone.waitForServer();

  expect(await listServerValues(database, 'profile')).toEqual([{ dateOfBirth: '1989-02-28' }]);
});

test('a new typical cycle length shows in Settings', async ({ phone }) => {
  await phone.tapButton(/^Typical cycle/);
  await phone.tapButton(/increase cycle length/i);
  await phone.tapButton('Back');

  await expect(phone.getButton('Typical cycle 29 days')).toBeVisible();
});

test('Fahrenheit replaces Celsius on Today', async ({ phone }) => {
  await phone.chooseOption('Fahrenheit (°F)');
  await phone.openTab('Today');

  await expect(phone.getButton(/^Temperature.*°F/)).toBeVisible();
  await expect(phone.getText(/°C/)).toHaveCount(0);
});

test('unpairing and pairing again keeps every night', async ({ phone }) => {
  const nights = await phone.listFacts('night');
  await phone.tapButton(/^Bracelet/);
  await phone.tapButton('Unpair bracelet');
  await phone.tapDialogButton('Unpair');
  await phone.tapButton('Pair a bracelet');
  await phone.tapButton(/BR-00A1/);

  await expect.poll(() => phone.listFacts('device')).toHaveLength(1);
  expect(await phone.listFacts('night')).toEqual(nights);
});

test('a daytime sleep window recovers a discarded sleep', async ({ phone }) => {
  await phone.sleepNights(1, 'daytime');
  await phone.openTab('Today');
  await phone.syncBracelet();
  await expect(phone.getText('This night doesn’t count')).toBeVisible();

  await phone.openTab('Settings');
  await phone.tapButton(/^Sleep window/);
  await phone.chooseOption(/I sleep by day/);
  await phone.tapButton('Save');
  await phone.openTab('Today');

  await expect(phone.getButton(/^Resting pulse/)).toBeVisible();
});

test('a sleep window too short for any night is refused', async ({ phone }) => {
  await phone.tapButton(/^Sleep window/);
  await phone.pickValue('Until', '23:30');

  await expect(phone.getText('Allow at least 4 hours.')).toBeVisible();
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('the next reminder uses the chosen time and details', async ({ phone }) => {
  await phone.tapButton(/^Notifications/);
  await phone.pickValue('Reminder time', '06:15');
  await phone.getSwitch('Show details').click();
  await phone.waitForServer();

  await phone.moveToTime('2026-05-13', '06:15');

  await expect(phone.pushes).toHaveText([/Has your period started\?/]);
});

test('a refused notification permission leads to the system settings', async ({
  phone,
  openSecondPhone,
}) => {
  const secondPhone = await openSecondPhone();
  await signIn(secondPhone, await readScenarioCredentials(phone));
  await secondPhone.tapDialogButton('Don’t allow');
  await secondPhone.openTab('Settings');
  await secondPhone.tapButton('Notifications Not allowed');
  await secondPhone.tapButton('Allow notifications');

  await expect(secondPhone.getButton('Open phone settings')).toBeVisible();
});

test('the app lock applies from the next launch', async ({ phone }) => {
  await phone.getSwitch('App lock').click();
  await phone.tapDialogButton('Recognise me');
  await expect(phone.getSwitch('App lock')).toBeChecked();

  await phone.page.reload();

  await expect(phone.screen.getByText('Morrow is locked')).toBeVisible();
});

test('the app lock stays on when authentication is cancelled', async ({ phone }) => {
  await phone.getSwitch('App lock').click();
  await phone.tapDialogButton('Recognise me');

  await phone.getSwitch('App lock').click();
  await phone.tapDialogButton('Cancel');

  await expect(phone.getSwitch('App lock')).toBeChecked();
});

test('Backup counts an offline change until it is sent', async ({ phone }) => {
  await phone.setCondition('Airplane mode', true);
  await phone.chooseOption('Fahrenheit (°F)');
  await phone.tapButton('Backup 1 record waiting');
  await expect(phone.getText(/^You’re offline/)).toBeVisible();

  await phone.setCondition('Airplane mode', false);

  await expect(phone.getHeading('Up to date')).toBeVisible();
});

test('Backup lists a record that the server refuses', async ({ phone }) => {
  await phone.page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"F"', '"K"') }),
  );
  await phone.chooseOption('Fahrenheit (°F)');
  await phone.tapButton(/^Backup/);

  await expect(phone.getHeading('Not accepted')).toBeVisible();
  await expect(phone.getText(/The server couldn’t read it/)).toBeVisible();
});

test('an unsent record survives a sign-out that warns of it', async ({ phone, database }) => {
  const credentials = await readScenarioCredentials(phone);
  await phone.setCondition('Airplane mode', true);
  await phone.chooseOption('Fahrenheit (°F)');
  await phone.tapButton('Sign out');
  await expect(phone.getHeading('1 record not backed up')).toBeVisible();
  await phone.tapDialogButton('Sign out anyway');
  await phone.getButton('Sign in').waitFor();

  await phone.setCondition('Airplane mode', false);
  await signIn(phone, credentials);

  await expect.poll(() => listServerValues(database, 'temperatureUnit')).toEqual(['F']);
});

test('a changed password signs in on another phone', async ({ phone, openSecondPhone }) => {
  const { email, password } = await readScenarioCredentials(phone);
  await changePassword(phone, password);
  await phone.tapButton('Done');
  await expect(phone.getHeading('Settings')).toBeVisible();

  const secondPhone = await openSecondPhone();
  await signIn(secondPhone, { email, password: NEW_PASSWORD });

  await expect(secondPhone.getText('Cycle day 28')).toBeVisible();
});

test('a wrong current password is refused', async ({ phone }) => {
  await changePassword(phone, 'not the password');

  await expect(phone.getText('That isn’t your current password.')).toBeVisible();
});

test('a help search finds and opens an answer offline', async ({ phone }) => {
  await phone.setCondition('Airplane mode', true);
  await phone.tapButton('Help and FAQ');
  await phone.fillField('Search help', 'birth control');
  await expect(phone.getHeading('1 answer')).toBeVisible();
  await phone.tapButton('Can I use Morrow as contraception?');

  await expect(phone.getText(/^No\. Your status is an estimate/)).toBeVisible();
});
