import type { ErrorCode } from '../../core/api/errors';

/** An expected refusal. `message` is sent to the client, so it must not contain a submitted value. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}
