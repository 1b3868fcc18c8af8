import { z } from 'zod';
import type { IsoDate } from '../../time/day';
import type { Collector } from '../collector';
import { createDateParser } from '../date-parser';
import { parseRecords } from '../json';
import { createFlow, createSymptom, type Observation } from '../observations';
import { formatNames, normalizeName } from '../text';
import type { JsonReader } from './reader';

/** Another app's array of {type, date, value} has none of these types. */
const SIGNATURE_TYPES = ['period', 'spotting', 'pain', 'feelings', 'sexlife', 'discharge', 'bbt'];

/** By normalised `type/option`. */
const OBSERVATIONS: Record<string, Observation> = {
  'period/none': createFlow('none'),
  'period/light': createFlow('light'),
  'period/medium': createFlow('medium'),
  'period/heavy': createFlow('heavy'),
  'period/veryheavy': createFlow('heavy'),
  'pain/periodcramps': createSymptom('cramps'),
  'pain/cramps': createSymptom('cramps'),
  'pain/headache': createSymptom('headache'),
  'pain/migraine': createSymptom('headache'),
  'pain/breasttenderness': createSymptom('tender_breasts'),
  'pain/lowerback': createSymptom('backache'),
  'digestion/bloated': createSymptom('bloating'),
  'digestion/nauseous': createSymptom('nausea'),
  'energy/tired': createSymptom('fatigue'),
  'energy/exhausted': createSymptom('fatigue'),
  'feelings/sad': createSymptom('low_mood'),
  'sexlife/protected': { kind: 'sex', value: 'protected' },
  'sexlife/protectedsex': { kind: 'sex', value: 'protected' },
  'sexlife/unprotected': { kind: 'sex', value: 'unprotected' },
  'sexlife/unprotectedsex': { kind: 'sex', value: 'unprotected' },
  'sexlife/withdrawal': { kind: 'sex', value: 'unspecified' },
  'discharge/none': { kind: 'cervicalFluid', value: 'dry' },
  'discharge/sticky': { kind: 'cervicalFluid', value: 'sticky' },
  'discharge/creamy': { kind: 'cervicalFluid', value: 'creamy' },
  'discharge/eggwhite': { kind: 'cervicalFluid', value: 'egg_white' },
};

const measurementSchema = z.object({
  type: z.string(),
  date: z.string(),
  value: z.unknown().optional(),
});
const optionSchema = z.object({ option: z.string() });
const selectionSchema = z.union([optionSchema, z.array(optionSchema).min(1)]);

function isClueMeasurement(json: unknown): boolean {
  const measurement = measurementSchema.safeParse(json).data;
  return (
    typeof measurement?.value === 'object' &&
    SIGNATURE_TYPES.includes(normalizeName(measurement.type))
  );
}

function readValue(type: string, value: unknown, date: IsoDate, collector: Collector): void {
  const typeName = normalizeName(type);
  if (typeName === 'bbt') return collector.skipItem('thermometer', 'Temperature', date);

  const selection = selectionSchema.safeParse(value).data;
  if (!selection) {
    const reason = SIGNATURE_TYPES.includes(typeName) ? 'unreadable_value' : 'unsupported';
    return collector.skipItem(reason, formatNames(type), date);
  }
  // The options of spotting are its colour.
  if (typeName === 'spotting') return collector.addObservation(date, createFlow('spotting'));

  for (const { option } of [selection].flat()) {
    const observation = OBSERVATIONS[`${typeName}/${normalizeName(option)}`];
    if (observation) collector.addObservation(date, observation);
    else collector.skipItem('unsupported', formatNames(type, option), date);
  }
}

export const clueReader: JsonReader = {
  source: 'clue',
  canRead: (json) => Array.isArray(json) && json.some(isClueMeasurement),
  read(json, collector, dateOrder) {
    const records = z.array(z.unknown()).parse(json);
    const measurements = parseRecords(records, measurementSchema, 'Entry', collector);
    const parseDate = createDateParser(
      measurements.map(({ date }) => date),
      dateOrder,
    );
    for (const { type, date: dateText, value } of measurements) {
      const date = parseDate(dateText);
      if (date) readValue(type, value, date, collector);
      else collector.skipItem('unreadable_date', formatNames(type, dateText));
    }
  },
};
