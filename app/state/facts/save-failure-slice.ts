import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { factsStored } from './facts-reducer';

export type SaveFailure = 'future_date' | 'invalid_value' | 'write_failed';

export const saveFailureSlice = createSlice({
  name: 'saveFailure',
  initialState: (): SaveFailure | null => null,
  reducers: {
    saveFailed: (_, { payload }: PayloadAction<SaveFailure>) => payload,
    saveFailureDismissed: () => null,
  },
  extraReducers(builder) {
    builder.addCase(factsStored, (state, { payload }) =>
      payload.source === 'local' ? null : state,
    );
  },
});

export const { saveFailed, saveFailureDismissed } = saveFailureSlice.actions;
