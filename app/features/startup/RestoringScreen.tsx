import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsOnline, selectIsSyncing, selectSyncFailure } from '../../state/selectors';
import { signOut } from '../../state/session/account-thunks';
import { syncWithServer } from '../../state/sync/sync-account';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Shown after the first sign-in on a phone, until the server has sent the account's facts. */
export function RestoringScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isSyncing = useAppSelector(selectIsSyncing);
  const failure = useAppSelector(selectSyncFailure);

  if (isOnline && !failure) {
    return (
      <Screen>
        <EmptyState title="Opening your account" />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<Button variant="plain" label="Sign out" onPress={() => void dispatch(signOut())} />}
    >
      <EmptyState
        icon={CloudOff}
        title="Your account has not loaded yet"
        body={
          failure === 'storage_error'
            ? 'It could not be saved on this phone. Free some space, then try again.'
            : 'Morrow needs a connection once, to fetch your history. After that it works without one.'
        }
        action={{
          label: 'Try again',
          isLoading: isSyncing,
          onPress: () => void dispatch(syncWithServer()),
        }}
      />
    </Screen>
  );
}
