import { isFirmwareOutdated } from '../../../core/bracelet/paired-device';
import type { FactEdit } from '../../../core/facts/fact';
import { getValue, listFacts, type FactTable } from '../../../core/facts/fact-table';
import type { Bracelet, BraceletInfo, BraceletTarget } from '../../ports/bracelet';
import type { Unsubscribe } from '../../ports/subscription';
import type { AppThunk } from '../app-thunk';
import { saveEdits } from '../facts/save-edits';
import { selectSubject } from '../selectors';
import { estimateServerTime } from '../time/server-time';
import { braceletActions, toBraceletFailure } from './bracelet-slice';
import { configureBracelet } from './configure-bracelet';
import { selectPairing } from './selectors';

// A function cannot be kept in Redux state.
const activeScans = new WeakMap<Bracelet, Unsubscribe>();

function createUnpairEdits(facts: FactTable): FactEdit[] {
  return listFacts(facts, 'device').map(({ id }) => ({ kind: 'device', id, value: null }));
}

function bindBracelet(target: BraceletTarget): AppThunk<Promise<BraceletInfo>> {
  return async (dispatch, _getState, { ports }) => {
    const connection = await ports.bracelet.pair(target);
    try {
      const { info } = connection;
      if (!isFirmwareOutdated(info.firmware)) await dispatch(configureBracelet(connection));
      return info;
    } finally {
      await connection.close();
    }
  };
}

function savePairedDevice({ serial, firmware, batteryPct }: BraceletInfo): AppThunk<boolean> {
  return (dispatch, getState) => {
    const facts = getState().facts;
    const lastSyncAt = getValue(facts, 'device', serial)?.lastSyncAt ?? null;
    const value = { firmware, batteryPct, pairedAt: dispatch(estimateServerTime()), lastSyncAt };
    const otherDeviceEdits = createUnpairEdits(facts).filter(({ id }) => id !== serial);
    return dispatch(saveEdits([{ kind: 'device', id: serial, value }, ...otherDeviceEdits]));
  };
}

/** Restarts a scan that is already running. */
export function startScan(): AppThunk {
  return (dispatch, getState, { ports }) => {
    if (selectPairing(getState()).status === 'pairing') return;
    dispatch(stopScan());
    dispatch(braceletActions.scanStarted());
    const unsubscribe = ports.bracelet.scan(
      (bracelet) => dispatch(braceletActions.braceletDiscovered(bracelet)),
      (error) => dispatch(braceletActions.scanEnded(error.code)),
    );
    activeScans.set(ports.bracelet, unsubscribe);
  };
}

export function stopScan(): AppThunk {
  return (dispatch, _getState, { ports }) => {
    activeScans.get(ports.bracelet)?.();
    activeScans.delete(ports.bracelet);
    dispatch(braceletActions.scanEnded(null));
  };
}

/** Replaces any paired bracelet. Resolves with whether this call paired it. */
export function pairBracelet(serial: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const ownerId = selectSubject(getState());
    if (ownerId === null || selectPairing(getState()).status === 'pairing') return false;
    dispatch(stopScan());
    dispatch(braceletActions.pairingStarted(serial));
    try {
      const info = await dispatch(bindBracelet({ serial, ownerId }));
      if (selectSubject(getState()) !== ownerId) return false;

      const isSaved = dispatch(savePairedDevice(info));
      if (isSaved) dispatch(braceletActions.pairedDeviceChanged());
      else dispatch(braceletActions.pairingFailed('save_failed'));
      return isSaved;
    } catch (error) {
      dispatch(braceletActions.pairingFailed(toBraceletFailure(error)));
      return false;
    }
  };
}

/** Her nights stay, on the phone and on the bracelet. Returns whether the change was saved. */
export function unpairBracelet(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isSaved = dispatch(saveEdits(createUnpairEdits(getState().facts)));
    if (isSaved) dispatch(braceletActions.pairedDeviceChanged());
    return isSaved;
  };
}
