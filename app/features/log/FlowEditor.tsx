import Droplet from 'lucide-react-native/icons/droplet';
import { getDayLog } from '../../../core/calendar/day-log';
import { FLOWS } from '../../../core/facts/fact-kinds';
import { FLOW_LABELS } from '../../../core/format/log-labels';
import { createFlowEdits } from '../../../core/periods/period-edits';
import type { Day } from '../../../core/time/day';
import { useFacts, useSaveEdits } from '../../state/hooks';
import { Stack } from '../../ui/layout';
import { SingleChoiceChips } from './chip-groups';
import { FlowRoleNotice } from './FlowRoleNotice';

export function FlowEditor({ day }: { day: Day }) {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  return (
    <Stack>
      <SingleChoiceChips
        title="Flow"
        icon={Droplet}
        values={FLOWS}
        labels={FLOW_LABELS}
        value={getDayLog(facts, day).flow}
        onChange={(flow) => saveEdits(createFlowEdits(facts, day, flow))}
      />
      <FlowRoleNotice day={day} />
    </Stack>
  );
}
