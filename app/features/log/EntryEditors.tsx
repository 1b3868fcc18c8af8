import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import TestTube from 'lucide-react-native/icons/test-tube';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import { createSymptomToggleEdits, getDayLog } from '../../../core/calendar/day-log';
import { CERVICAL_FLUIDS, SEX_TYPES, SYMPTOMS, TEST_RESULTS } from '../../../core/facts/fact-kinds';
import {
  CERVICAL_FLUID_LABELS,
  SEX_LABELS,
  SYMPTOM_LABELS,
  TEST_RESULT_LABELS,
} from '../../../core/format/log-labels';
import { findPositiveTestNotice } from '../../../core/notices/conception-notices';
import { findPregnancyOnDay } from '../../../core/pregnancy/pregnancy';
import { toIsoDate, type Day } from '../../../core/time/day';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipGroup, SingleChoiceChips } from './chip-groups';

/** The entries other than the flow and the notes. Each tap saves. */
export function EntryEditors({ day }: { day: Day }) {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const log = getDayLog(facts, day);
  const id = toIsoDate(day);

  const showsOvulationTest = log.ovulationTest !== null || !findPregnancyOnDay(facts, day);
  // Only imports write "unspecified"; its chip is there so that she can clear it.
  const sexTypes = SEX_TYPES.filter((type) => type !== 'unspecified' || type === log.sex);

  return (
    <>
      <SingleChoiceChips
        title="Sex"
        icon={Heart}
        values={sexTypes}
        labels={SEX_LABELS}
        value={log.sex}
        onChange={(value) => saveEdits([{ kind: 'sex', id, value }])}
      />
      {showsOvulationTest && (
        <SingleChoiceChips
          title="Ovulation test"
          icon={TestTubeDiagonal}
          values={TEST_RESULTS}
          labels={TEST_RESULT_LABELS}
          value={log.ovulationTest}
          onChange={(value) => saveEdits([{ kind: 'ovulationTest', id, value }])}
        />
      )}
      <SingleChoiceChips
        title="Pregnancy test"
        icon={TestTube}
        values={TEST_RESULTS}
        labels={TEST_RESULT_LABELS}
        value={log.pregnancyTest}
        onChange={(value) => saveEdits([{ kind: 'pregnancyTest', id, value }])}
      />
      {log.pregnancyTest === 'positive' && findPositiveTestNotice(facts, today) && (
        <Banner
          title="Would you like pregnancy mode?"
          body="It follows your weeks and stops fertility and period predictions. There is no hurry: it is also in Settings."
          actions={[
            {
              label: 'Switch to pregnancy mode',
              onPress: () => navigation.navigate('StartPregnancy'),
            },
          ]}
        />
      )}
      <SingleChoiceChips
        title="Cervical fluid"
        icon={Droplets}
        values={CERVICAL_FLUIDS}
        labels={CERVICAL_FLUID_LABELS}
        value={log.cervicalFluid}
        onChange={(value) => saveEdits([{ kind: 'cervicalFluid', id, value }])}
      />
      <ChipGroup title="Symptoms" icon={Activity}>
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            label={SYMPTOM_LABELS[symptom]}
            isSelected={log.symptoms.includes(symptom)}
            onPress={() => saveEdits(createSymptomToggleEdits(facts, day, symptom))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
