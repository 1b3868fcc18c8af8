import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { View } from 'react-native';
import { toDay } from '../../core/time/day';
import { createAndroidPicker } from './android-picker';
import { createPickers } from './create-pickers';
import { createIosPicker } from './ios-picker';

const DAY = toDay('2026-05-12');
const RANGE = { first: DAY - 10, last: DAY };

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
let nativeProps;

const androidDialog = { open: jest.fn((props) => (nativeProps = props)), dismiss: jest.fn() };

function IosWheel(props) {
  nativeProps = props;
  return null;
}

const PLATFORMS = {
  android: {
    Picker: createAndroidPicker(androidDialog),
    confirmValue: (date) => nativeProps.onValueChange({}, date),
    cancelPicker: () => nativeProps.onDismiss(),
  },
  ios: {
    Picker: createIosPicker(IosWheel, (props) => <View testID="sheet" {...props} />),
    confirmValue(date) {
      act(() => nativeProps.onValueChange({}, date));
      fireEvent(screen.getByTestId('sheet'), 'confirm');
    },
    cancelPicker: () => fireEvent(screen.getByTestId('sheet'), 'cancel'),
  },
};

/** Reads a Date prop as the native picker does. */
function getDisplayed(propName) {
  return DateTime.fromJSDate(nativeProps[propName], { zone: nativeProps.timeZoneName });
}

beforeEach(() => jest.clearAllMocks());

describe.each(Object.entries(PLATFORMS))('on %s', (_, { Picker, confirmValue, cancelPicker }) => {
  const { DatePicker, TimePicker } = createPickers(Picker, () => 'Europe/London');

  describe.each([
    ['Pacific/Kiritimati', '2026-05-12'],
    ['Pacific/Pago_Pago', '2026-05-12'],
    ['Asia/Kathmandu', '1985-12-31'],
    ['Europe/London', '2026-10-25'],
    // The clocks skip midnight.
    ['America/Santiago', '2025-09-07'],
  ])('in %s on %s', (timeZone, date) => {
    const day = toDay(date);

    beforeEach(() => {
      const pickers = createPickers(Picker, () => timeZone);
      render(
        <pickers.DatePicker {...handlers} value={day} range={{ first: day, last: day + 1 }} />,
      );
    });

    test('shows the given day and limits', () => {
      const getDisplayedDay = (propName) => toDay(getDisplayed(propName).toISODate());
      expect(['value', 'minimumDate', 'maximumDate'].map(getDisplayedDay)).toEqual([
        day,
        day,
        day + 1,
      ]);
    });

    test('confirms the day that was picked', () => {
      confirmValue(getDisplayed('value').plus({ days: 1 }).toJSDate());
      expect(handlers.onConfirm.mock.calls).toEqual([[day + 1]]);
    });
  });

  test('opens at the nearest limit when value is outside range', () => {
    render(<DatePicker {...handlers} value={DAY + 30} range={RANGE} />);
    expect(getDisplayed('value').toISODate()).toBe('2026-05-12');
  });

  test('cancels without a value', () => {
    render(<DatePicker {...handlers} value={DAY} range={RANGE} />);
    cancelPicker();
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
  });

  test('shows and confirms a time of day', () => {
    render(<TimePicker {...handlers} value="23:59" />);
    expect(getDisplayed('value').toFormat('HH:mm')).toBe('23:59');
    confirmValue(getDisplayed('value').set({ hour: 1, minute: 5 }).toJSDate());
    expect(handlers.onConfirm).toHaveBeenCalledWith('01:05');
  });
});

describe('the Android dialog', () => {
  const { DatePicker } = createPickers(PLATFORMS.android.Picker, () => 'UTC');
  beforeEach(() => void render(<DatePicker {...handlers} value={DAY} range={RANGE} />));

  test('stays open through a render and calls the latest handler', () => {
    const onConfirm = jest.fn();
    screen.rerender(<DatePicker {...handlers} onConfirm={onConfirm} value={DAY} range={RANGE} />);
    nativeProps.onValueChange({}, nativeProps.value);
    expect(androidDialog.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(DAY);
  });

  test('closes on unmount', () => {
    screen.unmount();
    expect(androidDialog.dismiss).toHaveBeenCalledWith('date');
  });
});
