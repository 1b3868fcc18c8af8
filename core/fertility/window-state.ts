import type { Day } from '../time/day';
import { findConfirmation, type WarmNights } from './confirmation';
import { hasWindowEnded } from './ending';
import type { Morning } from './mornings';
import { findOpening, findReopening, type Opening } from './opening';
import { isConfirmationWithdrawn } from './withdrawal';

/** `start` is the window's first day. `opening` is later than `start` in a window that reopened. */
export type WindowState =
  | { phase: 'waiting'; start: null; withdrawnNights: WarmNights | null }
  | { phase: 'open'; start: Day; opening: Opening }
  | { phase: 'ended'; start: Day; end: Day }
  | { phase: 'confirmed'; start: Day | null; warmNights: WarmNights };

export const INITIAL_WINDOW_STATE: WindowState = {
  phase: 'waiting',
  start: null,
  withdrawnNights: null,
};

function withdrawConfirmation(morning: Morning, warmNights: WarmNights): WindowState {
  if (!findOpening(morning)) return { phase: 'waiting', start: null, withdrawnNights: warmNights };
  const { day } = morning;
  return {
    phase: 'open',
    start: day,
    opening: { day, reason: { code: 'confirmation_withdrawn', warmNights } },
  };
}

/** Applies one morning to the window. Without a baseline no rule can fire. */
export function advanceWindow(state: WindowState, morning: Morning): WindowState {
  if (!morning.baseline) return state;
  if (state.phase === 'confirmed') {
    const { warmNights } = state;
    return isConfirmationWithdrawn(morning, warmNights)
      ? withdrawConfirmation(morning, warmNights)
      : state;
  }

  // On noisy nights the forecast can recognize a rise whose window it did not foresee.
  const firstWarmDay = morning.isSteady ? state.start : morning.cycleStart;
  const warmNights = firstWarmDay === null ? null : findConfirmation(morning, firstWarmDay);
  if (warmNights) return { phase: 'confirmed', start: state.start, warmNights };

  if (state.phase === 'open') {
    const hasEnded = hasWindowEnded(morning, state.opening.day);
    return hasEnded ? { phase: 'ended', start: state.start, end: morning.day - 1 } : state;
  }
  const opening = state.phase === 'waiting' ? findOpening(morning) : findReopening(morning);
  return opening ? { phase: 'open', start: state.start ?? opening.day, opening } : state;
}
