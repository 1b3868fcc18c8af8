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

/**
 * Reads the dates in the one order that fits them all, or else in `answer`. `spellings` maps each
 * normalised date to its text in the file.
 */
function resolveNumericDates(spellings: Map<string, string>, answer?: DateOrder) {
  const dateTexts = [...spellings.keys()].filter(needsDateOrder);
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
  const isUnambiguous = complete.length > 0 && ambiguousIndex === -1;
  const chosen = isUnambiguous ? complete[0] : choices.find(({ order }) => order === answer);
  if (chosen) return new Map(dateTexts.map((text, index) => [text, chosen.dates[index] ?? null]));

  const exampleIndex = ambiguousIndex === -1 ? isReadable.indexOf(true) : ambiguousIndex;
  throw new AmbiguousDatesError({
    example: abbreviateText(spellings.get(dateTexts[exampleIndex] ?? '') ?? ''),
    choices: choices.map(({ order, dates }) => ({ order, date: dates[exampleIndex] ?? null })),
  });
}

/** Parses each date once, although the timestamps of one day differ as text. */
function parseDates(texts: string[], answer?: DateOrder): [text: string, date: IsoDate | null][] {
  const pairs = texts.map((text) => [normalizeDateText(text), text] as const);
  const spellings = new Map(pairs);
  const dates = resolveNumericDates(spellings, answer);
  for (const dateText of spellings.keys()) {
    if (!dates.has(dateText)) dates.set(dateText, parseUnambiguousDate(dateText));
  }
  return pairs.map(([dateText, text]) => [text, dates.get(dateText) ?? null]);
}

function groupBySeparator(texts: string[]): string[][] {
  const groups = new Map<string | undefined, string[]>();
  for (const text of texts) {
    const separator = /\d(\D)/.exec(text)?.[1];
    const group = groups.get(separator) ?? [];
    group.push(text);
    groups.set(separator, group);
  }
  return [...groups.values()];
}

/**
 * Returns a parser for `texts`, which are all the dates of one file. The order of day and month is
 * inferred separately for each separator, so 30/03 determines 01/04 but not 01.04. Throws
 * `AmbiguousDatesError` when neither the dates nor `answer` determine it.
 */
export function createDateParser(texts: string[], answer?: DateOrder): DateParser {
  const distinctTexts = [...new Set(texts)].filter((text) => !isBlankCell(text));
  const dates = new Map(
    groupBySeparator(distinctTexts).flatMap((group) => parseDates(group, answer)),
  );
  const [firstText] = distinctTexts;
  if (firstText !== undefined && [...dates.values()].every((date) => date === null)) {
    throw new ImportError('unreadable_dates', `“${abbreviateText(firstText)}”`);
  }
  return (text) => dates.get(text) ?? null;
}
