import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { deriveTrackingState } from '../../../core/status/daily-status';
import { DeviceBanners } from '../../components/DeviceBanners';
import { StatusReason } from '../../components/StatusReason';
import { FERTILITY_LABELS } from '../../content/status-text';
import { selectPairedDevice } from '../../state/bracelet/selectors';
import { useAppSelector, useFacts, useToday } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Text } from '../../ui/Text';

export function SyncSummary() {
  const tracking = deriveTrackingState(useFacts(), useToday());
  const device = useAppSelector(selectPairedDevice);
  return (
    <Stack>
      {tracking.mode === 'cycle' && (
        <Card>
          <Stack gap="xs" align="center">
            <Text variant="label" color="textMuted">
              Your status
            </Text>
            <Text variant="hero">{FERTILITY_LABELS[tracking.outlook.fertility]}</Text>
            <StatusReason outlook={tracking.outlook} />
          </Stack>
        </Card>
      )}
      <DeviceBanners />
      {device && !device.isBatteryLow && (
        <ListSection>
          <ListRow icon={BatteryMedium} label="Bracelet battery" value={`${device.batteryPct}%`} />
        </ListSection>
      )}
    </Stack>
  );
}
