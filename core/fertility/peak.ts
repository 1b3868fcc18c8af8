import { getOvulationDay, type Forecast } from '../forecast/forecast';
import type { Day, DayRange } from '../time/day';

const PEAK_DAY_COUNT = 2;

/** Once Peak has begun, the forecast must move by more than this many days to move it. */
const MAX_IGNORED_SHIFT_DAYS = 2;

/** The two days before `ovulation`. */
export function getPeakRange(ovulation: Day): DayRange {
  return { first: ovulation - PEAK_DAY_COUNT, last: ovulation - 1 };
}

/**
 * The ovulation day to show while the window is open. Following every small move of the forecast
 * would stretch Peak over many mornings.
 */
export function stabilizeOvulationDay(forecast: Forecast, previousDay: Day): Day {
  const forecastDay = getOvulationDay(forecast);
  const hasPeakBegun = getPeakRange(previousDay).first < forecast.day;
  const isSmallShift = Math.abs(forecastDay - previousDay) <= MAX_IGNORED_SHIFT_DAYS;
  return hasPeakBegun && isSmallShift ? previousDay : forecastDay;
}
