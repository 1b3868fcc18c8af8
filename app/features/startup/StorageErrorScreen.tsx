import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useAppDispatch } from '../../state/hooks';
import { restoreSession } from '../../state/session/open-session';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function StorageErrorScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        title="Morrow can’t open your data"
        body="Nothing has been erased. Check that your phone is unlocked and has some free space, then try again. If it still won’t open after restarting your phone, reinstall Morrow and sign in to get back everything that was backed up."
        action={{ label: 'Try again', onPress: () => void dispatch(restoreSession()) }}
      />
    </Screen>
  );
}
