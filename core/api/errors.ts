import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  common_password: 400,
  /** The mailed code is wrong, expired, used or out of attempts. */
  invalid_code: 400,
  /** The access token is missing, malformed or expired. The client refreshes and retries. */
  invalid_access_token: 401,
  /** The only response that signs a client out. */
  session_revoked: 401,
  /** Not 401, so that a client never mistakes a wrong password for an expired token. */
  invalid_credentials: 403,
  not_found: 404,
  /** The client erases its local copy of the account. */
  account_deleted: 410,
  payload_too_large: 413,
  /** Sent with a Retry-After header. */
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** For developers; the app words its own message from `code`. Never contains a submitted value. */
  message: z.string(),
  /** The dotted path of the field at fault, if there is one. */
  field: z.string().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
