import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { formatDay, formatRelativeInstant } from '../../../core/format/dates';
import { capitalizeText } from '../../../core/format/text';
import { getLocalDay } from '../../../core/time/zone';
import { BRACELET_FAILURE_TEXT } from '../../content/bracelet-failure-text';
import type { MainScreenProps } from '../../navigation/routes';
import { unpairBracelet } from '../../state/bracelet/pairing';
import { selectPairedDevice } from '../../state/bracelet/selectors';
import { useAppDispatch, useAppSelector, useToday } from '../../state/hooks';
import { selectTimeZone } from '../../state/selectors';
import { Banner } from '../../ui/Banner';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection } from '../../ui/list';
import { BatteryCard } from './BatteryCard';

export function BraceletSettingsScreen({ navigation }: MainScreenProps<'BraceletSettings'>) {
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectPairedDevice);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useToday();
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);
  const openPairing = () => navigation.navigate('PairBracelet');

  if (!device) {
    return (
      <DetailScreen title="Bracelet">
        <EmptyState
          icon={Watch}
          title="No bracelet paired"
          body="Pair one to record your nights. Any that you synced before are still here."
          action={{ label: 'Pair a bracelet', onPress: openPairing }}
        />
      </DetailScreen>
    );
  }

  const lastSync =
    device.lastSyncAt === null
      ? 'Not yet'
      : capitalizeText(formatRelativeInstant(device.lastSyncAt, timeZone, today));

  function confirmUnpair() {
    setIsConfirmingUnpair(false);
    dispatch(unpairBracelet());
  }

  return (
    <DetailScreen title="Bracelet">
      {device.isFirmwareOutdated && (
        <Banner tone="warning" {...BRACELET_FAILURE_TEXT.firmware_outdated} />
      )}
      <BatteryCard device={device} />
      <ListSection>
        <ListRow label="Last sync" value={lastSync} />
        <ListRow label="Serial" value={device.serial} />
        <ListRow label="Firmware" value={device.firmware} />
        <ListRow
          label="Paired"
          value={formatDay(getLocalDay(device.pairedAt, timeZone), 'withYear')}
        />
      </ListSection>
      <ListSection>
        <ListRow label="Pair a different bracelet" onPress={openPairing} />
        <ListRow
          label="Unpair bracelet"
          isDestructive
          onPress={() => setIsConfirmingUnpair(true)}
        />
      </ListSection>
      {isConfirmingUnpair && (
        <ConfirmSheet
          title="Unpair this bracelet?"
          body="The nights you have synced stay in Morrow. Newer ones stay on the bracelet until you pair it again, and are erased if someone else does."
          confirm={{ label: 'Unpair', variant: 'danger', onPress: confirmUnpair }}
          onCancel={() => setIsConfirmingUnpair(false)}
        />
      )}
    </DetailScreen>
  );
}
