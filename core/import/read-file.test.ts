import { previewFile, readContents, readFixture } from '../../test/support/import-files';
import { MAX_FILE_BYTES } from './limits';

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
  ['empty rows', CLEAN.replaceAll('\n', '\n,,\n\n')],
  ['a repeated header', `${CLEAN}Date,Flow,Notes\n`],
  ['other column names', CLEAN.replace('Date,Flow,Notes', 'Day,Bleeding (L/M/H),Comments')],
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

test('brackets inside a JSON string do not count as nesting', () => {
  const text = readFixture('clue.json').replace('"1"', `"\\"${'['.repeat(100)}"`);
  expect(readContents(text).source).toBe('clue');
});
