import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { useState, type ComponentType } from 'react';
import type { PickerSheetProps } from '../../app/ports/native-views';
import type { SystemPicker } from './system-picker';

export function createIosPicker(
  DateTimePicker: ComponentType<IOSNativeProps>,
  PickerSheet: ComponentType<PickerSheetProps>,
): SystemPicker {
  return function IosPicker({ label, options, onConfirm, onCancel }) {
    const [value, setValue] = useState(options.value);
    return (
      <PickerSheet label={label} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
        <DateTimePicker
          {...options}
          value={value}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
          display="spinner"
          // Day before month and a 24-hour clock, as everywhere else in the app.
          locale="en-GB"
        />
      </PickerSheet>
    );
  };
}
