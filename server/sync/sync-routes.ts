import {
  pullQuerySchema,
  pullResponseSchema,
  uploadFactsRequestSchema,
  uploadNightsRequestSchema,
  uploadResponseSchema,
} from '../../core/api/sync';
import { defineResponses } from '../http/responses';
import type { RoutePlugin } from '../http/route-plugin';
import { pullFacts } from './pull-facts';
import { uploadFacts, uploadNights } from './upload';

const UPLOAD_OPTIONS = {
  // Fits a full batch of notes of the maximum length with every character escaped.
  bodyLimit: 2 * 1024 * 1024,
  config: { checksSessionInHandler: true },
};

export const registerSyncRoutes: RoutePlugin = async (app, { context }) => {
  app.post('/nights', {
    ...UPLOAD_OPTIONS,
    schema: {
      summary: 'Upload night records, idempotently on deviceId and nightDate',
      body: uploadNightsRequestSchema,
      response: defineResponses(200, uploadResponseSchema),
    },
    handler: ({ claims, body }) => uploadNights(context, claims, body.nights),
  });

  app.post('/sync', {
    ...UPLOAD_OPTIONS,
    schema: {
      summary: 'Upload facts of any kind, deletions included',
      body: uploadFactsRequestSchema,
      response: defineResponses(200, uploadResponseSchema),
    },
    handler: ({ claims, body }) => uploadFacts(context, claims, body.facts),
  });

  app.get('/sync', {
    schema: {
      summary: 'Download one page of the facts that changed since a cursor',
      querystring: pullQuerySchema,
      response: defineResponses(200, pullResponseSchema),
    },
    handler: ({ claims, query }) => pullFacts(context, claims.accountId, query.since),
  });
};
