import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../core/format/dates';
import type { Day, DayRange } from '../../core/time/day';
import type { TimeOfDay } from '../../core/time/zone';
import { usePorts } from '../ports/ports-context';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';
import { Touchable } from './Touchable';

interface PickerControls<Value> {
  label: string;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

interface PickerFieldProps<Value> extends FieldProps {
  text: string;
  icon: LucideIcon;
  onChange: (value: Value) => void;
  renderPicker: (controls: PickerControls<Value>) => ReactNode;
}

function PickerField<Value>({
  text,
  icon,
  onChange,
  renderPicker,
  ...field
}: PickerFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const confirmValue = (value: Value) => {
    closePicker();
    onChange(value);
  };
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text>{text}</Text>
        <Icon icon={icon} color="accent" />
      </Touchable>
      {isOpen &&
        renderPicker({ label: field.label, onConfirm: confirmValue, onCancel: closePicker })}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: Day | null;
  range: DayRange;
  /** Where the picker opens while `value` is null. Defaults to `range.last`. */
  initialDay?: Day;
  formatValue?: (day: Day) => string;
  onChange: (day: Day) => void;
}

export function DateField({
  value,
  range,
  initialDay = range.last,
  formatValue = (day) => formatDay(day, 'withYear'),
  ...field
}: DateFieldProps) {
  const { DatePicker } = usePorts().nativeViews;
  return (
    <PickerField
      {...field}
      icon={Calendar}
      text={value === null ? 'Choose a date' : formatValue(value)}
      renderPicker={(controls) => (
        <DatePicker {...controls} value={value ?? initialDay} range={range} />
      )}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ value, ...field }: TimeFieldProps) {
  const { TimePicker } = usePorts().nativeViews;
  return (
    <PickerField
      {...field}
      icon={Clock}
      text={value}
      renderPicker={(controls) => <TimePicker {...controls} value={value} />}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
  },
});
