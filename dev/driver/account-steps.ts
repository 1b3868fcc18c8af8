import type { Credentials } from '../../app/ports/auth-provider';
import type { IsoDate } from '../../core/time/day';
import type { Phone } from './phone';

export const CREDENTIALS: Credentials = {
  email: 'user@example.com',
  password: 'violet harbour lantern',
};

/** Reads the code from the newest mail whose subject or recipient contains `text`. */
export function readMailedCode(phone: Phone, text: string): Promise<string> {
  return phone.panel.locator('summary', { hasText: text }).first().locator('code').innerText();
}

export async function readScenarioCredentials(phone: Phone): Promise<Credentials> {
  const values = phone.panel.getByRole('region', { name: 'Scenarios' }).locator('strong');
  return { email: await values.first().innerText(), password: await values.last().innerText() };
}

export async function fillCredentials(phone: Phone, credentials: Credentials): Promise<void> {
  await phone.fillField('Email', credentials.email);
  await phone.fillField('Password', credentials.password);
}

export async function verifyEmail(phone: Phone): Promise<void> {
  await phone.getHeading('Check your email').waitFor();
  await phone.fillField('Code', await readMailedCode(phone, CREDENTIALS.email));
  await phone.tapButton('Verify');
}

export async function signUp(phone: Phone): Promise<void> {
  await phone.tapButton('Create account');
  await fillCredentials(phone, CREDENTIALS);
  await phone.tapButton('Continue');
  await verifyEmail(phone);
}

export async function signIn(phone: Phone, credentials: Credentials): Promise<void> {
  await phone.tapButton('Sign in');
  await fillCredentials(phone, credentials);
  await phone.tapButton('Sign in');
}

/** Signs in on a new phone to an account that has reminders on. */
export async function restoreAccount(phone: Phone, credentials: Credentials): Promise<void> {
  await signIn(phone, credentials);
  await phone.tapDialogButton('Allow');
}

/** Ends on Pair bracelet, with the goal of conceiving, a 28-day cycle and reminders allowed. */
export async function completeOnboarding(phone: Phone, lastPeriodDate: IsoDate): Promise<void> {
  await phone.chooseOption(/Trying to conceive/);
  await phone.tapButton('Continue');
  await phone.pickValue('Date of birth', '1994-06-18');
  await phone.tapButton('Continue');
  await phone.pickValue('First day of your last period', lastPeriodDate);
  await phone.tapButton('Continue');
  await phone.tapButton('I understand');
  await phone.tapDialogButton('Allow');
}

export async function pairBracelet(phone: Phone): Promise<void> {
  await phone.tapButton(/BR-00A1/);
  await phone.getButton('Sync now').waitFor();
}
