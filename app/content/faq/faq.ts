import { ACCOUNT_FAQ } from './account';
import { BRACELET_FAQ } from './bracelet';
import type { FaqEntry } from './faq-entry';
import { FERTILITY_FAQ } from './fertility';
import { PERIODS_FAQ } from './periods';
import { PREGNANCY_FAQ } from './pregnancy';

export const FAQ_TOPICS = [FERTILITY_FAQ, PERIODS_FAQ, BRACELET_FAQ, PREGNANCY_FAQ, ACCOUNT_FAQ];

const STOP_WORDS = new Set(
  'a am an are can cant do does doesnt how i im is isnt it me my not of the to what when why wont'.split(
    ' ',
  ),
);

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,:;?!()°"“”/-]+/)
    .filter(Boolean);
}

function countMatches(terms: string[], text: string): number {
  const words = listWords(text);
  return terms.filter((term) => words.some((word) => word.startsWith(term))).length;
}

/** Returns the entries that match the most terms of `query`; matches in the question rank first. */
export function searchFaq(query: string): FaqEntry[] {
  const terms = listWords(query)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/^(.{4,}?)(s|ed|ing)$/, '$1'));
  const entries = FAQ_TOPICS.flatMap((topic) => topic.entries);
  if (terms.length === 0) return entries;

  const results = entries.map((entry) => ({
    entry,
    matchCount: countMatches(terms, Object.values(entry).join(' ')),
    questionMatchCount: countMatches(terms, entry.question),
  }));
  const requiredCount = Math.max(1, ...results.map(({ matchCount }) => matchCount));
  return results
    .filter(({ matchCount }) => matchCount === requiredCount)
    .sort((left, right) => right.questionMatchCount - left.questionMatchCount)
    .map(({ entry }) => entry);
}
