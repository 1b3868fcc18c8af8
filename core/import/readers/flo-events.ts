import { z } from 'zod';
import type { Collector } from '../collector';
import type { DateParser } from '../date-parser';
import { createFlow, createSymptom, type Observation } from '../observations';
import { formatNames, normalizeName } from '../text';

/** By normalised `category/subcategory`. */
const OBSERVATIONS: Record<string, Observation> = {
  'ovulationtest/positive': { kind: 'ovulationTest', value: 'positive' },
  'ovulationtest/negative': { kind: 'ovulationTest', value: 'negative' },
  'pregnancytest/positive': { kind: 'pregnancyTest', value: 'positive' },
  'pregnancytest/negative': { kind: 'pregnancyTest', value: 'negative' },
  'fluid/dry': { kind: 'cervicalFluid', value: 'dry' },
  'fluid/sticky': { kind: 'cervicalFluid', value: 'sticky' },
  'fluid/creamy': { kind: 'cervicalFluid', value: 'creamy' },
  'fluid/watery': { kind: 'cervicalFluid', value: 'watery' },
  'fluid/eggwhite': { kind: 'cervicalFluid', value: 'egg_white' },
  'fluid/bloody': createFlow('spotting'),
  'fluid/spotting': createFlow('spotting'),
  'sex/sexprotected': { kind: 'sex', value: 'protected' },
  'sex/sexunprotected': { kind: 'sex', value: 'unprotected' },
  'symptom/cramps': createSymptom('cramps'),
  'symptom/drawingpain': createSymptom('cramps'),
  'symptom/headache': createSymptom('headache'),
  'symptom/tenderbreasts': createSymptom('tender_breasts'),
  'symptom/bloating': createSymptom('bloating'),
  'symptom/nausea': createSymptom('nausea'),
  'symptom/fatigue': createSymptom('fatigue'),
  'symptom/backache': createSymptom('backache'),
  'mood/sad': createSymptom('low_mood'),
  'mood/depressed': createSymptom('low_mood'),
};

export const floTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');
export const floFlagSchema = z
  .union([z.boolean(), z.number(), z.stringbool(), z.literal('')])
  .nullish();

/** A logged event or, with `text`, a note. */
export const floEventSchema = z.object({
  category: floTextSchema,
  subcategory: floTextSchema,
  text: floTextSchema,
  local_date: floTextSchema,
  date: floTextSchema.catch(''),
  deleted: floFlagSchema,
});

type FloEvent = z.infer<typeof floEventSchema>;

export function getEventDateText(event: FloEvent): string {
  return event.local_date || event.date;
}

export function readFloEvent(event: FloEvent, parseDate: DateParser, collector: Collector): void {
  const { category, subcategory, text } = event;
  const label = formatNames(category, subcategory) || 'Note';
  const date = parseDate(getEventDateText(event));
  if (!date)
    return collector.skipItem('unreadable_date', formatNames(label, getEventDateText(event)));
  if (event.deleted) return collector.skipItem('deleted_at_source', label, date);

  collector.addNote(date, text);
  const observation = OBSERVATIONS[normalizeName(`${category}/${subcategory}`)];
  if (observation) collector.addObservation(date, observation);
  else if (/temperature|bbt/i.test(category))
    collector.skipItem('thermometer', 'Temperature', date);
  else if (category !== '' || text === '') collector.skipItem('unsupported', label, date);
}
