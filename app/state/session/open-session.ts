import { Mutex } from 'async-mutex';
import type { AuthProvider, Session } from '../../ports/auth-provider';
import type { AppThunk } from '../app-thunk';
import type { StoredSession } from '../persistence/session-store';
import { hasAccountStore, openAccountStore, type OpenedStore } from '../persistence/store-registry';
import { queueSessionEnd } from './end-session';
import { sendPendingRequests } from './pending-requests';
import { accountClosed, accountOpened, startupBegan, storageFailed } from './session-slice';

/** Opens the stored session without the network. It is also the retry after `storage_error`. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports, sessionStore }) => {
    const { status } = getState().session;
    if (status !== 'not_started' && status !== 'storage_error') return;
    dispatch(startupBegan());
    try {
      const { session, pendingRequests } = await sessionStore.read();
      if (session && hasAccountStore(ports, session.subject)) {
        dispatch(openAccount(session, await openAccountStore(ports, session.subject)));
        return;
      }
      // The iOS keychain outlives an uninstall. Reinstalling must not bypass the app lock.
      if (session) await queueSessionEnd(sessionStore, 'signOut');
      const isDeleting = pendingRequests.some(({ type }) => type === 'deleteAccount');
      dispatch(accountClosed(isDeleting ? 'deletion_pending' : null));
    } catch {
      dispatch(storageFailed());
    }
  };
}

/** Signs in with the session that `authenticate` obtains. */
export function createSession(
  authenticate: (auth: AuthProvider) => Promise<Session>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports, sessionStore }) => {
    // A pending deletion would otherwise erase the account after she has signed in to it again.
    await dispatch(sendPendingRequests());
    const session = await authenticate(ports.auth);
    const { subject, email, refreshToken } = session;
    const openedStore = await openAccountStore(ports, subject);
    await sessionStore.update(() => ({ session: { subject, email, refreshToken } }));
    dispatch(openAccount(session, openedStore));
  };
}

function openAccount(
  { subject, email, accessToken }: StoredSession & Partial<Session>,
  { store, snapshot }: OpenedStore,
): AppThunk {
  return (dispatch, _getState, context) => {
    context.account = {
      subject,
      store,
      accessToken: accessToken ? Promise.resolve(accessToken) : null,
      syncMutex: new Mutex(),
    };
    dispatch(accountOpened({ subject, email, ...snapshot }));
  };
}
