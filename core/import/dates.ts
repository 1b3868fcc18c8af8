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
  'yyyy MMMM d',
];
const ORDERED_FORMATS: Record<DateOrder, string> = {
  'day-first': 'd M yy',
  'month-first': 'M d yy',
  'year-first': 'yy M d',
};

/** "T081500Z" and "T08:15", or " 08:15", " 8am", " 08.15" and "+01:00", with whatever follows. */
const ISO_TIME_SUFFIX = /(\d)t\d.*/;
const TIME_SUFFIX = /(?:\+|\s(?:at\s+)?)(?:\d\d?:\d\d|\d\d?\s?[ap]m|\d\d?\.\d\d$).*/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;

/** A date cell that lost its format: a day count (here 1982 to 2064), with the time as a fraction. */
const SPREADSHEET_SERIAL = /^[3-5]\d{4}(?: \d+)?$/;
const SPREADSHEET_EPOCH = toDay('1899-12-30');

const getFormatParser = weakMapMemoize((format: string) =>
  DateTime.buildFormatParser(format, LUXON_OPTIONS),
);

/** Reduces "Sun, 30th March 2025 08:15" to "30 march 2025". A time never moves the date. */
export function normalizeDateText(text: string): string {
  const dateText = text
    .slice(0, MAX_DATE_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(ISO_TIME_SUFFIX, '$1')
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/sept(?!e)/, 'sep');
  return (dateText.match(/\d+|[a-z]+/g) ?? []).join(' ');
}

function parseWithFormat(text: string, format: string): IsoDate | null {
  const date = DateTime.fromFormatParser(text, getFormatParser(format), LUXON_OPTIONS).toISODate();
  return date !== null && isoDateSchema.safeParse(date).success ? date : null;
}

/** Reads a normalised date that starts with a four-digit year or names its month. */
export function parseUnambiguousDate(dateText: string): IsoDate | null {
  if (SPREADSHEET_SERIAL.test(dateText))
    return toIsoDate(SPREADSHEET_EPOCH + parseInt(dateText, 10));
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

export function isDateText(text: string): boolean {
  const dateText = normalizeDateText(text);
  return needsDateOrder(dateText) || parseUnambiguousDate(dateText) !== null;
}

export function parseOrderedDate(dateText: string, order: DateOrder): IsoDate | null {
  return parseWithFormat(dateText, ORDERED_FORMATS[order]);
}
