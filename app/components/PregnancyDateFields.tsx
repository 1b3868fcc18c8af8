import { useState } from 'react';
import { formatDay } from '../../core/format/dates';
import { resolveDating, type PregnancyDating } from '../../core/pregnancy/pregnancy-edits';
import { PREGNANCY_LENGTH_DAYS } from '../../core/pregnancy/pregnancy-progress';
import { useToday } from '../state/hooks';
import { Stack } from '../ui/layout';
import { DateField } from '../ui/picker-fields';
import { SegmentedControl } from '../ui/SegmentedControl';

const MAX_PREGNANCY_DAYS = 44 * 7;

const METHOD_OPTIONS = [
  { value: 'last_period', label: 'Last period' },
  { value: 'due_date', label: 'Due date' },
] as const;

interface PregnancyDateFieldsProps {
  value: PregnancyDating | null;
  onChange: (dating: PregnancyDating) => void;
}

export function PregnancyDateFields({ value, onChange }: PregnancyDateFieldsProps) {
  const today = useToday();
  const [method, setMethod] = useState(value && 'dueDay' in value ? 'due_date' : 'last_period');
  const days = value && resolveDating(value);
  const latestDueDay = today + PREGNANCY_LENGTH_DAYS;

  return (
    <Stack gap="lg">
      <SegmentedControl
        label="The date that you know"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      {method === 'last_period' ? (
        <DateField
          label="First day of your last period"
          hint={days ? `Your due date would be ${formatDay(days.dueDay, 'withYear')}.` : undefined}
          range={{ first: today - MAX_PREGNANCY_DAYS, last: today }}
          value={days?.lastPeriodDay ?? null}
          onChange={(lastPeriodDay) => onChange({ lastPeriodDay })}
        />
      ) : (
        <DateField
          label="Due date"
          range={{ first: latestDueDay - MAX_PREGNANCY_DAYS, last: latestDueDay }}
          value={days?.dueDay ?? null}
          onChange={(dueDay) => onChange({ dueDay })}
        />
      )}
    </Stack>
  );
}
