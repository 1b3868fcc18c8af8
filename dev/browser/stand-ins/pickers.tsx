import { useState } from 'react';
import type { DatePickerProps, TimePickerProps } from '../../../app/ports/native-views';
import { toDay, toIsoDate } from '../../../core/time/day';
import { SystemSheet } from '../frame/SystemSheet';

type InputSheetProps = TimePickerProps & { type: 'date' | 'time'; min?: string; max?: string };

function InputSheet({ label, value, onConfirm, onCancel, ...inputProps }: InputSheetProps) {
  const [text, setText] = useState(value);
  return (
    <SystemSheet
      title={label}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={() => onConfirm(text)}
      onCancel={onCancel}
    >
      <input
        {...inputProps}
        aria-label={label}
        required
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </SystemSheet>
  );
}

export function TimePicker(props: TimePickerProps) {
  return <InputSheet {...props} type="time" />;
}

export function DatePicker({ value, range, onConfirm, ...props }: DatePickerProps) {
  return (
    <InputSheet
      {...props}
      type="date"
      min={toIsoDate(range.first)}
      max={toIsoDate(range.last)}
      value={toIsoDate(value)}
      onConfirm={(date) => onConfirm(toDay(date))}
    />
  );
}
