import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SaveFailure = 'future_date' | 'invalid_value' | 'write_failed';

export const saveFailureSlice = createSlice({
  name: 'saveFailure',
  initialState: null as SaveFailure | null,
  reducers: {
    saveFailed: (_, { payload }: PayloadAction<SaveFailure>) => payload,
    saveFailureDismissed: () => null,
  },
});

export const { saveFailed, saveFailureDismissed } = saveFailureSlice.actions;
