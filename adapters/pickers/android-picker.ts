import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SystemPicker } from './system-picker';

/** Uses the imperative API, because the library's component resets its dialog on every render. */
export function createAndroidPicker(dialog: typeof DateTimePickerAndroid): SystemPicker {
  return function AndroidPicker({ options, onConfirm, onCancel }) {
    const [initialOptions] = useState(options);
    const confirmValue = useEffectEvent(onConfirm);
    const cancelPicker = useEffectEvent(onCancel);

    useEffect(() => {
      dialog.open({
        ...initialOptions,
        is24Hour: true,
        onValueChange: (_event, value) => confirmValue(value),
        onDismiss: () => cancelPicker(),
        onError: () => cancelPicker(),
      });
      return () => void dialog.dismiss(initialOptions.mode);
    }, [initialOptions]);

    return null;
  };
}
