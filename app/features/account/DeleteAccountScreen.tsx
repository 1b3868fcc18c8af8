import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useAccountRequest } from '../../components/use-account-request';
import type { MainScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/selectors';
import { deleteAccount } from '../../state/session/account-thunks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailScreen } from '../../ui/DetailScreen';
import { ListRow, ListSection } from '../../ui/list';

export function DeleteAccountScreen({ navigation }: MainScreenProps<'DeleteAccount'>) {
  const isOnline = useAppSelector(selectIsOnline);
  const { sendRequest, isPending, failureBanner } = useAccountRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    await sendRequest(deleteAccount());
  }

  const footer = (
    <Button
      variant="danger"
      label="Delete my account"
      isLoading={isPending}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <DetailScreen
      title="Delete account"
      subtitle="This erases every night, cycle, pregnancy and note. It cannot be undone."
      footer={footer}
    >
      {failureBanner}
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title="You’re offline"
          body="This phone is still cleared at once. Keep Morrow installed and open it when you’re connected, so that it can tell the server."
        />
      )}
      <ListSection footnote="Reports and exports that you have already shared are not affected.">
        <ListRow
          icon={Smartphone}
          label="Your phones"
          description="This one is cleared at once, and others when they next connect. On a phone where you have signed out, remove the app."
        />
        <ListRow
          icon={Cloud}
          label="The server"
          description="Your records are erased straight away, and leave its backups within 30 days."
        />
        <ListRow
          icon={Watch}
          label="Your bracelet"
          description="It holds up to ten nights, and erases them when it is paired with another account."
        />
      </ListSection>
      <Button
        variant="secondary"
        label="Export my data first"
        onPress={() => navigation.navigate('Export')}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete everything?"
          body="Nobody will be able to bring your records back."
          confirm={{ label: 'Delete everything', variant: 'danger', onPress: confirmDeletion }}
          cancelLabel="Keep my account"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DetailScreen>
  );
}
