import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../../core/time/day';
import { getLocalDay } from '../../../core/time/zone';
import type { Clock } from '../../ports/clock';

/** By this phone's clock and zone, whatever the timeZone fact says. */
interface TimeState {
  today: Day;
  timeZone: string;
}

export function readClock(clock: Clock): TimeState {
  const timeZone = clock.getTimeZone();
  return { today: getLocalDay(clock.now(), timeZone), timeZone };
}

export const timeSlice = createSlice({
  name: 'time',
  // Never observed: createAppStore dispatches clockChanged before it returns.
  initialState: { today: 0, timeZone: 'UTC' },
  reducers: {
    clockChanged: (_, { payload }: PayloadAction<TimeState>) => payload,
  },
});

export const { clockChanged } = timeSlice.actions;
