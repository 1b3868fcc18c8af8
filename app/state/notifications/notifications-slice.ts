import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushRegistration } from '../../../core/api/push';

interface NotificationsState {
  /** Null until the system has been asked. */
  hasPermission: boolean | null;
  registration: PushRegistration | null;
  /** The token that the server has acknowledged since launch. */
  uploadedToken: string | null;
}

const initialState: NotificationsState = {
  hasPermission: null,
  registration: null,
  uploadedToken: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasPermission = payload;
    },
    registrationChanged(state, { payload }: PayloadAction<PushRegistration | null>) {
      state.registration = payload;
    },
    uploadedTokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.uploadedToken = payload;
    },
  },
});

export const { permissionChanged, registrationChanged, uploadedTokenChanged } =
  notificationsSlice.actions;
