import { CREDENTIALS, fillCredentials, pairBracelet, verifyEmail } from '../account-steps';
import type { ScreenFlow } from './screen-flow';

export const visitSignInScreens: ScreenFlow = async (phone, visitScreen) => {
  await visitScreen('welcome');
  await phone.tapButton('Sign in');
  await fillCredentials(phone, CREDENTIALS);
  await phone.tapButton('Sign in');
  await phone.getText(/don’t match/).waitFor();
  await visitScreen('sign-in-refused');
  await phone.tapButton('Forgot your password?');
  await visitScreen('forgot-password');
  await phone.tapButton('Send code');
  await phone.getHeading('Choose a new password').waitFor();
  await visitScreen('reset-password');
};

export const visitOnboardingScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.setCondition('Bluetooth denied', true);
  await phone.tapButton('Create account');
  await phone.tapButton('Continue');
  await visitScreen('sign-up-invalid');
  await fillCredentials(phone, CREDENTIALS);
  await phone.tapButton('Continue');
  await phone.getHeading('Check your email').waitFor();
  await visitScreen('verify-email');
  await verifyEmail(phone);

  await phone.chooseOption(/Trying to conceive/);
  await visitScreen('onboarding-goal');
  await phone.tapButton('Continue');
  await phone.pickValue('Date of birth', '1994-06-18');
  await visitScreen('onboarding-profile');
  await phone.tapButton('Continue');
  await phone.pickValue('First day of your last period', '2026-05-10');
  await visitScreen('onboarding-cycle');
  await phone.tapButton('Continue');
  await visitScreen('onboarding-medical-note');
  await phone.tapButton('I understand');
  await phone.tapDialogButton('Allow');

  await phone.getButton('Open settings').waitFor();
  await visitScreen('pairing-denied');
  await phone.setCondition('Bluetooth denied', false);
  await phone.tapButton('Try again');
  await phone.getButton(/BR-00A1/).waitFor();
  await visitScreen('pairing');
  await pairBracelet(phone);

  for (const tab of ['Today', 'Calendar', 'Charts', 'History'] as const) {
    await phone.openTab(tab);
    await visitScreen(`${tab.toLowerCase()}-empty`);
  }
};
