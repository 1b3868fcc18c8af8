import type { Day } from '../../core/time/day';
import { useToday } from '../state/hooks';
import { DateField } from '../ui/picker-fields';

const DAYS_PER_YEAR = 365.25;
const MIN_AGE = 13;
const MAX_AGE = 80;
const INITIAL_AGE = 30;

interface BirthDateFieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
}

export function BirthDateField(props: BirthDateFieldProps) {
  const today = useToday();
  const getBirthDay = (age: number) => today - Math.round(age * DAYS_PER_YEAR);
  return (
    <DateField
      {...props}
      label="Date of birth"
      range={{ first: getBirthDay(MAX_AGE), last: getBirthDay(MIN_AGE) }}
      initialDay={getBirthDay(INITIAL_AGE)}
    />
  );
}
