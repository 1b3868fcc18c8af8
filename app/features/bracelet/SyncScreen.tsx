import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { formatCount } from '../../../core/format/text';
import { BRACELET_FAILURE_TEXT } from '../../content/bracelet-failure-text';
import type { MainScreenProps } from '../../navigation/routes';
import { usePorts } from '../../ports/ports-context';
import { selectBraceletSync } from '../../state/bracelet/selectors';
import { syncBracelet } from '../../state/bracelet/sync-bracelet';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { SyncProgressRing } from './SyncProgressRing';
import { SyncSummary } from './SyncSummary';

export function SyncScreen({ navigation }: MainScreenProps<'Sync'>) {
  const dispatch = useAppDispatch();
  const { systemSettings } = usePorts();
  const sync = useAppSelector(selectBraceletSync);
  const startSync = () => void dispatch(syncBracelet());

  switch (sync.status) {
    case 'idle':
      return (
        <DetailScreen footer={<Button label="Sync now" onPress={startSync} />}>
          <EmptyState icon={RefreshCw} title="Ready to sync" body="Keep your bracelet close." />
        </DetailScreen>
      );
    case 'running':
      return (
        <DetailScreen>
          <SyncProgressRing progress={sync} />
        </DetailScreen>
      );
    case 'succeeded':
      return (
        <DetailScreen footer={<Button label="Done" onPress={navigation.goBack} />}>
          <EmptyState
            icon={Check}
            title={
              sync.savedCount > 0
                ? `${formatCount(sync.savedCount, 'night')} synced`
                : 'You’re up to date'
            }
          />
          <SyncSummary />
        </DetailScreen>
      );
    case 'failed':
      return (
        <DetailScreen footer={<Button label="Try again" onPress={startSync} />}>
          <EmptyState {...BRACELET_FAILURE_TEXT[sync.failure]} />
          {sync.savedCount > 0 && (
            <Banner icon={Check} title={`${formatCount(sync.savedCount, 'night')} saved so far`} />
          )}
          {sync.failure === 'permission_denied' && (
            <Button
              variant="secondary"
              label="Open settings"
              onPress={() => void systemSettings.openSettings()}
            />
          )}
          {(sync.failure === 'not_owner' || sync.failure === 'not_paired') && (
            <Button
              variant="secondary"
              label="Pair bracelet"
              onPress={() => navigation.replace('PairBracelet')}
            />
          )}
        </DetailScreen>
      );
  }
}
