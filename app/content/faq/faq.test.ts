import { FAQ_TOPICS, searchFaq } from './faq';

const ENTRIES = FAQ_TOPICS.flatMap((topic) => topic.entries);

test('there are at least 25 distinct questions', () => {
  expect(new Set(ENTRIES.map((entry) => entry.question)).size).toBeGreaterThanOrEqual(25);
});

test.each([
  ['How do I delete my account?', 'How do I delete my account?'],
  ['  CONTRACEP ', 'Can I use Morrow as contraception?'],
  ['birth control', 'Can I use Morrow as contraception?'],
  ['night shifts', 'I work nights and sleep by day. Can I still use it?'],
  ['bracelet won’t sync', 'My bracelet will not sync. What can I try?'],
  ['PCOS', 'My cycles are long or irregular. Will it work for me?'],
  ['fahrenheit please', 'Why is my temperature lower than on a thermometer?'],
])('the first result for "%s" is "%s"', (query, expected) => {
  expect(searchFaq(query)[0].question).toBe(expected);
});

test.each(['xylophone', '[*+', '妊娠'])('"%s" has no results', (query) => {
  expect(searchFaq(query)).toEqual([]);
});

test('a query of only stop words matches every entry', () => {
  expect(searchFaq('how do I')).toEqual(ENTRIES);
});
