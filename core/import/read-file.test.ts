import { previewFile, readContents, readFixture } from '../../test/support/import-files';
import { MAX_FILE_BYTES, MAX_RECORD_COUNT, MAX_VALUE_COUNT } from './limits';

const CLEAN = 'Date,Flow,Notes\n2025-03-30,heavy,Café €5\n2025-03-31,light,\n';
const UTF16 = Buffer.from(`\uFEFF${CLEAN}`, 'utf16le');

test.each([
  ['UTF-8', CLEAN],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['UTF-16LE', UTF16],
  ['UTF-16BE', Buffer.from(UTF16).swap16()],
  ['Windows-1252', Buffer.from(CLEAN.replace('€', '\x80'), 'latin1')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN.replace('\n', '\r\n')],
  ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['spaces around quoted cells', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
  ['other letter case', CLEAN.replace('Date', 'DATE').replace('heavy', 'Heavy')],
  ['title rows', `[2025] My cycles, by date\n\n${CLEAN.replaceAll(',', ';')}`],
  ['a title that is also a column name', `Period start\n${CLEAN.replaceAll(',', ';')}`],
  ['a title with a date range', `Period log,From,2025-03-01,To,2025-03-31\n${CLEAN}`],
  ['a date as its title', `2025-04-01\n${CLEAN}`],
  ['all the empty rows of an Excel sheet', CLEAN + ',,\r\n'.repeat(2 ** 20)],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,\n\n')],
  ['a repeated header', `${CLEAN}Date,Flow,Notes\n`],
  ...[
    'Day,Bleeding (L/M/H),Comments',
    '#Date,Flow*,Notes',
    'Calendar date,Flow amount,Notes',
    'Date yyyy/mm/dd,Menstrual bleeding,Notes',
    'Date,Period intensity,Notes',
    'Date,Regles,Notes',
    'Datum,Stärke,Notiz',
  ].map((header) => [`the header ${header}`, CLEAN.replace('Date,Flow,Notes', header)]),
])('a spreadsheet saved with %s reads the same', (_, content) => {
  expect(previewFile(content)).toEqual({
    source: 'spreadsheet',
    days: [
      { date: '2025-03-30', flow: 'heavy', notes: ['Café €5'] },
      { date: '2025-03-31', flow: 'light' },
    ],
    skipped: [],
  });
});

test('JSON saved as UTF-16 reads the same', () => {
  const text = readFixture('clue.json');
  expect(previewFile(Buffer.from(`\uFEFF${text}`, 'utf16le'))).toEqual(previewFile(text));
});

test.each([
  ['JSON from an unknown app', '{"cycles": [{"start": "2025-03-30"}]}', 'unrecognised'],
  [
    'an array from an unknown app',
    '[{"type": "steps", "date": "2025-03-30", "value": 9}]',
    'unrecognised',
  ],
  ['a bank statement', 'Date,Amount\n2025-03-30,12', 'unrecognised'],
  ['a list of trips', 'Start,End,City\n2025-03-30,2025-04-02,Rome', 'unrecognised'],
  ['whitespace', ' \n', 'empty'],
  ['a zip or .xlsx file', 'PK\x03\x04...', 'archive'],
  ['truncated JSON', readFixture('flo.json').slice(0, 200), 'invalid_json'],
  ['deeply nested JSON', '['.repeat(100_000), 'too_deep'],
  ['deeply nested numbers', '[1,'.repeat(100_000), 'too_deep'],
  ['too many lines', CLEAN + 'x\n'.repeat(MAX_RECORD_COUNT), 'too_many_entries'],
  ['too many cells', CLEAN + 'x,'.repeat(MAX_VALUE_COUNT), 'too_many_entries'],
  ['too many JSON values', `[${'0,'.repeat(MAX_VALUE_COUNT)}0]`, 'too_many_entries'],
  [
    'too many JSON records',
    readFixture('clue.json').replace('[', `[${'0,'.repeat(MAX_RECORD_COUNT)}`),
    'too_many_entries',
  ],
  ['dates without a year', 'Date,Flow\n30 Mar,heavy', 'unreadable_dates'],
])('%s is refused', (_, content, code) => {
  expect(() => readContents(content)).toThrow(expect.objectContaining({ code }));
});

test('a file over the size limit is refused', () => {
  expect(() => readContents(new ArrayBuffer(MAX_FILE_BYTES + 1))).toThrow('up to 50 MB');
});

test('an unbalanced quote is refused with its row number', () => {
  expect(() => readContents(CLEAN.replace('Café', '"Café'))).toThrow('See row 2.');
});

test.each([
  ['a second table', `${CLEAN}\nDate,Headache\n2025-04-12,yes`, 5],
  ['an entry above the header', `My cycles\n2025-03-29,light,\n${CLEAN}`, 2],
])('%s is refused with its row number', (_, content, rowNumber) => {
  expect(() => readContents(content)).toThrow(`not a single table. See row ${rowNumber}.`);
});

test('a row between two ditto marks is listed', () => {
  const { skipped } = previewFile(`${CLEAN}2025-04-01,light,"\n2025-04-02,light,"\n`);
  expect(skipped).toMatchObject([{ reason: 'quoted_row', label: '2025-04-02, light' }]);
});

test('brackets inside a JSON string do not count as nesting', () => {
  const text = readFixture('clue.json').replace('"1"', `"\\"${'['.repeat(100)}"`);
  expect(readContents(text).source).toBe('clue');
});
