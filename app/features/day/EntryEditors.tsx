import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import TestTube from 'lucide-react-native/icons/test-tube';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import { createSymptomToggleEdits, getDayLog } from '../../../core/calendar/day-log';
import { CHOICE_LABELS, CHOICE_TITLES } from '../../../core/calendar/log-choices';
import { CERVICAL_FLUIDS, SEX_TYPES, SYMPTOMS, TEST_RESULTS } from '../../../core/facts/fact-kinds';
import { SYMPTOM_LABELS } from '../../../core/format/labels';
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
        title={CHOICE_TITLES.sex}
        icon={Heart}
        values={sexTypes}
        labels={CHOICE_LABELS.sex}
        value={log.sex}
        onChange={(value) => saveEdits([{ kind: 'sex', id, value }])}
      />
      {showsOvulationTest && (
        <SingleChoiceChips
          title={CHOICE_TITLES.ovulationTest}
          icon={TestTubeDiagonal}
          values={TEST_RESULTS}
          labels={CHOICE_LABELS.ovulationTest}
          value={log.ovulationTest}
          onChange={(value) => saveEdits([{ kind: 'ovulationTest', id, value }])}
        />
      )}
      <SingleChoiceChips
        title={CHOICE_TITLES.pregnancyTest}
        icon={TestTube}
        values={TEST_RESULTS}
        labels={CHOICE_LABELS.pregnancyTest}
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
        title={CHOICE_TITLES.cervicalFluid}
        icon={Droplets}
        values={CERVICAL_FLUIDS}
        labels={CHOICE_LABELS.cervicalFluid}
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
