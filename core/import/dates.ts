import { DateTime } from 'luxon';
import { weakMapMemoize } from 'reselect';
import { isoDateSchema } from '../facts/field-schemas';
import { toDay, toIsoDate, type IsoDate } from '../time/day';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_LENGTH = 80;
const LUXON_OPTIONS = { locale: 'en', zone: 'utc' };

/** Luxon's "yy" reads both two-digit and four-digit years. */
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
  'yyyy MMM d',
];
const ORDERED_FORMATS: Record<DateOrder, string> = {
  'day-first': 'd M yy',
  'month-first': 'M d yy',
  'year-first': 'yy M d',
};

const TIME_SUFFIX = /(?:t|\s+(?:at\s+)?)\d{1,2}:\d\d.*$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;

/** A date cell that lost its format is saved as a day count. This range is 1982 to 2064. */
const SPREADSHEET_SERIAL = /^[3-5]\d{4}$/;
const SPREADSHEET_EPOCH = toDay('1899-12-30');

const getFormatParser = weakMapMemoize((format: string) =>
  DateTime.buildFormatParser(format, LUXON_OPTIONS),
);

/** Reduces "Sun, 30th March 2025 08:15" to "30 march 2025". A time never moves the date. */
export function normalizeDateText(text: string): string {
  return text
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./'’–-]+/g, ' ')
    .trim();
}

function parseWithFormat(text: string, format: string): IsoDate | null {
  const date = DateTime.fromFormatParser(text, getFormatParser(format), LUXON_OPTIONS).toISODate();
  return date !== null && isoDateSchema.safeParse(date).success ? date : null;
}

/** Reads a date that starts with a four-digit year or names its month. */
export function parseUnambiguousDate(text: string): IsoDate | null {
  const dateText = normalizeDateText(text);
  if (SPREADSHEET_SERIAL.test(dateText)) return toIsoDate(SPREADSHEET_EPOCH + Number(dateText));
  for (const format of UNAMBIGUOUS_FORMATS) {
    const date = parseWithFormat(dateText, format);
    if (date !== null) return date;
  }
  return null;
}

/** Whether the normalised `dateText` is three numbers whose order must be known to read it. */
export function needsDateOrder(dateText: string): boolean {
  return /^\d\d? \d\d? \d+$/.test(dateText);
}

export function parseOrderedDate(dateText: string, order: DateOrder): IsoDate | null {
  return parseWithFormat(dateText, ORDERED_FORMATS[order]);
}
