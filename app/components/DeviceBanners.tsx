import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import { formatCount } from '../../core/format/text';
import { BRACELET_FAILURE_TEXT } from '../content/bracelet-failure-text';
import { selectPairedDevice } from '../state/bracelet/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectHasCorruptionNotice, selectRejectedFacts } from '../state/selectors';
import { dismissCorruptionNotice } from '../state/sync/sync-metadata';
import { Banner } from '../ui/Banner';

/** Problems with the bracelet, the phone's store or the backup that need her attention. */
export function DeviceBanners() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectPairedDevice);
  const hasCorruptionNotice = useAppSelector(selectHasCorruptionNotice);
  const rejectedCount = useAppSelector(selectRejectedFacts).length;
  return (
    <>
      {device?.isFirmwareOutdated && (
        <Banner tone="warning" {...BRACELET_FAILURE_TEXT.firmware_outdated} />
      )}
      {device?.isBatteryLow && (
        <Banner
          tone="warning"
          icon={BatteryLow}
          title={`Bracelet battery low (${device.batteryPct}%)`}
          body="Charge it before tonight."
        />
      )}
      {hasCorruptionNotice && (
        <Banner
          tone="warning"
          title="Some data on this phone was damaged"
          body="Morrow refills it from your backup. Anything you entered while offline may need entering again."
          onDismiss={() => dispatch(dismissCorruptionNotice())}
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(rejectedCount, 'record')} could not be backed up`}
          actions={[{ label: 'See why', onPress: () => navigation.navigate('Backup') }]}
        />
      )}
    </>
  );
}
