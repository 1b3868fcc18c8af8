import { z } from 'zod';
import { instantSchema } from '../facts/field-schemas';
import { MAX_UPLOAD_BATCH_SIZE } from './limits';

// Each receiver validates records one by one, so that one bad record does not block its batch.
const batchSchema = z.array(z.unknown()).max(MAX_UPLOAD_BATCH_SIZE);

/** POST /nights. Each item is a NightRecord. */
export const uploadNightsRequestSchema = z.object(
  { nights: batchSchema },
  'must be a JSON object with a nights array',
);

/** POST /sync. Each item is a Fact. */
export const uploadFactsRequestSchema = z.object(
  { facts: batchSchema },
  'must be a JSON object with a facts array',
);

const rejectionSchema = z.object({
  /** The record's index in the request. */
  index: z.int(),
  code: z.enum(['invalid_record', 'future_observation', 'quota_exceeded']),
  /** The dotted path of the field at fault, or '' when it is the whole record. */
  field: z.string(),
  message: z.string(),
});

export type Rejection = z.infer<typeof rejectionSchema>;

/** A record that is not in `rejected` is committed, or superseded by a committed version. */
export const uploadResponseSchema = z.object({
  rejected: z.array(rejectionSchema),
  serverTime: instantSchema,
});

export type UploadResponse = z.infer<typeof uploadResponseSchema>;

/** GET /sync. Without `since`, the first page is returned. */
export const pullQuerySchema = z.object({ since: z.string().max(100).optional() });

/** A Fact, possibly of a kind that an older app does not know. Its other fields pass through. */
export const pulledFactSchema = z.looseObject({ kind: z.string(), id: z.string() });

export const pullResponseSchema = z.object({
  facts: z.array(z.unknown()),
  /** Opaque and URL-safe. The next request's `since`. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * The server was restored from a backup after it issued `since`, and this is the first page.
   * The client marks all of its facts unsent before it saves `cursor`.
   */
  isReset: z.boolean(),
  serverTime: instantSchema,
});

export type PullResponse = z.infer<typeof pullResponseSchema>;
