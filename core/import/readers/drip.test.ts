import { previewFile, readContents, readFixture } from '../../../test/support/import-files';
import { toIsoDate } from '../../time/day';
import { summarizeEdits } from '../summary';

const SAMPLE = readFixture('drip.csv');

test('each supported column becomes an entry', () => {
  expect(previewFile(SAMPLE).days).toEqual([
    {
      date: '2025-03-02',
      flow: 'heavy',
      symptoms: ['cramps', 'headache', 'low_mood'],
      notes: ['Café with Zoë,\nthen bed'],
    },
    { date: '2025-03-03', flow: 'medium' },
    { date: '2025-03-04', flow: 'light' },
    { date: '2025-03-05', flow: 'spotting', cervicalFluid: 'dry' },
    { date: '2025-03-14', flow: null, cervicalFluid: 'egg_white', sex: 'protected' },
    {
      date: '2025-03-18',
      flow: 'light',
      periodOverride: 'not_period',
      cervicalFluid: 'creamy',
      sex: 'unspecified',
    },
    { date: '2025-03-30', flow: 'medium' },
  ]);
});

test('thermometer readings and unsupported columns are listed', () => {
  expect(previewFile(SAMPLE).skipped).toMatchObject([
    { reason: 'thermometer', count: 2 },
    { reason: 'unsupported', label: 'Mood happy', dates: ['2025-03-05'] },
  ]);
});

test.each([
  ['English', '$2/$3/$1', 'TRUE', 'FALSE'],
  ['German', '$3.$2.$1', 'WAHR', 'FALSCH'],
])('a file saved again by Excel in %s reads the same', (_, datePattern, trueWord, falseWord) => {
  const text = SAMPLE.replace(/(\d{4})-(\d\d)-(\d\d)/g, datePattern)
    .replaceAll('true', trueWord)
    .replaceAll('false', falseWord);
  expect(previewFile(text)).toEqual(previewFile(SAMPLE));
});

test('a bleeding level outside 0 to 3 is skipped', () => {
  expect(previewFile('bleeding.value,date\n4,2025-03-30')).toMatchObject({
    days: [],
    skipped: [{ reason: 'unreadable_value' }],
  });
});

test.each([
  [[true, true], []],
  [[true, false], ['2025-03-11']],
  [[false, true], ['2025-03-10']],
])('a bleed with bleeding.exclude %j starts cycles on %j', (flags, expected) => {
  const rows = flags.map((flag, index) => `2025-03-1${index},2,${flag}`);
  const { edits } = readContents(['date,bleeding.value,bleeding.exclude', ...rows].join('\n'));
  expect(summarizeEdits(edits).periods.map(({ first }) => toIsoDate(first))).toEqual(expected);
});
