import { useState } from 'react';
import type { TimePickerProps } from '../../../app/ports/native-views';
import { SystemSheet } from '../frame/SystemSheet';

export function TimePicker({ label, value, onConfirm, onCancel }: TimePickerProps) {
  const [time, setTime] = useState(value);
  return (
    <SystemSheet
      title={label}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={() => onConfirm(time)}
      onCancel={onCancel}
    >
      <input
        type="time"
        aria-label={label}
        required
        value={time}
        onChange={(event) => setTime(event.target.value)}
      />
    </SystemSheet>
  );
}
