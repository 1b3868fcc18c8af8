import type { ComponentType } from 'react';

/** The options that the library's Android and iOS pickers share. */
interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

export type SystemPicker = ComponentType<{
  label: string;
  options: PickerOptions;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}>;
