import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  BraceletError,
  type BraceletErrorCode,
  type DiscoveredBracelet,
} from '../../ports/bracelet';

export type BraceletFailure =
  BraceletErrorCode | 'firmware_outdated' | 'not_paired' | 'save_failed';

interface PairingState {
  status: 'idle' | 'scanning' | 'pairing';
  discovered: DiscoveredBracelet[];
  pairingSerial: string | null;
  failure: BraceletFailure | null;
}

export interface SyncProgress {
  stage: 'connecting' | 'listing' | 'transferring' | 'processing';
  savedCount: number;
  totalCount: number;
}

type BraceletSyncState =
  | { status: 'idle' }
  | ({ status: 'running'; isAutomatic: boolean } & SyncProgress)
  | { status: 'succeeded'; savedCount: number }
  | { status: 'failed'; failure: BraceletFailure; savedCount: number };

interface BraceletState {
  pairing: PairingState;
  sync: BraceletSyncState;
}

/** An error outside the port's contract is reported as a lost connection, which offers a retry. */
export function toBraceletFailure(error: unknown): BraceletFailure {
  return error instanceof BraceletError ? error.code : 'disconnected';
}

const initialState: BraceletState = {
  pairing: { status: 'idle', discovered: [], pairingSerial: null, failure: null },
  sync: { status: 'idle' },
};

export const braceletSlice = createSlice({
  name: 'bracelet',
  initialState,
  reducers: {
    scanStarted(state) {
      state.pairing = { ...initialState.pairing, status: 'scanning' };
    },
    braceletDiscovered({ pairing }, { payload }: PayloadAction<DiscoveredBracelet>) {
      pairing.discovered.push(payload);
    },
    scanEnded({ pairing }, { payload: failure }: PayloadAction<BraceletFailure | null>) {
      if (pairing.status !== 'scanning') return;
      pairing.status = 'idle';
      pairing.failure = failure;
    },
    pairingStarted({ pairing }, { payload: serial }: PayloadAction<string>) {
      pairing.status = 'pairing';
      pairing.pairingSerial = serial;
      pairing.failure = null;
    },
    pairingFailed({ pairing }, { payload: failure }: PayloadAction<BraceletFailure>) {
      pairing.status = 'idle';
      pairing.pairingSerial = null;
      pairing.failure = failure;
    },
    pairedDeviceChanged(state) {
      state.pairing = initialState.pairing;
      if (state.sync.status !== 'running') state.sync = initialState.sync;
    },
    syncRequested(state, { payload }: PayloadAction<{ isAutomatic: boolean }>) {
      if (state.sync.status === 'running') {
        // A tap during an automatic sync adopts it, so that its failure is shown.
        state.sync.isAutomatic &&= payload.isAutomatic;
        return;
      }
      state.sync = {
        status: 'running',
        // A failure that she has been shown stays visible until a sync succeeds.
        isAutomatic: payload.isAutomatic && state.sync.status !== 'failed',
        stage: 'connecting',
        savedCount: 0,
        totalCount: 0,
      };
    },
    syncProgressed({ sync }, { payload }: PayloadAction<Partial<SyncProgress>>) {
      if (sync.status === 'running') Object.assign(sync, payload);
    },
    syncEnded(state, { payload: failure }: PayloadAction<BraceletFailure | null>) {
      if (state.sync.status !== 'running') return;
      const { isAutomatic, savedCount } = state.sync;
      if (failure === null) state.sync = { status: 'succeeded', savedCount };
      else if (isAutomatic) state.sync = initialState.sync;
      else state.sync = { status: 'failed', failure, savedCount };
    },
  },
});

export const braceletActions = braceletSlice.actions;
