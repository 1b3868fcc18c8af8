import type { CodeRedemption, Credentials, PasswordChange } from '../../ports/auth-provider';
import { ServiceError, type ServiceErrorCode } from '../../ports/service-error';
import type { AppThunk, OpenAccount, ThunkContext } from '../app-thunk';
import { sendAuthorized } from './access-token';
import { endSession } from './end-session';
import { createSession } from './open-session';

export type AccountFailure = ServiceErrorCode | 'storage_error';

/** Never rejects. Resolves to null on success. */
type AccountThunk = AppThunk<Promise<AccountFailure | null>>;

/** Mails a code for `verifyEmail`. Repeating it mails a new one. */
export function signUp(credentials: Credentials): AccountThunk {
  return catchFailure((_dispatch, _getState, { ports }) => ports.auth.signUp(credentials));
}

export function verifyEmail(redemption: CodeRedemption): AccountThunk {
  return catchFailure(createSession((auth) => auth.verifyEmail(redemption)));
}

export function signIn(credentials: Credentials): AccountThunk {
  return catchFailure(createSession((auth) => auth.signIn(credentials)));
}

/** Mails a code for `resetPassword`. */
export function requestPasswordReset(email: string): AccountThunk {
  return catchFailure((_dispatch, _getState, { ports }) => ports.auth.requestPasswordReset(email));
}

/** Also signs in. */
export function resetPassword(redemption: CodeRedemption): AccountThunk {
  return catchFailure(createSession((auth) => auth.resetPassword(redemption)));
}

export function changePassword(change: PasswordChange): AccountThunk {
  return catchFailure((dispatch, _getState, context) =>
    dispatch(
      sendAuthorized(requireAccount(context), (token) =>
        context.ports.auth.changePassword(token, change),
      ),
    ),
  );
}

/** Works offline. The encrypted store and its unsent facts stay for her next sign-in. */
export function signOut(): AccountThunk {
  return catchFailure((dispatch, _getState, context) =>
    dispatch(endSession(requireAccount(context), 'signOut', null)),
  );
}

/** Erases the phone's copy at once, and the server's as soon as it can be reached. */
export function deleteAccount(): AccountThunk {
  return catchFailure((dispatch, _getState, context) =>
    dispatch(endSession(requireAccount(context), 'deleteAccount', 'deletion_pending')),
  );
}

function catchFailure(thunk: AppThunk<Promise<void>>): AccountThunk {
  return async (dispatch) => {
    try {
      await dispatch(thunk);
      return null;
    } catch (error) {
      return error instanceof ServiceError ? error.code : 'storage_error';
    }
  };
}

function requireAccount({ account }: ThunkContext): OpenAccount {
  if (!account) throw new ServiceError('session_revoked');
  return account;
}
