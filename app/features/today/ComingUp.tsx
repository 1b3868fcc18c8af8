import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import type { Outlook, Prediction } from '../../../core/fertility/outlook';
import { findPredictionChange } from '../../../core/fertility/prediction-change';
import { formatDay, formatDayRange } from '../../../core/format/dates';
import type { Day } from '../../../core/time/day';
import { describePredictionChange } from '../../content/status-text';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';

function describePrediction({ day, range }: Prediction, today: Day) {
  return {
    value: day === today ? 'Today' : formatDay(day, 'weekday'),
    description: `Likely ${formatDayRange(range)}`,
  };
}

export function ComingUp({ outlook: { ovulation, nextPeriod } }: { outlook: Outlook }) {
  const navigation = useNavigation();
  const today = useToday();
  const change = findPredictionChange(useFacts(), today);
  return (
    <Section
      title="Coming up"
      action={{ label: 'Log period', onPress: () => navigation.navigate('LogPeriod') }}
    >
      <ListSection footnote={change && nextPeriod ? describePredictionChange(change) : undefined}>
        {ovulation && ovulation.day >= today && (
          <ListRow icon={CircleDot} label="Ovulation" {...describePrediction(ovulation, today)} />
        )}
        {nextPeriod ? (
          <ListRow icon={Droplet} label="Next period" {...describePrediction(nextPeriod, today)} />
        ) : (
          <ListRow
            icon={Droplet}
            label="Next period"
            description="Forecasts start again when you log a period."
          />
        )}
      </ListSection>
    </Section>
  );
}
