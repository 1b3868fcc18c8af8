import type { Instant } from '../../core/time/zone';
import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Instant;
  getTimeZone(): string;
  /** Calls `listener` whenever the date or the zone may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
