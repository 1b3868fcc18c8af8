import { previewFile, readFixture } from '../../../test/support/import-files';

const SAMPLE = readFixture('clue.json');
const PERIOD = { type: 'period', date: '2025-03-30', value: { option: 'light' } };

test('measurements in any order are grouped by day', () => {
  expect(previewFile(SAMPLE).days).toEqual([
    { date: '2025-03-02', flow: 'heavy', symptoms: ['cramps', 'headache', 'low_mood'] },
    { date: '2025-03-03', flow: 'light' },
    { date: '2025-03-05', flow: 'spotting' },
    { date: '2025-03-14', flow: null, cervicalFluid: 'egg_white', sex: 'unprotected' },
    { date: '2025-03-30', flow: 'medium' },
  ]);
});

test('thermometer readings and unsupported options are listed', () => {
  expect(previewFile(SAMPLE).skipped).toMatchObject([
    { reason: 'thermometer', dates: ['2025-03-15'] },
    { reason: 'unsupported', label: 'Feelings: sensitive' },
  ]);
});

test('spotting does not replace period flow on the same day', () => {
  const spotting = { ...PERIOD, type: 'spotting', value: [{ option: 'red' }] };
  expect(previewFile(JSON.stringify([PERIOD, spotting])).days).toMatchObject([{ flow: 'light' }]);
});

test('a measurement without a value is listed with its date', () => {
  const { skipped } = previewFile(JSON.stringify([PERIOD, { type: 'period', date: '2025-03-31' }]));
  expect(skipped).toMatchObject([{ label: 'Period', dates: ['2025-03-31'] }]);
});

test('malformed measurements are counted and the rest are read', () => {
  expect(previewFile(JSON.stringify([{ type: 'period' }, null, PERIOD]))).toMatchObject({
    days: [{ flow: 'light' }],
    skipped: [{ reason: 'unreadable_value', count: 2 }],
  });
});
