import { selectEmail } from '../../app/state/selectors';
import {
  deleteAccount,
  signOut,
  signUp,
  verifyEmail,
  type AccountFailure,
} from '../../app/state/session/account-thunks';
import { syncWithServer } from '../../app/state/sync/sync-account';
import { findMailedCode } from '../inbox/mail';
import type { Simulation } from '../simulation/simulation';

export const SCENARIO_PASSWORD = 'quiet morning tea';

const MAIL_TIMEOUT_MS = 20_000;

export function isScenarioEmail(email: string): boolean {
  return /^scenario-\w+@example\.com$/.test(email);
}

function assertSuccess(failure: AccountFailure | null): void {
  if (failure) throw new Error(`An account request failed with "${failure}"`);
}

function waitForCode({ state: { mails } }: Simulation, email: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const unsubscribe = mails.subscribe(checkInbox);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`No code reached ${email} within ${MAIL_TIMEOUT_MS} ms`));
    }, MAIL_TIMEOUT_MS);

    function checkInbox() {
      const mail = mails.get().find(({ to }) => to === email);
      const code = mail && findMailedCode(mail);
      if (!code) return;
      unsubscribe();
      clearTimeout(timer);
      resolve(code);
    }
    checkInbox();
  });
}

/** Deletes an earlier scenario's account, and only signs out of any other. */
export async function leaveAccount({ store }: Simulation): Promise<void> {
  const email = selectEmail(store.getState());
  if (email === null) return;
  assertSuccess(await store.dispatch(isScenarioEmail(email) ? deleteAccount() : signOut()));
}

/** Signs up through the app's own thunks, so that it works with either account service. */
export async function createScenarioAccount(simulation: Simulation): Promise<void> {
  const { dispatch } = simulation.store;
  const email = `scenario-${Date.now().toString(36)}@example.com`;
  assertSuccess(await dispatch(signUp({ email, password: SCENARIO_PASSWORD })));
  const code = await waitForCode(simulation, email);
  assertSuccess(await dispatch(verifyEmail({ email, code, password: SCENARIO_PASSWORD })));
  await dispatch(syncWithServer());
}
