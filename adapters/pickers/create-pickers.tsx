import { useState } from 'react';
import type { DatePickerProps, NativeViews, TimePickerProps } from '../../app/ports/native-views';
import { clampValue } from '../../core/math/clamp';
import type { Day } from '../../core/time/day';
import { getInstantAt, getLocalDay, type TimeOfDay } from '../../core/time/zone';
import type { SystemPicker } from './system-picker';

/** Any day works for a time picker, which shows no date. */
const TIME_PICKER_DAY: Day = 1;

/** Converts between the app's days and times, which have no zone, and the picker's instants. */
export function createPickers(
  Picker: SystemPicker,
  getTimeZone: () => string,
): Pick<NativeViews, 'DatePicker' | 'TimePicker'> {
  function DatePicker({ value, range, onConfirm, ...props }: DatePickerProps) {
    // Not UTC: Android reads the limits in the device's zone, whatever `timeZoneName` is.
    const [timeZone] = useState(getTimeZone);
    const clampDay = (day: Day) => clampValue(day, range.first, range.last);
    const toDate = (day: Day, time: TimeOfDay) => new Date(getInstantAt(day, time, timeZone));
    return (
      <Picker
        {...props}
        options={{
          mode: 'date',
          timeZoneName: timeZone,
          // The picker keeps this time of day, and no clock change moves noon to another date.
          value: toDate(clampDay(value), '12:00'),
          minimumDate: toDate(range.first, '00:00'),
          maximumDate: toDate(range.last, '23:59'),
        }}
        onConfirm={(date) => onConfirm(clampDay(getLocalDay(date.getTime(), timeZone)))}
      />
    );
  }

  function TimePicker({ value, onConfirm, ...props }: TimePickerProps) {
    // In UTC, no clock change skips or repeats a time.
    const date = new Date(getInstantAt(TIME_PICKER_DAY, value, 'UTC'));
    return (
      <Picker
        {...props}
        options={{ mode: 'time', timeZoneName: 'UTC', value: date }}
        onConfirm={(picked) => onConfirm(picked.toISOString().slice(11, 16))}
      />
    );
  }

  return { DatePicker, TimePicker };
}
