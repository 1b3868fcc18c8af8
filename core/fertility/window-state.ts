import type { Day } from '../time/day';
import { findConfirmation, type WarmNights } from './confirmation';
import { hasWindowEnded } from './ending';
import { areNightsMissing } from './missed-nights';
import type { Morning } from './morning';
import { findOpening, findReopening, type Opening } from './opening';
import { isConfirmationWithdrawn } from './withdrawal';

/** `start` is the window's first day. `opening` is later than `start` in a window that reopened. */
export type WindowState =
  | { phase: 'waiting'; start: null }
  | { phase: 'open'; start: Day; opening: Opening }
  | { phase: 'ended'; start: Day; opening: Opening; end: Day }
  | { phase: 'confirmed'; start: Day | null; warmNights: WarmNights };

export const INITIAL_WINDOW_STATE: WindowState = { phase: 'waiting', start: null };

function withdrawConfirmation(morning: Morning, warmNights: WarmNights): WindowState {
  if (!findOpening(morning)) return INITIAL_WINDOW_STATE;
  const opening: Opening = {
    day: morning.day,
    reason: { code: 'confirmation_withdrawn', warmNights },
  };
  return { phase: 'open', start: opening.day, opening };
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
  const firstWarmDay = state.start ?? (morning.isSteady ? Infinity : morning.cycleStart);
  const warmNights = findConfirmation(morning, firstWarmDay);
  if (warmNights) return { phase: 'confirmed', start: state.start, warmNights };

  switch (state.phase) {
    case 'waiting': {
      const opening = findOpening(morning);
      return opening ? { phase: 'open', start: opening.day, opening } : state;
    }
    case 'open':
      return hasWindowEnded(morning, state.opening.day, state.opening.day > state.start)
        ? { ...state, phase: 'ended', end: morning.day - 1 }
        : state;
    case 'ended': {
      // The forecast can end a window before any night has followed ovulation.
      const isUnsupported = !morning.isSteady && areNightsMissing(morning);
      const opening = isUnsupported ? state.opening : findReopening(morning);
      return opening ? { phase: 'open', start: state.start, opening } : state;
    }
  }
}
