import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Watch from 'lucide-react-native/icons/watch';
import type { PairedDevice } from '../../../core/bracelet/paired-device';
import type { FactValue } from '../../../core/facts/fact';
import { getSetting } from '../../../core/facts/settings';
import { formatSleepWindow } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/text';
import { getGoal } from '../../../core/status/goal';
import { GOAL_OPTIONS } from '../../content/goal-options';
import { selectPairedDevice } from '../../state/bracelet/selectors';
import { useAppSelector, useFacts, useToday } from '../../state/hooks';
import { selectHasNotificationPermission } from '../../state/selectors';
import { ListRow, ListSection } from '../../ui/list';

function describeDevice(device: PairedDevice | null): string {
  if (!device) return 'Not paired';
  return device.isFirmwareOutdated ? 'Update needed' : `${device.batteryPct}% battery`;
}

function describeReminders(
  reminders: FactValue<'reminders'>,
  hasPermission: boolean | null,
): string {
  if (!reminders.notificationsOn) return 'Off';
  return hasPermission === false ? 'Not allowed' : reminders.reminderTime;
}

export function TrackingSection() {
  const navigation = useNavigation();
  const facts = useFacts();
  const goal = getGoal(facts, useToday());
  const device = useAppSelector(selectPairedDevice);
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  return (
    <ListSection>
      <ListRow
        icon={Compass}
        label="Goal"
        value={GOAL_OPTIONS[goal].label}
        onPress={() => navigation.navigate('Goal')}
      />
      {goal !== 'pregnant' && (
        <ListRow
          icon={Droplet}
          label="Typical cycle"
          value={formatCount(getSetting(facts, 'cycleSettings').typicalCycleLength, 'day')}
          onPress={() => navigation.navigate('CycleSettings')}
        />
      )}
      <ListRow
        icon={Watch}
        label="Bracelet"
        value={describeDevice(device)}
        onPress={() => navigation.navigate('BraceletSettings')}
      />
      <ListRow
        icon={Moon}
        label="Sleep window"
        value={formatSleepWindow(getSetting(facts, 'sleepWindow'))}
        onPress={() => navigation.navigate('SleepWindow')}
      />
      <ListRow
        icon={Bell}
        label="Notifications"
        value={
          goal === 'paused'
            ? 'Paused'
            : describeReminders(getSetting(facts, 'reminders'), hasPermission)
        }
        onPress={() => navigation.navigate('Notifications')}
      />
    </ListSection>
  );
}
