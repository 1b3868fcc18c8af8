import { useState } from 'react';
import type { Pregnancy, PregnancyOutcome } from '../../../core/pregnancy/pregnancy';
import type { PregnancyEnding } from '../../../core/pregnancy/pregnancy-edits';
import { GOAL_OPTIONS } from '../../content/goal-options';
import { useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailScreen } from '../../ui/DetailScreen';
import { Row, Stack } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { OptionCards } from '../../ui/OptionCards';
import { DateField } from '../../ui/picker-fields';
import { Text } from '../../ui/Text';

const OUTCOME_OPTIONS: Option<PregnancyOutcome>[] = [
  { value: 'birth', label: 'Birth' },
  { value: 'loss', label: 'Loss' },
  { value: 'undisclosed', label: 'Rather not say' },
];

const OUTCOME_LABEL = 'What happened? (optional)';
const GOAL_LABEL = 'What would you like next?';

interface EndPregnancyFormProps {
  pregnancy: Pregnancy;
  initialGoal: PregnancyEnding['goal'];
  onEnd: (ending: PregnancyEnding) => void;
  onDelete: () => void;
}

/** Every answer has a default, so that she can finish with one tap. */
export function EndPregnancyForm({
  pregnancy,
  initialGoal,
  onEnd,
  onDelete,
}: EndPregnancyFormProps) {
  const today = useToday();
  const [outcome, setOutcome] = useState<PregnancyOutcome | null>(null);
  const [endDay, setEndDay] = useState(today);
  const [goal, setGoal] = useState(initialGoal);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function confirmDelete() {
    setIsConfirmingDelete(false);
    onDelete();
  }

  return (
    <DetailScreen
      title="End pregnancy mode"
      subtitle="Weeks and articles stop straight away. Your nights and notes are kept."
      footer={
        <Button label="End pregnancy mode" onPress={() => onEnd({ endDay, outcome, goal })} />
      }
    >
      <Stack gap="sm">
        <Text variant="label">{OUTCOME_LABEL}</Text>
        <Row role="radiogroup" aria-label={OUTCOME_LABEL} wrap>
          {OUTCOME_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === outcome}
              onPress={() => setOutcome(value === outcome ? null : value)}
            />
          ))}
        </Row>
      </Stack>
      <DateField
        label="Date"
        value={endDay}
        range={{ first: pregnancy.lastPeriodDay, last: today }}
        onChange={setEndDay}
      />
      <Stack gap="sm">
        <Text variant="label">{GOAL_LABEL}</Text>
        <OptionCards
          label={GOAL_LABEL}
          options={[GOAL_OPTIONS.paused, GOAL_OPTIONS.aware, GOAL_OPTIONS.conceive]}
          value={goal}
          onChange={setGoal}
        />
      </Stack>
      <Button
        variant="plain"
        size="small"
        label="I turned this on by mistake"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Remove it from your history?"
          body="Your cycle carries on as though pregnancy mode had never been on. Your nights and notes are kept."
          confirm={{ label: 'Remove', variant: 'danger', onPress: confirmDelete }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </DetailScreen>
  );
}
