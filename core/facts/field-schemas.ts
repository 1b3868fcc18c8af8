import { IANAZone } from 'luxon';
import { z } from 'zod';

export const isoDateSchema = z.iso
  .date('must be a calendar date in YYYY-MM-DD form')
  .regex(/^(19|20)/, 'must have a year from 1900 to 2099');

export const timestampSchema = z.iso.datetime({ offset: true, local: true }).max(40);

export const instantSchema = z.int().min(0).max(Date.UTC(2100, 0));

export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'must be a time in HH:mm form' });

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'must be an IANA time zone');

export const serialSchema = z
  .string()
  .regex(/^[\w-]{1,32}$/, 'must be 1 to 32 letters, digits, hyphens or underscores');
