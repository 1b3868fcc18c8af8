import { createSelector } from '@reduxjs/toolkit';
import { getFactKey } from '../../core/facts/fact';
import { getProfile } from '../../core/facts/settings';
import type { RootState } from './root-reducer';

type AppPhase = 'starting' | 'storage_error' | 'signed_out' | 'restoring' | 'onboarding' | 'ready';

export function selectPhase({ facts, session, sync }: RootState): AppPhase {
  if (session.status === 'not_started') return 'starting';
  if (session.status !== 'signed_in') return session.status;
  // Only the server can say that there is no profile; onboarding too early would overwrite hers.
  if (!sync.metadata.isRestored) return 'restoring';
  return getProfile(facts) ? 'ready' : 'onboarding';
}

export const selectSubject = ({ session }: RootState) =>
  session.status === 'signed_in' ? session.subject : null;
export const selectEmail = ({ session }: RootState) =>
  session.status === 'signed_in' ? session.email : null;
export const selectSignOutNotice = ({ session }: RootState) =>
  session.status === 'signed_out' ? session.notice : null;

export const selectFacts = (state: RootState) => state.facts;
export const selectToday = (state: RootState) => state.time.today;
export const selectTimeZone = (state: RootState) => state.time.timeZone;
export const selectPreferences = (state: RootState) => state.preferences;
export const selectSaveFailure = (state: RootState) => state.saveFailure;
export const selectSaveCount = (state: RootState) => state.sync.saveCount;
export const selectHasNotificationPermission = (state: RootState) =>
  state.notifications.hasPermission;

export const selectIsOnline = (state: RootState) => state.connectivity.isOnline;
export const selectIsSyncing = (state: RootState) => state.sync.isSyncing;
export const selectSyncFailure = (state: RootState) => state.sync.failure;
export const selectHasCorruptionNotice = (state: RootState) =>
  state.sync.metadata.hasCorruptionNotice;

const selectUnsentFacts = (state: RootState) => state.sync.unsentFacts;

/** Omits a rejected fact that she has since changed or deleted. */
export const selectRejectedFacts = createSelector(
  [(state: RootState) => state.sync.rejectedFacts, selectUnsentFacts],
  (rejectedFacts, unsentFacts) =>
    rejectedFacts.filter(({ fact }) => unsentFacts[getFactKey(fact)] === fact),
);

export const selectUnsentCount = createSelector(
  [selectUnsentFacts],
  (unsentFacts) => Object.keys(unsentFacts).length,
);
