import { createSelector } from '@reduxjs/toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { formatCount } from '../../../core/format/text';
import {
  selectIsOnline,
  selectRejectedFacts,
  selectSyncFailure,
  selectUnsentCount,
} from '../../state/selectors';

interface BackupStatus {
  icon: LucideIcon;
  title: string;
  body: string;
}

export const selectBackupStatus = createSelector(
  [selectUnsentCount, selectRejectedFacts, selectIsOnline, selectSyncFailure],
  (unsentCount, rejectedFacts, isOnline, failure): BackupStatus => {
    const title =
      unsentCount === 0 ? 'Up to date' : `${formatCount(unsentCount, 'record')} waiting`;
    if (failure === 'storage_error') {
      const body = 'Morrow couldn’t save to this phone. Free up some space, then try again.';
      return { icon: CloudAlert, title: 'Needs attention', body };
    }
    if (!isOnline || failure === 'unreachable') {
      const cause = isOnline ? 'Morrow can’t reach its server.' : 'You’re offline.';
      const body = `${cause} Anything new is safe on this phone, and is sent once there is a connection.`;
      return { icon: CloudOff, title, body };
    }
    if (rejectedFacts.length > 0) {
      const body = 'Anything that wasn’t accepted stays on this phone, and Morrow keeps trying.';
      return { icon: CloudAlert, title, body };
    }
    if (unsentCount > 0) return { icon: CloudUpload, title, body: 'Sending to your account now.' };
    const body =
      'Everything on this phone is in your account. Sign in on any phone to get it back.';
    return { icon: CloudCheck, title, body };
  },
);
