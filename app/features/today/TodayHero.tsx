import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import type { TrackingState } from '../../../core/status/daily-status';
import { useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { CycleHero } from './CycleHero';
import { PregnancyHero } from './PregnancyHero';

export function TodayHero({ tracking }: { tracking: TrackingState }) {
  const navigation = useNavigation();
  const today = useToday();
  if (tracking.mode === 'cycle') return <CycleHero outlook={tracking.outlook} />;
  return (
    <Stack>
      {tracking.mode === 'pregnant' && <PregnancyHero pregnancy={tracking.pregnancy} />}
      {tracking.mode === 'no_cycle' && (
        <EmptyState
          icon={Droplet}
          title="Waiting for a period"
          body="A cycle is counted from the first day of a period. Log one, and Morrow takes it from there."
          action={{ label: 'Log period', onPress: () => navigation.navigate('LogPeriod') }}
        />
      )}
      {tracking.mode === 'paused' && (
        <EmptyState
          icon={Leaf}
          title="You’re taking a break"
          body="No forecasts and no period reminders. Your history is here whenever you want it."
          action={{
            label: 'Choose a goal',
            variant: 'plain',
            onPress: () => navigation.navigate('Goal'),
          }}
        />
      )}
      <Button
        size="small"
        variant="secondary"
        icon={Plus}
        label="Log today"
        onPress={() => navigation.navigate('Log', { day: today })}
      />
    </Stack>
  );
}
