import { lruMemoize } from 'reselect';
import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { findCycleSpan } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import type { Forecast } from '../forecast/forecast';
import { getBaselineRange, getCycleBaseline } from '../nights/baseline';
import type { Measurements } from '../nights/night-record';
import { listUsableNights } from '../nights/nights';
import type { Day } from '../time/day';
import type { SignalChange } from './outlook';
import { listOpeningSignals } from './signals';
import { areNightsSteady } from './steadiness';

export interface TemperatureNight {
  day: Day;
  skinTempC: number;
  baselineC: number;
}

/** Everything that the window rules may read on one morning. None of it is dated later. */
export interface Morning {
  day: Day;
  cycleStart: Day;
  expectedCycleLength: number;
  forecast: Forecast;
  baseline: Measurements | null;
  /** On steady nights the thresholds decide alone. Otherwise the forecast must agree. */
  isSteady: boolean;
  /** Last night's opening signals. */
  signals: SignalChange[];
  /** Whether the usable night before last night had opening signals. */
  hadSignals: boolean;
  /** This cycle's usable nights with a temperature and a baseline for it, oldest first. */
  temperatures: TemperatureNight[];
}

export function listMornings(facts: FactTable, span: CycleSpan, forecasts: Forecast[]): Morning[] {
  const expectedCycleLength = getExpectedCycleLength(facts, span);
  const previousSpan = findCycleSpan(facts, span.start - 1);
  const previousNights = previousSpan
    ? listUsableNights(facts, getBaselineRange(previousSpan))
    : [];
  const nights = listUsableNights(facts, {
    first: span.start,
    last: span.start + forecasts.length - 1,
  });
  const nightsByDay = new Map(nights.map((night) => [night.day, night]));
  const dayAfterBaseline = getBaselineRange(span).last + 1;

  const wasSteady = lruMemoize((deviceId: string) =>
    areNightsSteady(previousNights.filter((night) => night.deviceId === deviceId)),
  );
  const getReference = lruMemoize((day: Day, deviceId: string) => {
    const baseline = getCycleBaseline(facts, span, { day, deviceId });
    if (!baseline) return { baseline: null, isSteady: false };
    return {
      baseline: baseline.means,
      isSteady: wasSteady(deviceId) && areNightsSteady(baseline.nights),
    };
  });

  let deviceId = previousNights.at(-1)?.deviceId ?? '';
  let temperatures: TemperatureNight[] = [];
  let latestSignals: SignalChange[] = [];
  return forecasts.map((forecast) => {
    const { day } = forecast;
    const night = nightsByDay.get(day);
    deviceId = night?.deviceId ?? deviceId;
    const { baseline, isSteady } = getReference(Math.min(day, dayAfterBaseline), deviceId);
    const signals = night && baseline ? listOpeningSignals(night, baseline) : [];
    const hadSignals = latestSignals.length > 0;
    if (night) latestSignals = signals;
    if (night?.skinTempC !== undefined && baseline?.skinTempC !== undefined) {
      temperatures = [
        ...temperatures,
        { day, skinTempC: night.skinTempC, baselineC: baseline.skinTempC },
      ];
    }
    return {
      day,
      cycleStart: span.start,
      expectedCycleLength,
      forecast,
      baseline,
      isSteady,
      signals,
      hadSignals,
      temperatures,
    };
  });
}
