import { ServiceError } from '../../ports/service-error';
import type { AppThunk, OpenAccount } from '../app-thunk';
import { uploadPushToken } from '../notifications/push-token';
import { sendPendingRequests } from '../session/pending-requests';
import { pullFacts } from './pull-facts';
import { syncFinished, syncStarted, type SyncFailure } from './sync-slice';
import { uploadUnsentFacts } from './upload-facts';

/**
 * Exchanges everything outstanding with the server, after any sync that is already running.
 * Never rejects; resolves to false when a retry is needed.
 */
export function syncWithServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { account }) => {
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
  return async (dispatch, _, context) => {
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
