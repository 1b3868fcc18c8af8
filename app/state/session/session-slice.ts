import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountSnapshot } from '../persistence/account-store';

/** What the Welcome screen explains. */
export type SignOutNotice =
  | 'session_revoked'
  | 'account_deleted'
  /** The phone is erased, and the server has not been reached yet. */
  | 'deletion_pending'
  /** The session was revoked before the deletion arrived, so the account still exists. */
  | 'deletion_refused';

interface Identity {
  subject: string;
  email: string;
}

type SessionState =
  | { status: 'not_started' | 'starting' | 'storage_error' }
  | { status: 'signed_out'; notice: SignOutNotice | null }
  | ({ status: 'signed_in' } & Identity);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'not_started' }),
  reducers: {
    startupBegan: () => ({ status: 'starting' as const }),
    storageFailed: () => ({ status: 'storage_error' as const }),
    accountOpened: (_, { payload }: PayloadAction<Identity & AccountSnapshot>) => ({
      status: 'signed_in' as const,
      subject: payload.subject,
      email: payload.email,
    }),
    accountClosed: (_, { payload }: PayloadAction<SignOutNotice | null>) => ({
      status: 'signed_out' as const,
      notice: payload,
    }),
    signOutNoticeChanged(state, { payload }: PayloadAction<SignOutNotice | null>) {
      if (state.status === 'signed_out') state.notice = payload;
    },
  },
});

export const { startupBegan, storageFailed, accountOpened, accountClosed, signOutNoticeChanged } =
  sessionSlice.actions;
