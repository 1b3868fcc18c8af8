import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUSES, type ErrorResponse } from '../../core/api/errors';
import { ApiError } from './api-error';

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (code === 'invalid_access_token') reply.header('WWW-Authenticate', 'Bearer');
  if (details.retryAfterSeconds) reply.header('Retry-After', details.retryAfterSeconds);
  const body: ErrorResponse = { code, message, field: details.field };
  reply.status(ERROR_STATUSES[code]).send(body);
}

// Messages from Fastify and pg can quote the request, so none is passed on.
function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new ApiError('invalid_request', `${field}: ${issue.message}`, { field });
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', 'body exceeds the size limit', { field: 'body' });
  }
  if (error.code === 'FST_ERR_BAD_URL') return new ApiError('invalid_request', 'URL is malformed');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', 'body must be JSON, sent as application/json', {
      field: 'body',
    });
  }
  return new ApiError('internal_error', 'the request failed and can be retried');
}
