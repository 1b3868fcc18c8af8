export type ServiceErrorCode =
  /** No usable response: offline, a timeout, a 5xx or a body that is not the API's. */
  | 'unreachable'
  | 'rate_limited'
  | 'invalid_request'
  | 'invalid_credentials'
  | 'invalid_code'
  | 'common_password'
  /** The access token is expired or invalid. A refresh may replace it. */
  | 'invalid_access_token'
  /** The refresh token was explicitly refused. */
  | 'session_revoked'
  | 'account_deleted';

/** The only error with which `AuthProvider` and `SyncClient` methods reject. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, options?: ErrorOptions) {
    super(`Service request failed with code "${code}"`, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
