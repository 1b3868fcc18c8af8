import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Day, DayRange } from '../../core/time/day';
import type { TimeOfDay } from '../../core/time/zone';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  isScrollEnabled: boolean;
  style?: StyleProp<ViewStyle>;
  /** One keyed view per page. */
  children: ReactElement[];
}

/** A picker is a modal that is open while it is mounted. */
interface PickerProps<Value> {
  label: string;
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

export type DatePickerProps = PickerProps<Day> & { range: DayRange };
export type TimePickerProps = PickerProps<TimeOfDay>;

/** The app's frame for a system picker that has no dialog of its own. */
export interface PickerSheetProps {
  label: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
