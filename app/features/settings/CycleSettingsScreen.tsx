import { createCycleSettingsEdits } from '../../../core/cycles/cycle-edits';
import { getSetting } from '../../../core/facts/settings';
import { CycleSettingsFields } from '../../components/CycleSettingsFields';
import { useFacts, useSaveEdits } from '../../state/hooks';
import { DetailScreen } from '../../ui/DetailScreen';
import { SecondaryText } from '../../ui/Text';

export function CycleSettingsScreen() {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  return (
    <DetailScreen
      title="Your typical cycle"
      subtitle="A starting point. Once you have logged a whole cycle, Morrow goes by your own cycle lengths."
    >
      <CycleSettingsFields
        value={getSetting(facts, 'cycleSettings')}
        onChange={(settings) => saveEdits(createCycleSettingsEdits(facts, settings))}
      />
      <SecondaryText>
        Changes are saved as you make them, and leave past cycles as they were.
      </SecondaryText>
    </DetailScreen>
  );
}
