import type { AppThunk, OpenAccount } from '../app-thunk';
import type { PendingRequest, SessionStore } from '../persistence/session-store';
import { eraseAccountStore } from '../persistence/store-registry';
import { accountClosed, type SignOutNotice } from './session-slice';

/**
 * Replaces the stored session with a request to the server, in one write. That write commits the
 * sign-out or deletion: `sendPendingRequests` completes whatever a crash interrupts afterwards.
 */
export function queueSessionEnd(
  sessionStore: SessionStore,
  type: PendingRequest['type'],
): Promise<void> {
  return sessionStore.update(({ session, pendingRequests }) => {
    if (!session) return {};
    const { subject, refreshToken } = session;
    return {
      session: null,
      pendingRequests: [...pendingRequests, { type, subject, refreshToken }],
    };
  });
}

/** Does nothing when `account` is already closed. */
export function endSession(
  account: OpenAccount,
  type: PendingRequest['type'],
  notice: SignOutNotice | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    if (context.account !== account) return;
    await queueSessionEnd(context.sessionStore, type);
    if (context.account !== account) return;
    context.account = null;
    dispatch(accountClosed(notice));
    if (type === 'deleteAccount') await eraseAccountStore(context.ports, account.subject);
  };
}
