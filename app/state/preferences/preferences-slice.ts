import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type Preferences } from '../persistence/account-store';
import { accountOpened } from '../session/session-slice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesStored: (_, { payload }: PayloadAction<Preferences>) => payload,
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (_, { payload }) => payload.preferences);
  },
});

export const { preferencesStored } = preferencesSlice.actions;
