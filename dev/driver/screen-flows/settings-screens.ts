import { chooseFile } from '../import-steps';
import { visitPushedScreens, type ScreenFlow } from './screen-flow';

export const visitSettingsScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('window-opening');
  await phone.openTab('Settings');
  await visitScreen('settings');
  await visitPushedScreens(phone, visitScreen, {
    'cycle-settings': /^Typical cycle/,
    bracelet: /^Bracelet/,
    'sleep-window': /^Sleep window/,
    notifications: /^Notifications/,
    backup: /^Backup/,
    help: 'Help and FAQ',
    profile: /^Profile/,
    'change-password': 'Change password',
    'delete-account': 'Delete account',
  });

  await phone.tapButton('About Morrow');
  await visitScreen('about');
  await visitPushedScreens(phone, visitScreen, { sources: 'Sources' });
  await phone.tapButton('Back');

  await phone.tapButton(/^Goal/);
  await visitScreen('goal');
  await phone.chooseOption(/I’m pregnant/);
  await visitPushedScreens(phone, visitScreen, { 'start-pregnancy': 'Continue' });

  await phone.tapButton('Sign out');
  await phone.dialog.waitFor();
  await visitScreen('sign-out-sheet');
  await phone.tapDialogButton('Close');

  await phone.getSwitch('App lock').click();
  await phone.tapDialogButton('Recognise me');
  await phone.screen.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await phone.page.reload();
  await phone.tapDialogButton('Cancel');
  await visitScreen('locked');
};

export const visitDataTransferScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('window-opening');
  await phone.openTab('Settings');
  await visitPushedScreens(phone, visitScreen, { export: 'Export your data' });

  await phone.tapButton('Import your history');
  await chooseFile(phone, '{"app": "unknown"}');
  await phone.screen.getByRole('alert').waitFor();
  await visitScreen('import-unrecognised');
  await chooseFile(phone, 'date,flow\n01/02/2025,heavy\n02/02/2025,medium\n03/02/2025,purple');
  await phone.screen.getByRole('radio').first().click();
  await visitScreen('import-date-order');
  await phone.tapButton('Continue');
  await phone.getHeading('Preview').waitFor();
  await visitScreen('import-preview');
  await phone.tapButton('Import');
  await phone.getButton('Done').waitFor();
  await visitScreen('import-done');
};
