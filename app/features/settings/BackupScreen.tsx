import { getFactKey } from '../../../core/facts/fact';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsSyncing, selectRejectedFacts } from '../../state/selectors';
import { syncWithServer } from '../../state/sync/sync-account';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection } from '../../ui/list';
import { selectBackupStatus } from './backup-status';
import { describeFact, REJECTION_REASONS } from './rejection-text';

const MAX_LISTED_REJECTIONS = 20;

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
