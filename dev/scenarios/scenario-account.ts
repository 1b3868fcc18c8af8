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
import { waitForResult } from '../observable';
import type { Simulation } from '../simulation/simulation';

export const SCENARIO_PASSWORD = 'quiet morning tea';

export function isScenarioEmail(email: string): boolean {
  return /^scenario-\w+@example\.com$/.test(email);
}

function assertSuccess(failure: AccountFailure | null): void {
  if (failure) throw new Error(`An account request failed with "${failure}"`);
}

/** Deletes an earlier scenario's account, and only signs out of any other. */
export async function endCurrentSession({ store }: Simulation): Promise<void> {
  const email = selectEmail(store.getState());
  if (email === null) return;
  assertSuccess(await store.dispatch(isScenarioEmail(email) ? deleteAccount() : signOut()));
}

/** Signs up through the app's own thunks, so that it works with either account service. */
export async function createScenarioAccount(simulation: Simulation): Promise<void> {
  const { dispatch } = simulation.store;
  const email = `scenario-${Date.now().toString(36)}@example.com`;
  assertSuccess(await dispatch(signUp({ email, password: SCENARIO_PASSWORD })));
  const code = await waitForResult(simulation.state.mails, `a code for ${email}`, (mails) =>
    findMailedCode(mails, email),
  );
  assertSuccess(await dispatch(verifyEmail({ email, code, password: SCENARIO_PASSWORD })));
  await dispatch(syncWithServer());
}
