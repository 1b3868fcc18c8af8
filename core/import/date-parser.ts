import type { IsoDate } from '../time/day';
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

function countDistinctFields(dateTexts: string[], fieldIndex: number): number {
  return new Set(dateTexts.map((text) => text.split(' ')[fieldIndex])).size;
}

/** "25-03-30" is rare, so it is a candidate only when the last field varies more than the first. */
function listCandidateOrders(dateTexts: string[]): DateOrder[] {
  const mayStartWithYear =
    dateTexts.every((text) => /^\d\d \d+ \d\d?$/.test(text)) &&
    countDistinctFields(dateTexts, 2) > countDistinctFields(dateTexts, 0);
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

/** `spellings` maps each normalised date to its text in the file. */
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
  const isSettled = complete.length > 0 && ambiguousIndex === -1;
  const chosen = isSettled ? complete[0] : choices.find(({ order }) => order === answer);
  if (chosen) return new Map(dateTexts.map((text, index) => [text, chosen.dates[index] ?? null]));

  const exampleIndex = ambiguousIndex === -1 ? isReadable.indexOf(true) : ambiguousIndex;
  throw new AmbiguousDatesError({
    example: abbreviateText(spellings.get(dateTexts[exampleIndex] ?? '') ?? ''),
    choices: choices.map(({ order, dates }) => ({ order, date: dates[exampleIndex] ?? null })),
  });
}

/**
 * Returns a parser for `texts`, which are all the dates of one file: a single 30/03 settles every
 * 01/04. Throws `AmbiguousDatesError` when they leave the order open and `answer` does not give it.
 */
export function createDateParser(texts: Iterable<string>, answer?: DateOrder): DateParser {
  const dateTexts = new Map([...new Set(texts)].map((text) => [text, normalizeDateText(text)]));
  const spellings = new Map([...dateTexts].map(([text, dateText]) => [dateText, text]));
  spellings.delete('');

  const dates = resolveNumericDates(spellings, answer);
  for (const dateText of spellings.keys()) {
    if (!dates.has(dateText)) dates.set(dateText, parseUnambiguousDate(dateText));
  }

  const [firstSpelling] = spellings.values();
  if (firstSpelling !== undefined && [...dates.values()].every((date) => date === null)) {
    throw new ImportError('unreadable_dates', `“${abbreviateText(firstSpelling)}”`);
  }
  return (text) => dates.get(dateTexts.get(text) ?? '') ?? null;
}
