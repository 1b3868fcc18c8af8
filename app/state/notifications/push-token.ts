import { assertAccountOpen, type AppThunk, type OpenAccount } from '../app-thunk';
import { sendAuthorized } from '../session/access-token';
import { uploadedTokenChanged } from './notifications-slice';

export function uploadPushToken(account: OpenAccount): AppThunk<Promise<void>> {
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
