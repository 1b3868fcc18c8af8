import { useRef, useState, type ReactNode } from 'react';
import type { AppThunk } from '../state/app-thunk';
import { useAppDispatch } from '../state/hooks';
import type { AccountFailure } from '../state/session/account-thunks';
import { Banner } from '../ui/Banner';

const SIGN_IN_AGAIN = 'Please sign in again.';

const FAILURE_MESSAGES: Record<AccountFailure, string> = {
  unreachable: "Can't reach sign-in, try again",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  invalid_request: 'Something in the form was not accepted. Check it and try again.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  common_password: 'That password is too easy to guess. Try a few unrelated words.',
  invalid_access_token: SIGN_IN_AGAIN,
  session_revoked: SIGN_IN_AGAIN,
  account_deleted: 'This account has been deleted.',
  storage_error: 'Morrow could not save on this phone. Free some space, then try again.',
};

interface AccountRequest {
  /** Resolves to whether the request succeeded. Does nothing while another is pending. */
  sendRequest: (thunk: AppThunk<Promise<AccountFailure | null>>) => Promise<boolean>;
  isPending: boolean;
  failureBanner: ReactNode;
}

export function useAccountRequest(
  messageOverrides?: Partial<Record<AccountFailure, string>>,
): AccountRequest {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  // Two taps can arrive before the render that follows the first.
  const isPendingRef = useRef(false);

  const sendRequest: AccountRequest['sendRequest'] = async (thunk) => {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    const result = await dispatch(thunk);
    isPendingRef.current = false;
    setIsPending(false);
    setFailure(result);
    return result === null;
  };

  const failureBanner = failure && (
    <Banner tone="error" title={messageOverrides?.[failure] ?? FAILURE_MESSAGES[failure]} />
  );
  return { sendRequest, isPending, failureBanner };
}
