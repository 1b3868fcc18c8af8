import { ServiceError } from '../../ports/service-error';
import { assertAccountOpen, type AppThunk, type OpenAccount } from '../app-thunk';
import { uploadedTokenChanged } from '../notifications/notifications-slice';
import { sendAuthorized } from '../session/access-token';
import { sendPendingRequests } from '../session/pending-requests';
import { pullFacts } from './pull-facts';
import { syncFinished, syncStarted, type SyncFailure } from './sync-slice';
import { uploadUnsentFacts } from './upload-facts';

/**
 * Exchanges everything outstanding with the server, after any sync that is already running.
 * Never rejects; resolves to false when a retry is needed.
 */
export function syncWithServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { account }) => {
    const tasks = [
      dispatch(sendPendingRequests()).then(
        () => true,
        () => false,
      ),
    ];
    if (account) tasks.push(account.syncMutex.runExclusive(() => dispatch(syncAccount(account))));
    return (await Promise.all(tasks)).every(Boolean);
  };
}

function syncAccount(account: OpenAccount): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    if (context.account !== account) return false;
    dispatch(syncStarted());
    let failure: SyncFailure | null = null;
    try {
      await dispatch(uploadUnsentFacts(account));
      const hasRequeued = await dispatch(pullFacts(account));
      if (hasRequeued) await dispatch(uploadUnsentFacts(account));
      await dispatch(uploadPushToken(account));
    } catch (error) {
      failure = error instanceof ServiceError ? 'unreachable' : 'storage_error';
    }
    if (context.account === account) dispatch(syncFinished(failure));
    return failure === null;
  };
}

function uploadPushToken(account: OpenAccount): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { registration, uploadedToken } = getState().notifications;
    if (!registration || registration.token === uploadedToken) return;
    await dispatch(
      sendAuthorized(account, (accessToken) =>
        context.ports.syncClient.registerPushToken(accessToken, registration),
      ),
    );
    assertAccountOpen(context, account);
    dispatch(uploadedTokenChanged(registration.token));
  };
}
