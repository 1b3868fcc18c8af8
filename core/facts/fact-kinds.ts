import { z } from 'zod';
import { nightRecordSchema } from '../nights/night-record';
import {
  instantSchema,
  isoDateSchema,
  serialSchema,
  timeOfDaySchema,
  timeZoneSchema,
} from './field-schemas';

/** The id of every kind that an account has only one of. */
export const SINGLETON_ID = 'current';

export const MAX_NOTE_LENGTH = 500;
export const CYCLE_LENGTH_LIMITS = { min: 21, max: 99 };
export const PERIOD_LENGTH_LIMITS = { min: 2, max: 10 };

/** "pregnant" is absent because it is derived from an active pregnancy. */
const TRACKING_GOALS = ['conceive', 'aware', 'paused'] as const;
export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export const TEST_RESULTS = ['negative', 'positive'] as const;
export const SEX_TYPES = ['unprotected', 'protected', 'unspecified'] as const;
export const CERVICAL_FLUIDS = ['dry', 'sticky', 'creamy', 'watery', 'egg_white'] as const;
export const NIGHT_EXCLUSIONS = ['ill', 'alcohol', 'travel'] as const;
export const PREGNANCY_OUTCOMES = ['birth', 'loss', 'undisclosed'] as const;
export const SYMPTOMS = [
  'cramps',
  'headache',
  'tender_breasts',
  'bloating',
  'nausea',
  'fatigue',
  'backache',
  'low_mood',
] as const;

const singletonId = z.literal(SINGLETON_ID);
const typicalCycleLength = z.int().min(CYCLE_LENGTH_LIMITS.min).max(CYCLE_LENGTH_LIMITS.max);
const opaqueId = z.string().regex(/^[\w/-]{1,80}$/, 'must be 1 to 80 URL-safe characters');
const datePrefixedId = z
  .string()
  .regex(/^.{10}\/[\w-]{1,32}$/, 'must be in YYYY-MM-DD/suffix form')
  .refine((id) => isoDateSchema.safeParse(id.slice(0, 10)).success, 'must start with a date');

/**
 * Everything that is stored and synced. Storage, sync, the server and backups are generic over this
 * table, so a new kind needs no migration. `isObservation` kinds cannot be dated in the future.
 */
export const FACT_KINDS = {
  profile: {
    id: singletonId,
    value: z.object({ dateOfBirth: isoDateSchema }),
  },
  goal: { id: singletonId, value: z.enum(TRACKING_GOALS) },
  /** The date on which she began trying to conceive. */
  tryingSince: { id: singletonId, value: isoDateSchema },
  cycleSettings: {
    id: singletonId,
    value: z.object({
      typicalCycleLength,
      typicalPeriodLength: z.int().min(PERIOD_LENGTH_LIMITS.min).max(PERIOD_LENGTH_LIMITS.max),
      isIrregular: z.boolean(),
    }),
  },
  temperatureUnit: { id: singletonId, value: z.enum(['C', 'F']) },
  reminders: {
    id: singletonId,
    value: z.object({
      notificationsOn: z.boolean(),
      reminderTime: timeOfDaySchema,
      /** Whether a notification may mention periods on the lock screen. */
      showDetails: z.boolean(),
    }),
  },
  timeZone: { id: singletonId, value: timeZoneSchema },
  sleepWindow: {
    id: singletonId,
    value: z.object({ start: timeOfDaySchema, end: timeOfDaySchema }),
  },
  device: {
    id: serialSchema,
    value: z.object({
      firmware: z.string().max(32),
      batteryPct: z.int().min(0).max(100),
      pairedAt: instantSchema,
      lastSyncAt: instantSchema.nullable(),
    }),
  },
  /** The id is `nightDate/serial`. */
  night: { id: datePrefixedId, value: nightRecordSchema },
  nightExclusion: { id: isoDateSchema, value: z.enum(NIGHT_EXCLUSIONS), isObservation: true },
  flow: {
    id: isoDateSchema,
    value: z.object({ flow: z.enum(FLOWS), source: z.enum(['user', 'confirmation']) }),
    isObservation: true,
  },
  /** Overrules the rules on whether the bleed at this date starts a cycle. */
  periodOverride: {
    id: isoDateSchema,
    value: z.enum(['period', 'not_period']),
    isObservation: true,
  },
  /**
   * The id is `date/random`. An edit writes a new id and deletes the old one, so notes written
   * concurrently on two phones both survive the merge.
   */
  note: { id: datePrefixedId, value: z.string().min(1).max(MAX_NOTE_LENGTH), isObservation: true },
  ovulationTest: { id: isoDateSchema, value: z.enum(TEST_RESULTS), isObservation: true },
  pregnancyTest: { id: isoDateSchema, value: z.enum(TEST_RESULTS), isObservation: true },
  sex: { id: isoDateSchema, value: z.enum(SEX_TYPES), isObservation: true },
  cervicalFluid: { id: isoDateSchema, value: z.enum(CERVICAL_FLUIDS), isObservation: true },
  symptoms: {
    id: isoDateSchema,
    value: z.array(z.enum(SYMPTOMS)).min(1).max(SYMPTOMS.length),
    isObservation: true,
  },
  /** A rejected or snoozed period confirmation. The id is the date of the answer. */
  periodRejection: { id: isoDateSchema, value: z.object({ askAgainOn: isoDateSchema }) },
  /** Leaves the cycle that starts on this date out of the averages. */
  cycleExclusion: { id: isoDateSchema, value: z.literal(true) },
  /** The typicalCycleLength that applied to the closed cycle that starts on this date. */
  cycleLengthSnapshot: { id: isoDateSchema, value: typicalCycleLength },
  /** The id is the lastPeriodDate first entered; it stays when the dates are corrected. */
  pregnancy: {
    id: isoDateSchema,
    value: z.object({
      lastPeriodDate: isoDateSchema,
      dueDate: isoDateSchema,
      endedAt: isoDateSchema.nullable(),
      outcome: z.enum(PREGNANCY_OUTCOMES).nullable(),
    }),
    isObservation: true,
  },
  /** The id is the id of the dismissed notice. */
  dismissal: { id: opaqueId, value: z.literal(true) },
  reportExport: {
    id: opaqueId,
    value: z.object({
      cycleStartDate: isoDateSchema,
      format: z.enum(['pdf', 'csv']),
      createdAt: instantSchema,
    }),
  },
  /** One import. The facts that it added carry this id as their `importId`. */
  importBatch: {
    id: opaqueId,
    value: z.object({
      source: z.enum(['drip', 'clue', 'flo', 'spreadsheet', 'backup']),
      importedAt: instantSchema,
    }),
  },
} satisfies Record<string, { id: z.ZodType<string>; value: z.ZodType; isObservation?: true }>;
