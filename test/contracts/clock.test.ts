import { createSystemClock } from '../../adapters/clock/system-clock';
import { toIsoDate } from '../../core/time/day';
import { getLocalDay } from '../../core/time/zone';
import { createObservable } from '../../dev/observable';
import { createSimulatedClock } from '../../dev/stand-ins/simulated-clock';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

describe.each([
  ['the system clock', () => createSystemClock({ addEventListener: () => ({ remove() {} }) })],
  ['the stand-in', () => createSimulatedClock(createObservable({ offsetMs: 0, timeZone }))],
])('Clock: %s', (_, createClock) => {
  let notifiedDates, unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2026, 4, 10, 23, 59) });
    const clock = createClock();
    notifiedDates = [];
    unsubscribe = clock.subscribe(() => {
      notifiedDates.push(toIsoDate(getLocalDay(clock.now(), clock.getTimeZone())));
    });
  });

  afterEach(() => jest.useRealTimers());

  test('a listener sees the new date within a minute of midnight', () => {
    jest.advanceTimersByTime(120_000);
    expect(notifiedDates).toContain('2026-05-11');
  });

  test('notifies nothing after unsubscribing', () => {
    unsubscribe();
    jest.advanceTimersByTime(120_000);
    expect(notifiedDates).toEqual([]);
  });
});
