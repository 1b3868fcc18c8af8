import { previewFile } from '../../../test/support/import-files';

function previewFlowCells(cells) {
  return previewFile(
    ['Date,Flow', ...cells.map((cell, index) => `2025-03-1${index},${cell}`)].join('\n'),
  );
}

test.each([
  [
    ['None', 'Spot', 'L', 'Moderate', 'Very heavy'],
    ['none', 'spotting', 'light', 'medium', 'heavy'],
  ],
  [
    ['light flow', 'Heavy.'],
    ['light', 'heavy'],
  ],
  [
    ['0', '1', '2', '3.0'],
    ['none', 'light', 'medium', 'heavy'],
  ],
])('the flow column %j reads as %j', (cells, expected) => {
  expect(previewFlowCells(cells).days.map(({ flow }) => flow)).toEqual(expected);
});

test.each(['yes', 'x', 'TRUE', '1'])('"%s" is a period day of assumed intensity', (cell) => {
  expect(previewFlowCells([cell]).days).toMatchObject([{ flow: 'medium', isFlowAssumed: true }]);
});

test('numbers on an unknown scale are skipped', () => {
  expect(previewFlowCells(['1', '5'])).toMatchObject({
    days: [],
    skipped: [{ label: 'Flow: 1' }, { label: 'Flow: 5' }],
  });
});

test('a yes/no Period column fills in for a blank Flow cell', () => {
  const { days, skipped } = previewFile(
    'Date,Period,Flow\n2025-03-30,yes,\n2025-03-31,yes,light\n2025-04-01,no,',
  );
  expect(days.map(({ flow }) => flow)).toEqual(['medium', 'light']);
  expect(skipped).toEqual([]);
});

test('an unknown flow word is skipped and its note is kept', () => {
  expect(previewFile('Date,Flow,Notes\n2025-03-30,odd,tired')).toMatchObject({
    days: [{ flow: null, notes: ['tired'] }],
    skipped: [{ reason: 'unreadable_value', label: 'Flow: odd', dates: ['2025-03-30'] }],
  });
});

test('flow for tomorrow is skipped with the reason', () => {
  expect(previewFile('Date,Flow\n2026-05-10,light\n2026-05-11,light')).toMatchObject({
    days: [{ date: '2026-05-10' }],
    skipped: [{ reason: 'future_date', dates: ['2026-05-11'] }],
  });
});

test('a row with an impossible date is skipped and quoted', () => {
  expect(previewFile('Date,Flow\n2025-02-28,light\n2025-02-30,heavy').skipped).toMatchObject([
    { reason: 'unreadable_date', label: '2025-02-30, heavy' },
  ]);
});

test('columns that are not read are listed', () => {
  expect(previewFile('Date,Flow,BBT,Weight\n2025-03-30,light,36.5,61,extra').skipped).toMatchObject(
    [
      { reason: 'thermometer' },
      { reason: 'unsupported', label: 'Column without a heading' },
      { reason: 'unsupported', label: 'Weight' },
    ],
  );
});

test.each([
  ['light', 'heavy'],
  ['heavy', 'light'],
])('of %s and %s on one day, the heavier is kept', (first, second) => {
  expect(previewFile(`Date,Flow\n2025-03-30,${first}\n2025-03-30,${second}`)).toMatchObject({
    days: [{ flow: 'heavy' }],
    skipped: [{ reason: 'conflicting_value' }],
  });
});

test('an unquoted comma in the last column stays in the note', () => {
  const [day] = previewFile('Date,Flow,Notes\n2025-03-30,light,tired, cold').days;
  expect(day.notes).toEqual(['tired, cold']);
});

test.each([
  ['words', 'a long day '.repeat(120).trim(), ' '],
  ['astral characters', `a${'𝄞'.repeat(600)}`, ''],
])('a long note of %s is split without loss', (_, text, separator) => {
  const [{ notes }] = previewFile(`Date,Flow,Notes\n2025-03-30,,${text}`).days;
  expect(notes.join(separator)).toBe(text);
  expect(notes.filter((note) => note.length > 500 || !note.isWellFormed())).toEqual([]);
});

test('optional log columns are read', () => {
  const text =
    'Date,Flow,OPK,Sex,Cervical fluid,Symptoms\n2025-03-14,,+,Protected,Egg white,"Tiredness, cramps"';
  expect(previewFile(text).days).toEqual([
    {
      date: '2025-03-14',
      flow: null,
      ovulationTest: 'positive',
      sex: 'protected',
      cervicalFluid: 'egg_white',
      symptoms: ['cramps', 'fatigue'],
    },
  ]);
});

test('a row with a start and an end is a whole period', () => {
  const { days } = previewFile('Period start,Period end\n30/03/2025,01/04/2025');
  expect(days.map(({ date }) => date)).toEqual(['2025-03-30', '2025-03-31', '2025-04-01']);
});

test.each(['2025-03-01', '2026-03-31', 'ongoing'])(
  'a period that ends "%s" keeps only its first day',
  (end) => {
    expect(previewFile(`Period start,Period end\n2025-03-30,${end}`)).toMatchObject({
      days: [{ date: '2025-03-30' }],
      skipped: [{ reason: 'invalid_period_end' }],
    });
  },
);
