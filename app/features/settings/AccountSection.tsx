import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { formatCount } from '../../../core/format/text';
import { useAccountRequest } from '../../components/use-account-request';
import { useAppSelector } from '../../state/hooks';
import { selectEmail, selectUnsentCount } from '../../state/selectors';
import { signOut } from '../../state/session/account-thunks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow, ListSection } from '../../ui/list';

function getSignOutText(unsentCount: number) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      body: 'Everything is backed up, and will be here when you sign in again. Reminders stop on this phone.',
      label: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsentCount, 'record')} not backed up`,
    body: 'What hasn’t been sent stays encrypted on this phone until you sign in here again. It would be lost if you removed the app first.',
    label: 'Sign out anyway',
  };
}

export function AccountSection() {
  const navigation = useNavigation();
  const email = useAppSelector(selectEmail);
  const { label, ...signOutText } = getSignOutText(useAppSelector(selectUnsentCount));
  const { sendRequest, failureBanner } = useAccountRequest();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  async function confirmSignOut() {
    setIsConfirmingSignOut(false);
    await sendRequest(signOut());
  }

  return (
    <>
      {failureBanner}
      <ListSection title="Account">
        <ListRow
          icon={UserRound}
          label="Profile"
          description={email ?? undefined}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={KeyRound}
          label="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon={LogOut} label="Sign out" onPress={() => setIsConfirmingSignOut(true)} />
        <ListRow
          icon={Trash2}
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      {isConfirmingSignOut && (
        <ConfirmSheet
          {...signOutText}
          confirm={{ label, onPress: confirmSignOut }}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
