import { deriveTrackingState } from '../../../core/status/daily-status';
import { selectPairedDevice } from '../../state/bracelet/selectors';
import { useAppSelector, useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { FERTILITY_LABELS } from '../today/status-text';

export function SyncSummary() {
  const tracking = deriveTrackingState(useFacts(), useToday());
  const device = useAppSelector(selectPairedDevice);
  return (
    <ListSection>
      {tracking.mode === 'cycle' && (
        <ListRow label="Your status" value={FERTILITY_LABELS[tracking.outlook.fertility]} />
      )}
      {device && <ListRow label="Bracelet battery" value={`${device.batteryPct}%`} />}
    </ListSection>
  );
}
