import type { Ports } from '../../ports/ports';
import { hasErrorCode } from '../../ports/service-error';
import type { AppThunk } from '../app-thunk';
import type { PendingRequest } from '../persistence/session-store';
import { eraseAccountStore } from '../persistence/store-registry';
import { signOutNoticeChanged } from './session-slice';

/** Delivers queued sign-outs and deletions. Rejects when one is still pending. */
export function sendPendingRequests(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports, sessionStore }) => {
    for (const request of (await sessionStore.read()).pendingRequests) {
      const outcome = await sendRequest(ports, request);
      await sessionStore.update(({ pendingRequests }) => ({
        pendingRequests: pendingRequests.filter(
          ({ refreshToken }) => refreshToken !== request.refreshToken,
        ),
      }));
      if (request.type !== 'deleteAccount') continue;
      dispatch(signOutNoticeChanged(outcome === 'done' ? 'account_deleted' : 'deletion_refused'));
    }
  };
}

async function sendRequest(ports: Ports, request: PendingRequest): Promise<'done' | 'refused'> {
  if (request.type === 'deleteAccount') await eraseAccountStore(ports, request.subject);
  try {
    await ports.auth[request.type](request.refreshToken);
    return 'done';
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted')) return 'done';
    if (hasErrorCode(error, 'session_revoked')) return 'refused';
    // No retry can succeed, and a request that stays pending blocks every sign-in.
    if (hasErrorCode(error, 'invalid_request')) return 'refused';
    throw error;
  }
}
