import Moon from 'lucide-react-native/icons/moon';
import { NIGHT_EXCLUSIONS } from '../../../core/facts/fact-kinds';
import { getValue } from '../../../core/facts/fact-table';
import { NIGHT_EXCLUSION_LABELS } from '../../../core/format/labels';
import { toIsoDate, type Day } from '../../../core/time/day';
import { useFacts, useSaveEdits } from '../../state/hooks';
import { SingleChoiceChips } from './chip-groups';

/** Applies to the night that ended on `day`. */
export function NightExclusionEditor({ day }: { day: Day }) {
  const saveEdits = useSaveEdits();
  const id = toIsoDate(day);
  const exclusion = getValue(useFacts(), 'nightExclusion', id);
  return (
    <SingleChoiceChips
      title="An unusual night?"
      icon={Moon}
      hint={
        exclusion
          ? 'The night before this day is left out of your baseline, status and charts.'
          : 'Mark the night before this day to leave it out of your baseline, status and charts.'
      }
      values={NIGHT_EXCLUSIONS}
      labels={NIGHT_EXCLUSION_LABELS}
      value={exclusion}
      onChange={(value) => saveEdits([{ kind: 'nightExclusion', id, value }])}
    />
  );
}
