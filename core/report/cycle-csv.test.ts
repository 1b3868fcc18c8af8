import { parse } from 'csv-parse/sync';
import {
  buildConfirmedStartEdit,
  buildNightEdit,
  buildNightEdits,
  buildNoteEdit,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { buildReportContext } from '../../test/support/report-builders';
import { readCsv } from '../../test/support/report-readers';
import { createSettingEdit } from '../facts/settings';
import { createCycleCsv } from './cycle-csv';

const CYCLE_EDITS = buildOvulatoryCycleEdits('2026-03-01', [28]);
const DATE = '2026-03-12';
const NIGHT_DELETION = { ...buildNightEdit(DATE), value: null };
const PRIVATE_EDITS = [
  buildNoteEdit(DATE, 'Private'),
  { kind: 'sex', id: DATE, value: 'unprotected' },
];

function exportBytes(edits = [], options = {}) {
  const context = buildReportContext([...CYCLE_EDITS, ...edits], '2026-04-02', options);
  return createCycleCsv(context.facts, context.cycles[0], context.options);
}

const exportRows = (edits, options) => readCsv(exportBytes(edits, options));
const exportRow = (edits, options) => exportRows(edits, options).find((row) => row.Date === DATE);

test('every night of the cycle is one row, and no other night is', () => {
  const rows = exportRows([buildNightEdit('2026-02-28'), buildNightEdit('2026-03-29')]);
  expect(rows.map((row) => Number(row['Cycle day']))).toEqual(
    Array.from({ length: 28 }, (_, index) => index + 1),
  );
});

test('a row has all nine parameters and the sleep phases', () => {
  expect(exportRow()).toMatchObject({
    'Skin temperature (°C)': '35.1',
    'Resting pulse (bpm)': '58',
    'Heart rate variability (ms)': '50',
    'Breathing rate (breaths/min)': '14',
    'Sleep (h)': '7.33',
    'Movement (index)': '18',
    'Heat loss (index)': '40',
    'Perfusion (index)': '2',
    'Bio impedance (ohm)': '500',
    'Deep sleep (min)': '80',
    'Light sleep (min)': '260',
    'REM sleep (min)': '100',
    'Awake (min)': '25',
  });
});

test('an insufficient night is listed and marked', () => {
  expect(exportRow([buildNightEdit(DATE, { validHours: 3.2 })])).toMatchObject({
    'Valid hours': '3.2',
    'Night quality': 'Insufficient',
  });
});

test('a missing measurement is empty, not zero', () => {
  expect(exportRow([buildNightEdit(DATE, { pulseBpm: undefined })])['Resting pulse (bpm)']).toBe(
    '',
  );
});

test('a log entry on a date without a night keeps its row', () => {
  const row = exportRow([NIGHT_DELETION, { kind: 'ovulationTest', id: DATE, value: 'positive' }]);
  expect(row).toMatchObject({ 'Ovulation test': 'Positive', 'Valid hours': '' });
});

test('35.00 °C with a deviation of 0.25 °C is 95 °F with a deviation of 0.45 °F', () => {
  const row = exportRow([
    createSettingEdit('temperatureUnit', 'F'),
    ...buildNightEdits('2026-03-01', '2026-03-11', { skinTempC: 34.75 }),
    buildNightEdit(DATE, { skinTempC: 35 }),
  ]);
  expect(row).toMatchObject({
    'Skin temperature (°F)': '95',
    'Temperature deviation (°F)': '0.45',
  });
});

test('a negative deviation stays a number', () => {
  expect(
    exportRow([buildNightEdit(DATE, { skinTempC: 34.95 })])['Temperature deviation (°C)'],
  ).toBe('-0.15');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', '\r1', '\n1', ' =1', '＝1', '=1\nsecond line'])(
  'the note %j is escaped as text',
  (note) => {
    expect(exportRow([buildNoteEdit(DATE, note)], { includesNotes: true }).Notes).toBe(`'${note}`);
  },
);

test.each([';', '\t'])('a reader that also splits at %j keeps a note in one cell', (separator) => {
  const note = `a${separator}=1+1`;
  const bytes = exportBytes([buildNoteEdit(DATE, note)], { includesNotes: true });
  expect(parse(Buffer.from(bytes), { delimiter: [',', separator] }).flat()).toContain(note);
});

test('a note with quotes, line breaks and any script is unchanged', () => {
  const note = 'a, "b"\nżółć Привет 你好 مرحبا 😀';
  expect(exportRow([buildNoteEdit(DATE, note)], { includesNotes: true }).Notes).toBe(note);
});

test('by default, notes and sex are omitted', () => {
  expect(exportRows([NIGHT_DELETION, ...PRIVATE_EDITS])).toEqual(exportRows([NIGHT_DELETION]));
});

test.each([
  [{ includesNotes: true }, { Notes: 'Private' }],
  [{ includesSex: true }, { Sex: 'Unprotected' }],
])('%j adds only %j', (options, expected) => {
  const { Notes, Sex } = exportRow(PRIVATE_EDITS, options);
  expect({ Notes, Sex }).toEqual(expected);
});

test('a confirmed start has no intensity', () => {
  expect(exportRows([buildConfirmedStartEdit('2026-03-01')])[0].Flow).toBe(
    'Period, amount not logged',
  );
});
