import { isFirmwareOutdated } from '../../../core/bracelet/paired-device';
import type { FactValue } from '../../../core/facts/fact';
import { getValue } from '../../../core/facts/fact-table';
import { getNightId, type NightRecord } from '../../../core/nights/night-record';
import type { IsoDate } from '../../../core/time/day';
import type { BraceletConnection, BraceletTarget } from '../../ports/bracelet';
import type { AppThunk } from '../app-thunk';
import { saveEdits } from '../facts/save-edits';
import type { RootState } from '../root-reducer';
import { selectSubject } from '../selectors';
import { estimateServerTime } from '../time/server-time';
import { braceletActions, toBraceletFailure, type BraceletFailure } from './bracelet-slice';
import { configureBracelet } from './configure-bracelet';
import { isNightNeeded } from './needed-nights';
import {
  selectBraceletSync,
  selectPairedDevice,
  selectPairing,
  selectSleepWindow,
} from './selectors';

type SyncStep = AppThunk<Promise<BraceletFailure | null>>;

/** False once she has signed out or unpaired, after which a running sync must write nothing. */
function isTargetCurrent(state: RootState, { serial, ownerId }: BraceletTarget): boolean {
  return selectSubject(state) === ownerId && selectPairedDevice(state)?.serial === serial;
}

function updateDevice(
  target: BraceletTarget,
  changes: Partial<FactValue<'device'>>,
): AppThunk<BraceletFailure | null> {
  return (dispatch, getState) => {
    const stored = getValue(getState().facts, 'device', target.serial);
    if (!stored || !isTargetCurrent(getState(), target)) return 'not_paired';
    const value = { ...stored, ...changes };
    const isSaved = dispatch(saveEdits([{ kind: 'device', id: target.serial, value }]));
    return isSaved ? null : 'save_failed';
  };
}

/** Returns null for an unreadable record, so that it does not block the other nights. */
async function fetchNight(
  connection: BraceletConnection,
  nightDate: IsoDate,
): Promise<NightRecord | null> {
  try {
    return await connection.getNight(nightDate);
  } catch (error) {
    if (toBraceletFailure(error) === 'invalid_response') return null;
    throw error;
  }
}

function transferNights(connection: BraceletConnection, target: BraceletTarget): SyncStep {
  return async (dispatch, getState) => {
    if (!isTargetCurrent(getState(), target)) return 'not_paired';
    if (isFirmwareOutdated(connection.info.firmware)) return 'firmware_outdated';

    dispatch(braceletActions.syncProgressed({ stage: 'listing' }));
    await dispatch(configureBracelet(connection));
    const neededNights = (await connection.listNights()).filter((listed) =>
      isNightNeeded(getState().facts, target.serial, listed),
    );

    const totalCount = neededNights.length;
    dispatch(braceletActions.syncProgressed({ stage: 'transferring', totalCount }));
    let savedCount = 0;
    for (const { nightDate } of neededNights) {
      const night = await fetchNight(connection, nightDate);
      if (!isTargetCurrent(getState(), target)) return 'not_paired';
      if (!night) continue;
      const isSaved = dispatch(saveEdits([{ kind: 'night', id: getNightId(night), value: night }]));
      if (!isSaved) return 'save_failed';
      savedCount += 1;
      dispatch(braceletActions.syncProgressed({ savedCount }));
    }
    return savedCount === totalCount ? null : 'invalid_response';
  };
}

function runSync(target: BraceletTarget, canRequestPermission: boolean): SyncStep {
  return async (dispatch, _getState, { ports }) => {
    const connection = await ports.bracelet.connect(target, { canRequestPermission });
    try {
      const failure = await dispatch(transferNights(connection, target)).catch(toBraceletFailure);
      const { firmware, batteryPct } = connection.info;
      if (failure !== null) {
        // The firmware version or a low battery may explain the failure, so both are still saved.
        dispatch(updateDevice(target, { firmware, batteryPct }));
        return failure;
      }
      dispatch(braceletActions.syncProgressed({ stage: 'processing' }));
      const lastSyncAt = dispatch(estimateServerTime());
      return dispatch(updateDevice(target, { firmware, batteryPct, lastSyncAt }));
    } finally {
      await connection.close();
    }
  };
}

/**
 * Never rejects; the outcome is in `selectBraceletSync`. A call during a sync starts no second
 * one. An automatic sync requests no permission and shows no failure.
 */
export function syncBracelet({ isAutomatic = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isAutomatic && selectPairing(getState()).status !== 'idle') return;
    const isRunning = selectBraceletSync(getState()).status === 'running';
    dispatch(braceletActions.syncRequested({ isAutomatic }));
    if (isRunning) return;

    const ownerId = selectSubject(getState());
    const device = selectPairedDevice(getState());
    if (ownerId === null || device === null) {
      dispatch(braceletActions.syncEnded('not_paired'));
      return;
    }
    const target = { serial: device.serial, ownerId };
    const sleepWindow = selectSleepWindow(getState());
    const failure = await dispatch(runSync(target, !isAutomatic)).catch(toBraceletFailure);
    if (selectSubject(getState()) !== ownerId) return;
    dispatch(braceletActions.syncEnded(failure));

    // The bracelet may have been configured before the window changed.
    if (failure === null && selectSleepWindow(getState()) !== sleepWindow) {
      await dispatch(syncBracelet({ isAutomatic: true }));
    }
  };
}
