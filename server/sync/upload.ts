import type { ZodError } from 'zod';
import type { Rejection, UploadResponse } from '../../core/api/sync';
import { getFactKey, type Fact } from '../../core/facts/fact';
import { SINGLETON_ID } from '../../core/facts/fact-kinds';
import { factSchema, isFutureObservation } from '../../core/facts/fact-schema';
import { isNewerVersion } from '../../core/facts/merge';
import { DEFAULT_SETTINGS } from '../../core/facts/settings';
import { getNightId, nightRecordSchema } from '../../core/nights/night-record';
import { getLocalDay } from '../../core/time/zone';
import type { AccessClaims } from '../accounts/tokens';
import type { Context } from '../context';
import { MAX_FACTS_PER_ACCOUNT, storeFacts } from './store-facts';

type RejectionReason = Omit<Rejection, 'index'>;

/** One record of a request: the fact to store, or the reason to reject it. */
type CheckedRecord = Fact | RejectionReason;

const FUTURE_OBSERVATION: RejectionReason = {
  code: 'future_observation',
  field: 'id',
  message: "must not be dated after today in the account's time zone",
};

const QUOTA_EXCEEDED: RejectionReason = {
  code: 'quota_exceeded',
  field: '',
  message: `the account already holds ${MAX_FACTS_PER_ACCOUNT} records`,
};

export function uploadNights(context: Context, claims: AccessClaims, records: unknown[]) {
  return storeRecords(context, claims, records.map(parseNight));
}

export async function uploadFacts(context: Context, claims: AccessClaims, records: unknown[]) {
  const parsedRecords = records.map(parseFact);
  const timeZone = await getMergedTimeZone(context, claims.accountId, parsedRecords.filter(isFact));
  const today = getLocalDay(context.clock.now(), timeZone);
  const checkedRecords = parsedRecords.map((record) =>
    isFact(record) && isFutureObservation(record, today) ? FUTURE_OBSERVATION : record,
  );
  return storeRecords(context, claims, checkedRecords);
}

function parseNight(record: unknown): CheckedRecord {
  const { data: night, error } = nightRecordSchema.safeParse(record);
  if (error) return describeError(error);
  return { kind: 'night', id: getNightId(night), value: night, stamp: 0 };
}

function parseFact(record: unknown): CheckedRecord {
  const { data: fact, error } = factSchema.safeParse(record);
  return error ? describeError(error) : fact;
}

function describeError({ issues: [issue] }: ZodError): RejectionReason {
  return {
    code: 'invalid_record',
    field: issue?.path.join('.') ?? '',
    message: issue?.message ?? '',
  };
}

function isFact(record: CheckedRecord): record is Fact {
  return 'kind' in record;
}

/** Returns the time zone that the account will have once `incoming` is merged. */
async function getMergedTimeZone({ pool }: Context, accountId: string, incoming: Fact[]) {
  const { rows } = await pool.query<{ fact: Fact<'timeZone'> }>(
    'SELECT fact FROM facts WHERE account_id = $1 AND key = $2',
    [accountId, getFactKey({ kind: 'timeZone', id: SINGLETON_ID })],
  );
  let newest = rows[0]?.fact;
  for (const fact of incoming) {
    if (fact.kind === 'timeZone' && isNewerVersion(fact, newest)) newest = fact;
  }
  return newest?.value ?? DEFAULT_SETTINGS.timeZone;
}

async function storeRecords(
  context: Context,
  claims: AccessClaims,
  records: CheckedRecord[],
): Promise<UploadResponse> {
  const factsOverQuota = new Set(await storeFacts(context, claims, records.filter(isFact)));
  const rejected = records.flatMap((record, index) => {
    if (!isFact(record)) return [{ index, ...record }];
    return factsOverQuota.has(record) ? [{ index, ...QUOTA_EXCEEDED }] : [];
  });
  return { rejected, serverTime: context.clock.now() };
}
