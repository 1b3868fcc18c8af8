import { z } from 'zod';
import { isoDateSchema, serialSchema, timestampSchema } from '../facts/field-schemas';

/** Inclusive bounds of what a sleeping person's wrist can physically produce. */
const POSSIBLE_RANGES = {
  pulseBpm: [25, 220],
  breathingRpm: [4, 60],
  hrvMs: [1, 400],
  sleepMinutes: [0, 1440],
  deepMin: [0, 1440],
  lightMin: [0, 1440],
  remMin: [0, 1440],
  awakeMin: [0, 1440],
  movementIndex: [0, 100],
  skinTempC: [25, 43],
  heatLossIndex: [0, 1000],
  perfusionIndex: [0.01, 100],
  bioImpedanceOhm: [1, 1_000_000],
} as const;

export type Measurement = keyof typeof POSSIBLE_RANGES;
export type Measurements = Partial<Record<Measurement, number>>;

export const MEASUREMENTS = Object.keys(POSSIBLE_RANGES) as Measurement[];

export interface NightRecord extends Measurements {
  /** The bracelet's serial. */
  deviceId: string;
  /** The date on which sleep ended. */
  nightDate: string;
  validHours: number;
  sleepStart?: string;
  sleepEnd?: string;
}

const measurementShape = Object.fromEntries(
  MEASUREMENTS.map((measurement) => [measurement, z.number().nullish()]),
) as Record<Measurement, z.ZodOptional<z.ZodNullable<z.ZodNumber>>>;

const reportedNightSchema = z.object({
  deviceId: serialSchema,
  nightDate: isoDateSchema,
  validHours: z.number().min(0).max(24),
  sleepStart: timestampSchema.nullish(),
  sleepEnd: timestampSchema.nullish(),
  ...measurementShape,
});

function omitImpossibleValues(reported: z.infer<typeof reportedNightSchema>): NightRecord {
  const { deviceId, nightDate, validHours, sleepStart, sleepEnd } = reported;
  const night: NightRecord = { deviceId, nightDate, validHours };
  if (sleepStart) night.sleepStart = sleepStart;
  if (sleepEnd) night.sleepEnd = sleepEnd;
  for (const measurement of MEASUREMENTS) {
    const value = reported[measurement];
    const [min, max] = POSSIBLE_RANGES[measurement];
    if (typeof value === 'number' && value >= min && value <= max) night[measurement] = value;
  }
  return night;
}

/** A null or physically impossible measurement is omitted, so it is never read as zero. */
export const nightRecordSchema = reportedNightSchema.transform(omitImpossibleValues);

export function getNightId(night: Pick<NightRecord, 'nightDate' | 'deviceId'>): string {
  return `${night.nightDate}/${night.deviceId}`;
}
