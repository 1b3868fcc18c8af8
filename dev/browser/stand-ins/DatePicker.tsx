import { useState } from 'react';
import type { DatePickerProps } from '../../../app/ports/native-views';
import { toDay, toIsoDate } from '../../../core/time/day';
import { SystemSheet } from '../frame/SystemSheet';

export function DatePicker({ label, value, range, onConfirm, onCancel }: DatePickerProps) {
  const [date, setDate] = useState(toIsoDate(value));
  return (
    <SystemSheet
      title={label}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={() => onConfirm(toDay(date))}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label={label}
        required
        min={toIsoDate(range.first)}
        max={toIsoDate(range.last)}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
    </SystemSheet>
  );
}
