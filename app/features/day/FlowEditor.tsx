import Droplet from 'lucide-react-native/icons/droplet';
import { getFlow } from '../../../core/cycles/flow';
import { FLOWS } from '../../../core/facts/fact-kinds';
import { createFlowEdits } from '../../../core/periods/period-edits';
import type { Day } from '../../../core/time/day';
import { useFacts, useSaveEdits } from '../../state/hooks';
import { Stack } from '../../ui/layout';
import { ChipGroup } from './chip-groups';
import { FlowOption } from './FlowOption';
import { FlowRoleNotice } from './FlowRoleNotice';

export function FlowEditor({ day }: { day: Day }) {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  const loggedFlow = getFlow(facts, day);
  return (
    <Stack>
      <ChipGroup title="Flow" icon={Droplet} gap="xs">
        {FLOWS.map((flow) => (
          <FlowOption
            key={flow}
            flow={flow}
            isSelected={flow === loggedFlow}
            onPress={() =>
              saveEdits(createFlowEdits(facts, day, flow === loggedFlow ? null : flow))
            }
          />
        ))}
      </ChipGroup>
      <FlowRoleNotice day={day} />
    </Stack>
  );
}
