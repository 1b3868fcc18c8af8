import type { PushRegistration } from '../../core/api/push';
import type { Rejection } from '../../core/api/sync';
import type { Fact } from '../../core/facts/fact';
import type { Instant } from '../../core/time/zone';

/** Not yet validated. A newer release may have written a kind, value or field unknown to this one. */
export type PulledFact = { kind: string; id: string };

export interface FactPage {
  facts: PulledFact[];
  /** Opaque. Passing it to `pullFacts` returns the changes after this page. */
  cursor: string;
  hasMore: boolean;
  /**
   * The cursor was from an earlier epoch: the server was restored from a backup and may have lost
   * acknowledged writes. This page starts from the beginning.
   */
  isReset: boolean;
  serverTime: Instant;
}

/** Every method rejects with a `ServiceError`. */
export interface SyncClient {
  /** Idempotent. The server has merged every fact that is not among the rejections. */
  uploadFacts(accessToken: string, facts: Fact[]): Promise<Rejection[]>;
  /** A null `cursor` starts from the beginning. */
  pullFacts(accessToken: string, cursor: string | null): Promise<FactPage>;
  /** Binds the token to the session, replacing its previous token. */
  registerPushToken(accessToken: string, registration: PushRegistration): Promise<void>;
}
