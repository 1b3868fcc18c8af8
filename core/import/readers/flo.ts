import { z } from 'zod';
import type { Collector } from '../collector';
import { createDateParser, type DateParser } from '../date-parser';
import { parseJson, parseRecords } from '../json';
import { ASSUMED_FLOW, createFlow } from '../observations';
import { countPeriodDays, expandPeriod } from '../period-range';
import { formatNames } from '../text';
import {
  floEventSchema,
  floFlagSchema,
  floTextSchema,
  getEventDateText,
  readFloEvent,
} from './flo-events';
import type { JsonReader } from './reader';

const FLOWS_BY_LEVEL = new Map([
  ['1', createFlow('light')],
  ['2', createFlow('medium')],
  ['3', createFlow('heavy')],
]);

const listSchema = z.array(z.unknown()).nullish();
const sectionSchema = z.looseObject({
  cycles: listSchema,
  point_events_manual_v2: listSchema,
  notes: listSchema,
});
const exportSchema = z.object({
  operationalData: sectionSchema.nullish(),
  pointEventsManualData: sectionSchema.nullish(),
});
const cycleSchema = z.object({
  period_start_date: floTextSchema,
  period_end_date: floTextSchema,
  period_intensity: z.unknown().optional(),
  pregnant: floFlagSchema,
});
const levelsSchema = z.record(z.string(), z.union([z.number(), z.string()]).catch(''));

type Section = z.infer<typeof sectionSchema>;

function listSections(json: unknown): Section[] {
  const { data } = exportSchema.safeParse(json);
  return [data?.operationalData, data?.pointEventsManualData].map((section) => section ?? {});
}

/** `intensity` is JSON inside a string, from day offset to level. Returns null if it is invalid. */
function parseLevels(intensity: unknown): z.infer<typeof levelsSchema> | null {
  if (!intensity) return {};
  try {
    return levelsSchema.parse(typeof intensity === 'string' ? parseJson(intensity) : intensity);
  } catch {
    return null;
  }
}

function readCycle(
  cycle: z.infer<typeof cycleSchema>,
  parseDate: DateParser,
  collector: Collector,
): void {
  const { period_start_date: startText, period_end_date: endText } = cycle;
  const start = parseDate(startText);
  if (!start) return collector.skipItem('unreadable_date', formatNames('Period', startText));

  const levels = parseLevels(cycle.period_intensity);
  let usedLevelCount = 0;
  const dayCount = countPeriodDays(start, parseDate(endText || startText));
  expandPeriod(start, dayCount, collector).forEach((date, offset) => {
    const flow = FLOWS_BY_LEVEL.get(String(levels?.[offset]));
    if (flow) usedLevelCount++;
    collector.addObservation(date, flow ?? ASSUMED_FLOW);
  });
  if (!levels || usedLevelCount < Object.keys(levels).length) {
    collector.skipItem('unreadable_value', 'Period intensity', start);
  }

  // The flag has no end date or outcome, so it cannot become a pregnancy.
  if (cycle.pregnant) {
    collector.addObservation(start, { kind: 'cycleExclusion', value: true });
    collector.skipItem('unsupported', 'Pregnancy (its cycle is left out of your averages)', start);
  }
}

function skipUnknownLists(section: Section, collector: Collector): void {
  for (const [name, value] of Object.entries(section)) {
    if (name in sectionSchema.shape || !Array.isArray(value)) continue;
    const label = formatNames(name);
    value.forEach(() => collector.skipItem('unsupported', label));
  }
}

export const floReader: JsonReader = {
  source: 'flo',
  canRead: (json) =>
    listSections(json).some((section) => section.cycles ?? section.point_events_manual_v2),
  read(json, collector, dateOrder) {
    const sections = listSections(json);
    const listRecords = (name: keyof typeof sectionSchema.shape) =>
      sections.flatMap((section) => section[name] ?? []);
    const cycles = parseRecords(listRecords('cycles'), cycleSchema, 'Period', collector);
    const eventRecords = listRecords('point_events_manual_v2').concat(listRecords('notes'));
    const events = parseRecords(eventRecords, floEventSchema, 'Entry', collector);
    const dateTexts = cycles
      .flatMap((cycle) => [cycle.period_start_date, cycle.period_end_date])
      .concat(events.map(getEventDateText));
    const parseDate = createDateParser(dateTexts, dateOrder);

    for (const cycle of cycles) readCycle(cycle, parseDate, collector);
    for (const event of events) readFloEvent(event, parseDate, collector);
    for (const section of sections) skipUnknownLists(section, collector);
  },
};
