import { hasErrorCode } from '../../ports/service-error';
import {
  assertAccountOpen,
  type AppThunk,
  type OpenAccount,
  type ThunkContext,
} from '../app-thunk';
import { endSession } from './end-session';

/**
 * Calls `send` with an access token, and once more with a new one if the server refuses it. Ends
 * the session when the server says that it is revoked or that the account is deleted.
 */
export function sendAuthorized<Response>(
  account: OpenAccount,
  send: (accessToken: string) => Promise<Response>,
): AppThunk<Promise<Response>> {
  return async (dispatch, _getState, context) => {
    try {
      const accessToken = getAccessToken(context, account);
      return await accessToken.then(send).catch((error: unknown) => {
        if (!hasErrorCode(error, 'invalid_access_token')) throw error;
        // A concurrent request may already have replaced the refused token.
        if (account.accessToken === accessToken) account.accessToken = null;
        return getAccessToken(context, account).then(send);
      });
    } catch (error) {
      if (hasErrorCode(error, 'session_revoked')) {
        await dispatch(endSession(account, 'signOut', 'session_revoked'));
      } else if (hasErrorCode(error, 'account_deleted')) {
        await dispatch(endSession(account, 'deleteAccount', 'account_deleted'));
      }
      throw error;
    }
  };
}

function getAccessToken(context: ThunkContext, account: OpenAccount): Promise<string> {
  assertAccountOpen(context, account);
  account.accessToken ??= refreshSession(context, account).catch((error: unknown) => {
    account.accessToken = null;
    throw error;
  });
  return account.accessToken;
}

// The access token is used only after the rotated refresh token is stored. To the server, a failed
// keychain write is therefore the same as a lost response, which it allows the phone to retry.
async function refreshSession(context: ThunkContext, account: OpenAccount): Promise<string> {
  const { ports, sessionStore } = context;
  const { session } = await sessionStore.read();
  assertAccountOpen(context, account);
  if (!session) throw new Error('sessionStore has no session for the open account');

  const { accessToken, refreshToken } = await ports.auth.refresh(session.refreshToken);
  await sessionStore.update((latest) =>
    latest.session?.refreshToken === session.refreshToken
      ? { session: { ...session, refreshToken } }
      : {},
  );
  return accessToken;
}
