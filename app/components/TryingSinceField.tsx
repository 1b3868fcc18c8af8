import type { Day } from '../../core/time/day';
import { useToday } from '../state/hooks';
import { DateField } from '../ui/picker-fields';

const MAX_DAYS_TRYING = 20 * 365;

interface TryingSinceFieldProps {
  value: Day;
  onChange: (day: Day) => void;
}

export function TryingSinceField(props: TryingSinceFieldProps) {
  const today = useToday();
  return (
    <DateField
      {...props}
      label="Trying since"
      hint="Roughly is fine. It tells Morrow when to mention a check-up."
      range={{ first: today - MAX_DAYS_TRYING, last: today }}
    />
  );
}
