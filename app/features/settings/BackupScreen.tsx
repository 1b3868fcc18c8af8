import { getFactDay, getFactKey, type Fact } from '../../../core/facts/fact';
import { formatDay } from '../../../core/format/dates';
import { DATED_KIND_LABELS } from '../../../core/format/labels';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsSyncing, selectRejectedFacts } from '../../state/selectors';
import { syncWithServer } from '../../state/sync/sync-account';
import type { RejectedFact } from '../../state/sync/sync-slice';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection } from '../../ui/list';
import { selectBackupStatus } from './backup-status';

const MAX_LISTED_REJECTIONS = 20;

const REJECTION_REASONS: Record<RejectedFact['code'], string> = {
  invalid_record: 'The server couldn’t read it. Check for an update to Morrow.',
  future_observation: 'Its date is in the future. Check your phone’s date and time.',
  quota_exceeded: 'Your account is full. Export your data to keep a copy.',
};

function describeFact(fact: Fact): string {
  const label = DATED_KIND_LABELS[fact.kind];
  return label ? `${label}, ${formatDay(getFactDay(fact), 'withYear')}` : 'An account detail';
}

export function BackupScreen() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectBackupStatus);
  const isSyncing = useAppSelector(selectIsSyncing);
  const rejectedFacts = useAppSelector(selectRejectedFacts);
  const unlistedCount = rejectedFacts.length - MAX_LISTED_REJECTIONS;
  return (
    <DetailScreen
      title="Backup"
      footer={
        <Button
          variant="secondary"
          label="Back up now"
          isLoading={isSyncing}
          onPress={() => dispatch(syncWithServer())}
        />
      }
    >
      <EmptyState {...status} />
      {rejectedFacts.length > 0 && (
        <ListSection
          title="Not accepted"
          footnote={unlistedCount > 0 ? `And ${unlistedCount} more.` : undefined}
        >
          {rejectedFacts.slice(0, MAX_LISTED_REJECTIONS).map(({ fact, code }) => (
            <ListRow
              key={getFactKey(fact)}
              label={describeFact(fact)}
              description={REJECTION_REASONS[code]}
            />
          ))}
        </ListSection>
      )}
    </DetailScreen>
  );
}
