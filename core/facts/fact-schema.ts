import { z } from 'zod';
import { getNightId } from '../nights/night-record';
import type { Day } from '../time/day';
import { getFactDay, type Fact, type FactEdit } from './fact';
import { FACT_KINDS } from './fact-kinds';
import { instantSchema } from './field-schemas';

const kindSchemas = Object.entries(FACT_KINDS).map(([kind, { id, value }]) =>
  z.object({
    kind: z.literal(kind),
    id,
    value: value.nullable(),
    stamp: instantSchema,
    importId: FACT_KINDS.importBatch.id.optional(),
    replacedValue: value.optional(),
  }),
);

type KindSchema = (typeof kindSchemas)[number];

// Object.entries loses the pairing of each kind with its value type; the cast restores it.
const anyKindSchema = z.discriminatedUnion(
  'kind',
  kindSchemas as [KindSchema, ...KindSchema[]],
) as z.ZodType<Fact>;

export const factSchema = anyKindSchema
  .refine(
    (fact) => fact.kind !== 'night' || fact.value === null || fact.id === getNightId(fact.value),
    { path: ['id'], error: 'must equal value.nightDate/value.deviceId' },
  )
  // Ids are object keys in a FactTable, where this one would set the prototype instead.
  .refine((fact) => fact.id !== '__proto__', { path: ['id'], error: 'must not be __proto__' });

/** The phone, the importer and the server all refuse an edit for which this is true. */
export function isFutureObservation(edit: FactEdit, today: Day): boolean {
  return (
    edit.value !== null && 'isObservation' in FACT_KINDS[edit.kind] && getFactDay(edit) > today
  );
}
