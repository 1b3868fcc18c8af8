import { useState } from 'react';
import { formatRelativeDay } from '../../../core/format/dates';
import {
  createConfirmPeriodEdits,
  createRejectPeriodEdits,
  createSnoozePeriodEdits,
  createUndoConfirmationEdits,
} from '../../../core/periods/confirmation-edits';
import {
  derivePeriodConfirmation,
  type PeriodPrompt,
} from '../../../core/periods/period-confirmation';
import type { Day } from '../../../core/time/day';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { DateField } from '../../ui/picker-fields';

interface PeriodQuestionProps {
  prompt: PeriodPrompt;
  onConfirm: (periodStart: Day) => void;
}

function PeriodQuestion({ prompt, onConfirm }: PeriodQuestionProps) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const periodStart = chosenDay ?? today;

  const actions = [
    { label: 'Confirm', onPress: () => onConfirm(periodStart) },
    { label: 'Not yet', onPress: () => saveEdits(createRejectPeriodEdits(facts, today)) },
  ];
  if (prompt.rejectionCount > 0) {
    actions.push({
      label: 'Ask in a week',
      onPress: () => saveEdits(createSnoozePeriodEdits(today)),
    });
  }
  return (
    <Banner tone="period" title="Has your period started?" actions={actions}>
      <DateField
        label="First day"
        isLabelHidden
        range={{ first: prompt.earliestStart, last: today }}
        value={periodStart}
        formatValue={(day) => `It began ${formatRelativeDay(day, today)}`}
        onChange={setChosenDay}
      />
    </Banner>
  );
}

/** Asks while a confirmation is pending, and offers to undo it for the rest of that day. */
export function PeriodConfirmationBanner({ cycleStart }: { cycleStart: Day }) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [answer, setAnswer] = useState<{ periodStart: Day; answeredOn: Day } | null>(null);
  const confirmation = derivePeriodConfirmation(facts, today);

  function confirmPeriod(periodStart: Day) {
    if (saveEdits(createConfirmPeriodEdits(facts, periodStart)))
      setAnswer({ periodStart, answeredOn: today });
  }

  if (confirmation?.state === 'pending')
    return <PeriodQuestion prompt={confirmation} onConfirm={confirmPeriod} />;
  if (answer?.periodStart !== cycleStart || answer.answeredOn !== today) return null;
  return (
    <Banner
      tone="period"
      title={`A new cycle began ${formatRelativeDay(cycleStart, today)}`}
      actions={[
        {
          label: 'Undo',
          variant: 'plain',
          onPress: () => saveEdits(createUndoConfirmationEdits(facts, cycleStart)),
        },
      ]}
      onDismiss={() => setAnswer(null)}
    />
  );
}
