import type { AppThunk, OpenAccount } from '../app-thunk';
import { saveFailed } from '../facts/save-failure-slice';
import { writeMetadata, type SyncMetadata } from '../persistence/account-store';
import { metadataStored } from './sync-slice';

export function saveMetadata(account: OpenAccount, changes: Partial<SyncMetadata>): AppThunk {
  return (dispatch, getState) => {
    const metadata = { ...getState().sync.metadata, ...changes };
    writeMetadata(account.store, metadata);
    dispatch(metadataStored(metadata));
  };
}

export function dismissCorruptionNotice(): AppThunk {
  return (dispatch, _getState, { account }) => {
    try {
      if (account) dispatch(saveMetadata(account, { hasCorruptionNotice: false }));
    } catch {
      dispatch(saveFailed('write_failed'));
    }
  };
}
