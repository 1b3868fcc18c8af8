import { createSystemClock } from './system-clock';

const MS_PER_MINUTE = 60_000;

let appStateListeners, listener, unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 4, 10, 23, 30) });
  appStateListeners = new Set();
  listener = jest.fn();
  const appState = {
    addEventListener(_, onChange) {
      appStateListeners.add(onChange);
      return { remove: () => appStateListeners.delete(onChange) };
    },
  };
  unsubscribe = createSystemClock(appState).subscribe(listener);
});

afterEach(() => jest.useRealTimers());

test('notifies at local midnight and not before', () => {
  jest.advanceTimersByTime(30 * MS_PER_MINUTE - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies once after the system date is changed', () => {
  jest.setSystemTime(new Date(2026, 4, 1, 12));
  jest.advanceTimersByTime(5 * MS_PER_MINUTE);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', 1],
  ['background', 0],
])('the app state "%s" causes %d notifications', (status, expectedCount) => {
  appStateListeners.forEach((onChange) => onChange(status));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing removes the timer and the app state listener', () => {
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
  expect(appStateListeners.size).toBe(0);
});
