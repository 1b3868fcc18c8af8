import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rejection } from '../../../core/api/sync';
import { getFactKey, type Fact } from '../../../core/facts/fact';
import { factsStored } from '../facts/facts-reducer';
import { INITIAL_METADATA, type SyncMetadata } from '../persistence/account-store';
import type { FactEntry } from '../persistence/fact-entries';
import { accountOpened } from '../session/session-slice';

export type RejectedFact = Omit<Rejection, 'index'> & { fact: Fact };

export type SyncFailure = 'unreachable' | 'storage_error';

interface SyncState {
  metadata: SyncMetadata;
  /** The upload queue, by fact key. It is rebuilt from the store's unsent marks at launch. */
  unsentFacts: Record<string, Fact>;
  /** The unsent facts that the server refused in the latest upload. */
  rejectedFacts: RejectedFact[];
  entryCount: number;
  /** Local saves since the account opened. */
  saveCount: number;
  isSyncing: boolean;
  failure: SyncFailure | null;
}

const initialState: SyncState = {
  metadata: INITIAL_METADATA,
  unsentFacts: {},
  rejectedFacts: [],
  entryCount: 0,
  saveCount: 0,
  isSyncing: false,
  failure: null,
};

function updateQueue(state: SyncState, entries: FactEntry[]): void {
  for (const { fact, isUnsent } of entries) {
    if (isUnsent) state.unsentFacts[getFactKey(fact)] = fact;
    else Reflect.deleteProperty(state.unsentFacts, getFactKey(fact));
  }
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload }: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = payload;
    },
    unsentMarksStored(state, { payload }: PayloadAction<FactEntry[]>) {
      updateQueue(state, payload);
    },
    uploadFinished(state, { payload }: PayloadAction<RejectedFact[]>) {
      state.rejectedFacts = payload;
    },
    metadataStored(state, { payload }: PayloadAction<SyncMetadata>) {
      state.metadata = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state, { payload }) => {
      state.metadata = payload.metadata;
      state.entryCount = payload.entries.length;
      updateQueue(
        state,
        payload.entries.filter(({ isUnsent }) => isUnsent),
      );
    });
    builder.addCase(factsStored, (state, { payload }) => {
      updateQueue(state, payload.entries);
      state.entryCount += payload.newEntryCount;
      if (payload.source === 'local') state.saveCount += 1;
    });
  },
});

export const { syncStarted, syncFinished, unsentMarksStored, uploadFinished, metadataStored } =
  syncSlice.actions;
