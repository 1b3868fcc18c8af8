import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Import from 'lucide-react-native/icons/import';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import { formatDay, formatRelativeInstant } from '../../../core/format/dates';
import { findFirstNightDay } from '../../../core/nights/nights';
import { isInAftercare } from '../../../core/pregnancy/ended-pregnancy';
import { deriveDailyStatus } from '../../../core/status/daily-status';
import { DeviceBanners } from '../../components/DeviceBanners';
import { WarningSignsRow } from '../../components/WarningSignsRow';
import { selectBraceletSync, selectPairedDevice } from '../../state/bracelet/selectors';
import { syncBracelet } from '../../state/bracelet/sync-bracelet';
import { useAppDispatch, useAppSelector, useFacts, useToday } from '../../state/hooks';
import { selectIsOnline, selectTimeZone } from '../../state/selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow, ListSection } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { ComingUp } from './ComingUp';
import { LastNight } from './LastNight';
import { NoticeBanner } from './NoticeBanner';
import { PeriodConfirmationBanner } from './PeriodConfirmationBanner';
import { TodayHero } from './TodayHero';

function SyncButton() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPaired = useAppSelector(selectPairedDevice) !== null;
  const isSyncing = useAppSelector(selectBraceletSync).status === 'running';

  function startSync() {
    void dispatch(syncBracelet());
    navigation.navigate('Sync');
  }

  if (!isPaired) {
    return (
      <Button
        size="small"
        icon={Watch}
        label="Pair bracelet"
        onPress={() => navigation.navigate('PairBracelet')}
      />
    );
  }
  return (
    <Button
      size="small"
      variant="secondary"
      icon={RefreshCw}
      label={isSyncing ? 'Syncing' : 'Sync now'}
      onPress={startSync}
    />
  );
}

export function TodayScreen() {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  const timeZone = useAppSelector(selectTimeZone);
  const isOnline = useAppSelector(selectIsOnline);
  const lastSyncAt = useAppSelector(selectPairedDevice)?.lastSyncAt ?? null;

  const status = deriveDailyStatus(facts, today);
  const hasNights = findFirstNightDay(facts) !== null;
  const offersImport = status.mode === 'cycle' && listCycleSpans(facts).length === 1;
  const syncText =
    lastSyncAt === null
      ? 'Not synced yet'
      : `Synced ${formatRelativeInstant(lastSyncAt, timeZone, today)}`;

  return (
    <Screen
      title="Today"
      caption={`${formatDay(today, 'weekday')} · ${syncText}`}
      action={<SyncButton />}
    >
      {!hasNights && (
        <Banner
          icon={Moon}
          title="Wear your bracelet tonight"
          body="Sync in the morning to see your first night."
        />
      )}
      {status.mode === 'cycle' && (
        <PeriodConfirmationBanner cycleStart={status.outlook.cycle.start} />
      )}
      <DeviceBanners />
      <TodayHero tracking={status} />
      {isInAftercare(facts, today) && (
        <ListSection>
          <WarningSignsRow />
        </ListSection>
      )}
      <NoticeBanner />
      {hasNights && <LastNight summary={status.lastNight} />}
      {status.mode === 'cycle' && <ComingUp outlook={status.outlook} />}
      {offersImport && (
        <ListSection>
          <ListRow
            icon={Import}
            label="Bring your history"
            description="Cycles from another app make your first forecast your own."
            onPress={() => navigation.navigate('Import')}
          />
        </ListSection>
      )}
      {!isOnline && (
        <ListSection>
          <ListRow
            icon={CloudOff}
            label="You’re offline"
            description="Everything still works, and is backed up when you reconnect."
          />
        </ListSection>
      )}
    </Screen>
  );
}
