import { AmbiguousDatesError, createDateParser } from './date-parser';

function parseDates(texts, dateOrder = undefined) {
  return texts.map(createDateParser(texts, dateOrder));
}

test.each([
  '2025-03-30',
  '2025/3/30',
  '20250330',
  '30.03.2025',
  '30. 3. 2025',
  '30.03.25',
  '30-03-2025',
  '3/30/2025',
  '3/30/25',
  '30 Mar 2025',
  '30-MAR-25',
  'March 30, 2025',
  'Mar. 30, 2025',
  'Sunday, 30th March 2025',
  '2025-03-30 00:00:00.0',
  '2025-03-30T23:30:00-08:00',
  '3/30/2025 11:30 PM',
  '30/03/2025, 08:15',
  'March 30, 2025 at 8:15 am',
  '30/03/2025 8am',
  '30.03.2025 08.15',
  '30/03/2025 (Sun)',
  '20250330T081500Z',
  '2025-03-30+01:00',
  '30Mar2025',
  '2025 March 30',
  '2025年3月30日',
  '２０２５－０３－３０',
  '\u200E30/\u200E03/\u200E2025',
  '="2025-03-30"',
  '45746',
  '45746.5',
  '45746,75',
])('"%s" is 30 March 2025', (text) => {
  expect(parseDates([text])).toEqual(['2025-03-30']);
});

test.each([
  ['1st August 2025', '2025-08-01'],
  ['30Oct2025', '2025-10-30'],
  ['2 Sept 2025', '2025-09-02'],
  ['30/03/99', '1999-03-30'],
])('"%s" is %s', (text, expected) => {
  expect(parseDates([text])).toEqual([expected]);
});

test.each(['2025-02-30', '31/31/2025', '30/03/202', 'March 2025', '2025', 'Total', ''])(
  '"%s" is not a date',
  (text) => {
    expect(parseDates(['2025-03-30', text])).toEqual(['2025-03-30', null]);
  },
);

test.each([
  ['01/04/2025', '30/03/2025'],
  ['04/01/2025', '03/30/2025'],
])('%s is disambiguated by %s', (...texts) => {
  expect(parseDates(texts)).toEqual(['2025-04-01', '2025-03-30']);
});

test.each([
  ['every day is 12 or less', ['03/04/2025', '04/04/2025']],
  ['the separator is a dot', ['03.04.2025']],
  ['the file mixes two orders', ['30/03/2025', '03/31/2025', '04/01/2025']],
  ['the only other date is invalid', ['03/04/2025', '31/02/2025']],
  ['only a date with another separator settles it', ['03.04.2025', '3/30/2025']],
  ['the year may come first', ['25-03-20', '25-03-21', '25-03-22']],
  ['the year may come first and changes', ['24-12-28', '25-01-26']],
])('the order is ambiguous when %s', (_, texts) => {
  expect(() => parseDates(texts)).toThrow(AmbiguousDatesError);
});

test('each separator has its own order', () => {
  expect(parseDates(['30.03.2025', '01.04.2025', '3/31/2025', '4/2/2025'])).toEqual([
    '2025-03-30',
    '2025-04-01',
    '2025-03-31',
    '2025-04-02',
  ]);
});

test('the order is not needed when day and month are equal', () => {
  expect(parseDates(['04/04/2025'])).toEqual(['2025-04-04']);
});

test.each([
  ['day-first', '2025-04-03'],
  ['month-first', '2025-03-04'],
])('%s reads 03/04/2025 as %s', (dateOrder, expected) => {
  expect(parseDates(['03/04/2025'], dateOrder)).toEqual([expected]);
});

test('a date that contradicts the given order is not read', () => {
  expect(parseDates(['30/03/2025', '03/31/2025'], 'day-first')).toEqual(['2025-03-30', null]);
});
