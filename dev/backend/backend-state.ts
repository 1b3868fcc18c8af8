import type { PushMessage } from '../../server/push/push-sender';
import type { Mail } from '../inbox/mail';

/** The page's origin proxies these prefixes, because the server sends no CORS headers. */
export const API_PREFIX = '/api';
export const CONTROL_PREFIX = '/control';

/** What the control API streams to every open page. */
export interface BackendState {
  /** Null until a page has set the clock. */
  clockOffsetMs: number | null;
  /** Oldest first. */
  mails: Mail[];
  /** Held, as a push service holds them, until the addressed page claims them. */
  pushes: PushMessage[];
}
