import { useNavigation } from '@react-navigation/native';
import { getSetting } from '../../../core/facts/settings';
import type { FertilityReason } from '../../../core/fertility/outlook';
import { formatDay } from '../../../core/format/dates';
import { summarizeNight } from '../../../core/nights/night-summary';
import { listDays, type Day } from '../../../core/time/day';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { describeNight } from './describe-night';

const MAX_NIGHT_COUNT = 5;

/** The nights that `reason` names or, when it names none, the latest ones. */
function listEvidenceDays(reason: FertilityReason, today: Day): Day[] {
  if ('night' in reason) return [reason.night];
  if ('warmNights' in reason) return reason.warmNights;
  if ('missingNights' in reason) return reason.missingNights.slice(-MAX_NIGHT_COUNT);
  return listDays({ first: today - 2, last: today });
}

export function EvidenceNights({ reason }: { reason: FertilityReason }) {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  const unit = getSetting(facts, 'temperatureUnit');
  return (
    <ListSection footnote="Each is compared with your baseline. Open a night to leave it out after illness, alcohol or travel.">
      {listEvidenceDays(reason, today).map((day) => (
        <ListRow
          key={day}
          label={formatDay(day, 'weekday')}
          description={describeNight(summarizeNight(facts, day), unit)}
          onPress={() => navigation.navigate('DayDetail', { day })}
        />
      ))}
    </ListSection>
  );
}
