import { useNavigation } from '@react-navigation/native';
import { getSetting } from '../../../core/facts/settings';
import type { FertilityReason } from '../../../core/fertility/outlook';
import { formatDay } from '../../../core/format/dates';
import { formatParameterChange } from '../../../core/format/parameters';
import { summarizeNight, type NightSummary } from '../../../core/nights/night-summary';
import { listDays, type Day } from '../../../core/time/day';
import { PARAMETERS } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';

const MAX_NIGHT_COUNT = 5;
const NO_BREAK_SPACE = '\u00a0';

const SIGNALS = [
  { parameter: 'temperature', label: 'Skin' },
  { parameter: 'pulse', label: 'Pulse' },
  { parameter: 'hrv', label: 'HRV' },
] as const;

/** The nights that `reason` names or, when it names none, the latest ones. */
function listEvidenceDays(reason: FertilityReason, today: Day): Day[] {
  if ('night' in reason) return [reason.night];
  if ('warmNights' in reason) return reason.warmNights;
  if ('missingNights' in reason) return reason.missingNights.slice(-MAX_NIGHT_COUNT);
  return listDays({ first: today - 2, last: today });
}

function describeNight(summary: NightSummary | null, unit: TemperatureUnit): string {
  if (!summary) return 'No night recorded';
  if (summary.insufficientReason) return 'Too little was measured to count';
  if (summary.night.exclusion) return 'You left this night out';
  const changes = SIGNALS.flatMap(({ parameter, label }) => {
    const value = PARAMETERS[parameter].getValue(summary, unit);
    const baseline = PARAMETERS[parameter].getBaseline(summary, unit);
    if (value === null || baseline === null) return [];
    const change = `${label} ${formatParameterChange(parameter, value - baseline, unit)}`;
    return change.replaceAll(' ', NO_BREAK_SPACE);
  });
  return changes.length > 0 ? changes.join(' · ') : 'No baseline to compare with yet';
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
