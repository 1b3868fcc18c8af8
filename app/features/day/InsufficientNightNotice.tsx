import { useNavigation } from '@react-navigation/native';
import { getSetting } from '../../../core/facts/settings';
import { formatCount } from '../../../core/format/text';
import { MIN_VALID_HOURS, type Night } from '../../../core/nights/nights';
import type { InsufficientReason } from '../../../core/nights/sleep-window';
import { useFacts } from '../../state/hooks';
import { Banner } from '../../ui/Banner';

export function InsufficientNightNotice({
  night,
  reason,
}: {
  night: Night;
  reason: InsufficientReason;
}) {
  const navigation = useNavigation();
  const { start, end } = getSetting(useFacts(), 'sleepWindow');
  const isOutsideWindow = reason.code === 'outside_sleep_window';
  // Rounded down, so that 3.96 does not read as the 4 hours that it missed.
  const countedHours = formatCount(Math.floor(night.validHours * 10) / 10, 'hour');
  return (
    <Banner
      tone="warning"
      title={
        isOutsideWindow
          ? 'You slept outside your sleep window'
          : 'This night was too short to count'
      }
      body={`The bracelet counted ${countedHours} and needs ${MIN_VALID_HOURS}, so this night is left out of your status and charts. It counts sleep between ${start} and ${end}; if you sleep by day, you can move that window.`}
      actions={[
        { label: 'Change sleep window', onPress: () => navigation.navigate('SleepWindow') },
      ]}
    />
  );
}
