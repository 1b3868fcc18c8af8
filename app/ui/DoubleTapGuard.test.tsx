import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Touchable } from './Touchable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function countAcceptedPresses(intervalMs, props = {}) {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Touchable aria-label="Control" onPress={onPress} {...props} />
    </DoubleTapGuard>,
  );
  fireEvent.press(screen.getByLabelText('Control'));
  act(() => jest.advanceTimersByTime(intervalMs));
  fireEvent.press(screen.getByLabelText('Control'));
  return onPress.mock.calls.length;
}

test('a double tap presses a button once', () => {
  expect(countAcceptedPresses(299)).toBe(1);
});

test('a tap after the double-tap timeout presses it again', () => {
  expect(countAcceptedPresses(300)).toBe(2);
});

test.each([{ isRepeatable: true }, { role: 'checkbox' }, { role: 'radio' }])(
  'a control with %j accepts both taps',
  (props) => {
    expect(countAcceptedPresses(100, props)).toBe(2);
  },
);
