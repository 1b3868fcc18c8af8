import { ARTICLES, getArticle } from './articles';

function listParagraphs({ summary, body, baby, bracelet, questions }) {
  return [summary, body, baby, bracelet, ...questions];
}

function listWords(text) {
  return text.toLowerCase().match(/[\p{L}\d’-]+/gu);
}

function listDuplicates(values) {
  const seen = new Set();
  return values.filter((value) => seen.has(value) || !seen.add(value));
}

test('there is one article for each week from 1 to 42', () => {
  const expectedWeeks = Array.from({ length: 42 }, (_, index) => index + 1);
  expect(ARTICLES.map((article) => article.week)).toEqual(expectedWeeks);
});

test.each(ARTICLES)('week $week has 150 to 250 words', (article) => {
  const wordCount = listWords(listParagraphs(article).join(' ')).length;
  expect(wordCount).toBeGreaterThanOrEqual(150);
  expect(wordCount).toBeLessThanOrEqual(250);
});

test('no title or sentence appears twice', () => {
  const sentences = ARTICLES.flatMap((article) => [article.title, ...listParagraphs(article)])
    .flatMap((paragraph) => paragraph.split(/(?<=[.?]) /))
    .map((sentence) => listWords(sentence).join(' '));
  expect(listDuplicates(sentences)).toEqual([]);
});

test('no sequence of seven words appears twice', () => {
  const sequences = ARTICLES.flatMap(listParagraphs)
    .map(listWords)
    .flatMap((words) => words.slice(6).map((_, index) => words.slice(index, index + 7).join(' ')));
  expect(listDuplicates(sequences)).toEqual([]);
});

test('no article depends on the temperature unit', () => {
  expect(ARTICLES.flatMap(listParagraphs).filter((text) => text.includes('°'))).toEqual([]);
});

test('getArticle rejects a week without an article', () => {
  expect(() => getArticle(43)).toThrow('week must be from 1 to 42, got 43');
});
