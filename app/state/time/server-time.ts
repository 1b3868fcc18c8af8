import { clampValue } from '../../../core/math/clamp';
import type { Instant } from '../../../core/time/zone';
import type { AppThunk } from '../app-thunk';

/** The phone's clock, corrected by the offset that the latest pull measured. */
export function estimateServerTime(): AppThunk<Instant> {
  return (_dispatch, getState, { ports }) =>
    Math.round(ports.clock.now() + getState().sync.metadata.clockOffsetMs);
}

/**
 * Returns the smallest offset that puts `serverTime` between the phone's two readings, so latency,
 * or a suspension of the app during the request, is not mistaken for a wrong clock.
 */
export function measureClockOffsetMs(
  serverTime: Instant,
  { sentAt, receivedAt }: { sentAt: Instant; receivedAt: Instant },
): number {
  return serverTime - clampValue(serverTime, sentAt, receivedAt);
}
