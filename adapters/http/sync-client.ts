import { z } from 'zod';
import type { SyncClient } from '../../app/ports/sync-client';
import {
  pulledFactSchema,
  pullResponseSchema,
  uploadResponseSchema,
  type Rejection,
} from '../../core/api/sync';
import type { Fact } from '../../core/facts/fact';
import { sendApiRequest, type HttpOptions } from './api-client';

const factPageSchema = pullResponseSchema.extend({ facts: z.array(pulledFactSchema) });

/** A record for the wire, with the index of its fact in the caller's batch. */
interface IndexedRecord {
  index: number;
  record: unknown;
}

/** A night that its NightRecord describes completely: never deleted, and not imported. */
function isBraceletReading(fact: Fact): boolean {
  return fact.kind === 'night' && fact.value !== null && fact.stamp === 0 && !fact.importId;
}

export function createHttpSyncClient(options: HttpOptions): SyncClient {
  async function postRecords(
    accessToken: string,
    { path, bodyField }: { path: string; bodyField: string },
    records: IndexedRecord[],
  ): Promise<Rejection[]> {
    if (records.length === 0) return [];
    const body = { [bodyField]: records.map(({ record }) => record) };
    const { rejected } = await sendApiRequest(
      options,
      { method: 'POST', path, accessToken, body },
      uploadResponseSchema,
    );
    return rejected.flatMap((rejection) => {
      const index = records[rejection.index]?.index;
      return index === undefined ? [] : [{ ...rejection, index }];
    });
  }

  return {
    async uploadFacts(accessToken, facts) {
      const nights: IndexedRecord[] = [];
      const others: IndexedRecord[] = [];
      facts.forEach((fact, index) => {
        if (isBraceletReading(fact)) nights.push({ index, record: fact.value });
        else others.push({ index, record: fact });
      });
      return [
        ...(await postRecords(accessToken, { path: '/sync', bodyField: 'facts' }, others)),
        ...(await postRecords(accessToken, { path: '/nights', bodyField: 'nights' }, nights)),
      ];
    },

    pullFacts(accessToken, cursor) {
      const path = cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`;
      return sendApiRequest(options, { method: 'GET', path, accessToken }, factPageSchema);
    },

    registerPushToken: (accessToken, body) =>
      sendApiRequest(options, { method: 'PUT', path: '/push-token', accessToken, body }, z.void()),
  };
}
