import { z } from 'zod';
import { errorResponseSchema } from '../../core/api/errors';

export const NO_BODY = z.undefined().describe('No body');

/** Returns a route's response schemas: one success status, and the error body for all others. */
export function defineResponses<Status extends number, Schema extends z.ZodType>(
  status: Status,
  schema: Schema,
) {
  return { [status]: schema, default: errorResponseSchema } as Record<Status, Schema>;
}
