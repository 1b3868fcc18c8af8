import { weakMapMemoize } from 'reselect';
import type { IsoDate } from '../time/day';
import { isBlankCell } from './cell-values';
import {
  needsDateOrder,
  normalizeDateText,
  parseOrderedDate,
  parseUnambiguousDate,
  type DateOrder,
} from './dates';
import { ImportError } from './import-error';
import { abbreviateText } from './text';

const MAX_CACHED_DATE_COUNT = 20_000;

export type DateParser = (text: string) => IsoDate | null;

export interface DateOrderQuestion {
  /** A date as the file spells it. */
  example: string;
  choices: { order: DateOrder; date: IsoDate | null }[];
}

export class AmbiguousDatesError extends Error {
  readonly question: DateOrderQuestion;

  constructor(question: DateOrderQuestion) {
    super(`The order of day and month is ambiguous in dates such as "${question.example}".`);
    this.question = question;
  }
}

/** The numeric dates of a file as one order reads them. */
interface Interpretation {
  order: DateOrder;
  dates: (IsoDate | null)[];
}

function getFieldRange(dateTexts: string[], fieldIndex: number): number {
  const values = new Set(dateTexts.map((text) => Number(text.split(' ')[fieldIndex])));
  return Math.max(...values) - Math.min(...values);
}

/** "25-03-30" is rare, so it is a candidate only when the last field varies more than the first. */
function listCandidateOrders(dateTexts: string[]): DateOrder[] {
  const mayStartWithYear =
    dateTexts.every((text) => /^\d\d \d+ \d\d?$/.test(text)) &&
    getFieldRange(dateTexts, 2) > getFieldRange(dateTexts, 0);
  return mayStartWithYear
    ? ['day-first', 'month-first', 'year-first']
    : ['day-first', 'month-first'];
}

/** Returns the index of the first date that has two valid readings, or -1. */
function findAmbiguousIndex(interpretations: Interpretation[], dateTexts: string[]): number {
  return dateTexts.findIndex(
    (_, index) => new Set(interpretations.flatMap(({ dates }) => dates[index] ?? [])).size > 1,
  );
}

/** Reads all of `texts` in the one order that fits them, or else in `answer`. */
function resolveNumericDates(texts: string[], answer?: DateOrder): (IsoDate | null)[] {
  const dateTexts = texts.map(normalizeDateText);
  const candidates = listCandidateOrders(dateTexts).map((order) => ({
    order,
    dates: dateTexts.map((text) => parseOrderedDate(text, order)),
  }));
  const isReadable = dateTexts.map((_, index) => candidates.some(({ dates }) => dates[index]));
  const complete = candidates.filter(({ dates }) =>
    dates.every((date, index) => date !== null || !isReadable[index]),
  );

  // No order is complete when the file mixes them.
  const choices = complete.length > 0 ? complete : candidates;
  const ambiguousIndex = findAmbiguousIndex(choices, dateTexts);
  const isSettled = complete.length > 0 && ambiguousIndex === -1;
  const chosen = isSettled ? complete[0] : choices.find(({ order }) => order === answer);
  if (chosen) return chosen.dates;

  const exampleIndex = ambiguousIndex === -1 ? isReadable.indexOf(true) : ambiguousIndex;
  throw new AmbiguousDatesError({
    example: abbreviateText(texts[exampleIndex] ?? ''),
    choices: choices.map(({ order, dates }) => ({ order, date: dates[exampleIndex] ?? null })),
  });
}

/**
 * Returns a parser for `texts`, which are all the dates of one file. A single 30/03 settles every
 * 01/04, but not 01.04, which may come from another source. Throws `AmbiguousDatesError` when the
 * dates leave the order open and `answer` does not give it.
 */
export function createDateParser(texts: string[], answer?: DateOrder): DateParser {
  const distinctTexts = [...new Set(texts)].filter((text) => !isBlankCell(text));
  // Timestamps of one day differ as text, and are equal once normalised.
  const parseCachedDate = weakMapMemoize(parseUnambiguousDate, { maxSize: MAX_CACHED_DATE_COUNT });
  const dates = new Map<string, IsoDate | null>();
  const textsBySeparator = new Map<string | undefined, string[]>();
  for (const text of distinctTexts) {
    const dateText = normalizeDateText(text);
    if (needsDateOrder(dateText)) {
      const separator = /\d(\D)/.exec(text)?.[1];
      const group = textsBySeparator.get(separator) ?? [];
      group.push(text);
      textsBySeparator.set(separator, group);
    } else {
      dates.set(text, parseCachedDate(dateText));
    }
  }
  for (const group of textsBySeparator.values()) {
    const groupDates = resolveNumericDates(group, answer);
    group.forEach((text, index) => dates.set(text, groupDates[index] ?? null));
  }

  const [firstText] = distinctTexts;
  if (firstText !== undefined && [...dates.values()].every((date) => date === null)) {
    throw new ImportError('unreadable_dates', `“${abbreviateText(firstText)}”`);
  }
  return (text) => dates.get(text) ?? null;
}
