import { previewFile } from '../../../test/support/import-files';

function previewFlowCells(cells, title = 'Flow') {
  return previewFile(
    [`Date,"${title}"`, ...cells.map((cell, index) => `2025-03-1${index},${cell}`)].join('\n'),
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
    ['v heavy', 'light bleeding', '2 - medium', 'Heavy (3)', 'light-medium', 'medium/heavy'],
    ['heavy', 'light', 'medium', 'heavy', 'medium', 'heavy'],
  ],
  [
    ['0', '1', '2', '3.0'],
    ['none', 'light', 'medium', 'heavy'],
  ],
])('the flow column %j reads as %j', (cells, expected) => {
  expect(previewFlowCells(cells).days.map(({ flow }) => flow)).toEqual(expected);
});

test.each(['yes', 'x', 'TRUE', '1', '✔️', '🩸', 'Period, amount not logged'])(
  '"%s" is a period day of assumed intensity',
  (cell) => {
    expect(previewFlowCells([cell]).days).toMatchObject([{ flow: 'medium', isFlowAssumed: true }]);
  },
);

test('numbers on an unknown scale are skipped', () => {
  expect(previewFlowCells(['1', '5'])).toMatchObject({
    days: [],
    skipped: [{ label: 'Flow: 1' }, { label: 'Flow: 5' }],
  });
});

test.each(['?', 'not heavy', '2h'])('the flow "%s" is listed as unreadable', (cell) => {
  expect(previewFlowCells([cell])).toMatchObject({
    days: [],
    skipped: [{ reason: 'unreadable_value' }],
  });
});

test('a key in the heading gives the numbers their meaning', () => {
  const { days } = previewFlowCells(['1', '3'], 'Flow (1=spotting, 2=light, 3=medium, 4=heavy)');
  expect(days.map(({ flow }) => flow)).toEqual(['spotting', 'medium']);
});

test('a longer scale in the heading is not read as 0 to 3', () => {
  expect(previewFlowCells(['3'], 'Flow (1-5)')).toMatchObject({
    days: [],
    skipped: [{ reason: 'unknown_scale' }],
  });
});

test('numbers under Period, which may count its days, give no intensity', () => {
  const { days } = previewFlowCells(['1', '2', '3'], 'Period');
  expect(days.map(({ isFlowAssumed }) => isFlowAssumed)).toEqual([true, true, true]);
});

test('the intensity of a symptom is not flow', () => {
  const { days } = previewFile('Date,Period,Symptom,Intensity\n2025-03-30,no,headache,high');
  expect(days).toMatchObject([{ flow: 'none' }]);
});

test('a mark under Spotting is spotting', () => {
  expect(previewFile('Date,Period,Spotting\n2025-03-30,,x').days).toMatchObject([
    { flow: 'spotting' },
  ]);
});

test('the apostrophe that escapes a formula is not part of the note', () => {
  expect(previewFile("Date,Flow,Notes\n2025-03-30,,'-2 kg").days[0].notes).toEqual(['-2 kg']);
});

test('a yes/no Period column fills in for a blank Flow cell', () => {
  const { days, skipped } = previewFile(
    'Date,Period,Flow\n2025-03-30,yes,\n2025-03-31,yes,light\n2025-04-01,no,',
  );
  expect(days.map(({ flow }) => flow)).toEqual(['medium', 'light', 'none']);
  expect(skipped).toEqual([]);
});

test('a Period column that numbers her cycles adds no flow', () => {
  const { days } = previewFile('Date,Period,Flow\n2025-03-29,1,\n2025-03-30,2,light');
  expect(days).toEqual([{ date: '2025-03-30', flow: 'light' }]);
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

test.each([
  ['Period start,Period end', '30/03/2025,01/04/2025'],
  ['Start date,End date', '30/03/2025,01/04/2025'],
  ['Date,End date,Flow', '30/03/2025,01/04/2025,heavy'],
  ['Day,Start,End,Flow', 'Sunday,30/03/2025,01/04/2025,heavy'],
  ['Period start,Cycle length,Period length', '30/03/2025,28,3'],
  ['Period start,Duration', '30/03/2025,3 days'],
])('a row under %s is a whole period', (header, row) => {
  const { days } = previewFile(`${header}\n${row}`);
  expect(days.map(({ date }) => date)).toEqual(['2025-03-30', '2025-03-31', '2025-04-01']);
});

test.each([
  'Cycle start,End\n2025-01-01,2025-01-28\n2025-01-29,2025-02-16\n2025-02-17,2025-03-16',
  'Period start,Length\n2025-01-01,28\n2025-01-29,19\n2025-02-17,28',
])('the rows of %j are whole cycles, so only their first days have flow', (text) => {
  const { days } = previewFile(text);
  expect(days.map(({ date }) => date)).toEqual(['2025-01-01', '2025-01-29', '2025-02-17']);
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
