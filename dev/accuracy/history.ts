import { z } from 'zod';
import { FACT_KINDS, FLOWS } from '../../core/facts/fact-kinds';
import { isoDateSchema, timeZoneSchema } from '../../core/facts/field-schemas';
import { nightRecordSchema } from '../../core/nights/night-record';

/** A history comes from one bracelet, so its nights need not name a serial. */
export const DEFAULT_SERIAL = 'BR-0001';

const cycleSettings = FACT_KINDS.cycleSettings.value.shape;

const historyNightSchema = z
  .looseObject({})
  .transform((night): unknown => ({ deviceId: DEFAULT_SERIAL, ...night }))
  .pipe(nightRecordSchema);

const pregnancySchema = z
  .object({ lastPeriodDate: isoDateSchema, endedAt: isoDateSchema.nullish() })
  .refine(({ lastPeriodDate, endedAt }) => !endedAt || lastPeriodDate <= endedAt, {
    path: ['endedAt'],
    error: 'must not be before "lastPeriodDate"',
  });

const historySchema = z
  .object({
    id: z.union([z.string(), z.number()], 'must be a string or a number'),
    timeZone: timeZoneSchema.default('UTC'),
    typicalCycleLength: cycleSettings.typicalCycleLength,
    typicalPeriodLength: cycleSettings.typicalPeriodLength,
    from: isoDateSchema,
    to: isoDateSchema,
    periodLogs: z.array(z.object({ date: isoDateSchema, flow: z.enum(FLOWS) })),
    nights: z.array(historyNightSchema),
    pregnancies: z.array(pregnancySchema).nullish(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before "from"' });

/** One woman's records. docs/forecast.md describes the format. */
export type History = z.output<typeof historySchema>;

/** Throws an error that names the first invalid field. */
export function parseHistory(json: string): History {
  const result = historySchema.safeParse(JSON.parse(json));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${z.core.toDotPath(issue?.path ?? []) || 'history'}: ${issue?.message}`);
}
