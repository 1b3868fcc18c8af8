import type { z } from 'zod';
import { ServiceError, type ServiceErrorCode } from '../../app/ports/service-error';
import { errorResponseSchema, type ErrorCode } from '../../core/api/errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpOptions {
  /** Without a trailing slash. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  accessToken?: string;
  body?: object;
}

const SERVICE_ERROR_CODES: Record<ErrorCode, ServiceErrorCode> = {
  account_deleted: 'account_deleted',
  common_password: 'common_password',
  internal_error: 'unreachable',
  invalid_access_token: 'invalid_access_token',
  invalid_code: 'invalid_code',
  invalid_credentials: 'invalid_credentials',
  invalid_request: 'invalid_request',
  not_found: 'unreachable',
  payload_too_large: 'invalid_request',
  rate_limited: 'rate_limited',
  session_revoked: 'session_revoked',
};

/**
 * Rejects with a `ServiceError`. Only the API's own error body selects a code, so a 401 or 410 from
 * a proxy or captive portal never signs her out or erases the phone.
 */
export async function sendApiRequest<Body>(
  { baseUrl, fetch }: HttpOptions,
  { method, path, accessToken, body }: ApiRequest,
  responseSchema: z.ZodType<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // React Native and @types/node declare AbortSignal differently.
      signal: controller.signal as RequestInit['signal'],
    });
    const text = await response.text();
    const responseBody: unknown = text === '' ? undefined : JSON.parse(text);
    if (response.ok) return responseSchema.parse(responseBody);
    throw new ServiceError(SERVICE_ERROR_CODES[errorResponseSchema.parse(responseBody).code]);
  } catch (error) {
    throw error instanceof ServiceError ? error : new ServiceError('unreachable', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
