import fc from 'fast-check';
import {
  buildConfirmedStartEdit,
  buildFlowEdit,
  buildNightEdit,
  buildNightEdits,
  buildNoteEdit,
} from '../../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../../test/support/ovulatory-cycles';
import { buildReportContext } from '../../../test/support/report-builders';
import { readPdf } from '../../../test/support/report-readers';
import { createSettingEdit } from '../../facts/settings';
import { MEDICAL_NOTE } from '../../format/medical-note';
import { createCyclePdf } from './cycle-pdf';
import { PAGE } from './pdf-style';

const CYCLE_EDITS = buildOvulatoryCycleEdits('2026-03-01', [28]);

async function exportPdf(edits, options) {
  const context = buildReportContext(edits, '2026-06-10', options);
  return readPdf(await createCyclePdf(context, context.cycles[0]));
}

function exportNotes(...notes) {
  const edits = notes.map((note, index) => buildNoteEdit('2026-03-12', note, index));
  return exportPdf([...CYCLE_EDITS, ...edits], { includesNotes: true });
}

function listOverflowingWords({ pages }) {
  return pages
    .flatMap(({ words }) => words)
    .filter(({ right, y }) => right > PAGE.width - PAGE.margin + 1 || y > PAGE.height);
}

describe('the first page', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await exportPdf([...CYCLE_EDITS, buildFlowEdit('2026-03-20', 'spotting')]);
  });

  test.each([
    'Length 28 days',
    'Period 5 days',
    'Fertile window 7 days Day 9–15',
    'Ovulation estimate Day 14 14 Mar · Confirmed',
    'Luteal phase 14 days',
    'Skin temperature (°C) Baseline 35.10 °C',
    'Bleeding or spotting outside period days: 1 day, most recently 20 Mar 2026.',
    'are not counted.',
  ])('says "%s"', (expected) => {
    expect(pdf.pages[0].text).toContain(expected);
  });
});

test('every page has the medical note', async () => {
  const { pages } = await exportPdf(CYCLE_EDITS);
  expect(pages.map(({ text }) => text.includes(MEDICAL_NOTE))).toEqual([true, true]);
});

test('a 99-day cycle lists every night with all nine parameters', async () => {
  const { text } = await exportPdf(buildOvulatoryCycleEdits('2026-03-01', [99]));
  expect(text.match(/35\.[15]0 \S+ (58|61)\.0 50 14\.0 7\.3 18 40\.0 2\.00 500/g)).toHaveLength(99);
});

test('the table header repeats on each page of nights', async () => {
  const { pages } = await exportPdf(buildOvulatoryCycleEdits('2026-03-01', [99]));
  const tablePages = pages.filter(({ text }) => text.includes('2.00 500'));
  expect(tablePages.map(({ text }) => text.includes('Impedance'))).toEqual([true, true, true]);
});

test('35.00 °C with a deviation of +0.25 °C is 95.00 °F and +0.45 °F', async () => {
  const { text } = await exportPdf([
    ...CYCLE_EDITS,
    createSettingEdit('temperatureUnit', 'F'),
    ...buildNightEdits('2026-03-01', '2026-03-11', { skinTempC: 34.75 }),
    buildNightEdit('2026-03-12', { skinTempC: 35 }),
  ]);
  expect(text).toContain('12 Mar 95.00 +0.45');
  expect(text).not.toContain('°C');
});

test('a confirmed start has neither a length nor an intensity', async () => {
  const { text } = await exportPdf(['2026-03-01', '2026-03-29'].map(buildConfirmedStartEdit));
  expect(text).toContain('Period Start only');
  expect(text).not.toContain('Medium');
});

test('by default, notes and sex are omitted', async () => {
  const privateEdits = [
    buildNoteEdit('2026-03-12', 'Private'),
    { kind: 'sex', id: '2026-03-13', value: 'unprotected' },
  ];
  const { text } = await exportPdf([...CYCLE_EDITS, ...privateEdits]);
  expect(text).toBe((await exportPdf(CYCLE_EDITS)).text);
});

test('a note in extended Latin, Greek or Cyrillic is printed as written', async () => {
  const note = 'Zażółć Tiếng Việt Ωραία Привет −1 (a\\b)';
  expect((await exportNotes(note)).text).toContain(note);
});

test('a comparison symbol without a glyph is spelled in ASCII', async () => {
  expect((await exportNotes('pain ≥ 7')).text).toContain('pain >= 7');
});

test('any other character without a glyph is marked and explained', async () => {
  const { text } = await exportNotes('a 你好 b 😀');
  expect(text).toContain('a \uFFFD\uFFFD b \uFFFD');
  expect(text).toContain('stands for a character');
});

test('a word wider than the page is wrapped', async () => {
  const pdf = await exportNotes('Ж'.repeat(500));
  expect(pdf.text.match(/Ж/g)).toHaveLength(500);
  expect(listOverflowingWords(pdf)).toEqual([]);
});

test('a note taller than a page continues on the next', async () => {
  const pdf = await exportNotes('Ж\n'.repeat(250));
  expect(pdf.text.match(/Ж/g)).toHaveLength(250);
  expect(listOverflowingWords(pdf)).toEqual([]);
});

test('arbitrary Unicode in notes gives a readable document', async () => {
  const ranges = [
    [0, 0x52f],
    [0x900, 0x97f],
    [0x1ab0, 0x2e7f],
    [0, 0x10ffff],
  ];
  const codePoint = fc.oneof(...ranges.map(([min, max]) => fc.integer({ min, max })));
  const note = fc.string({
    unit: codePoint.map((code) => String.fromCodePoint(code)),
    minLength: 1,
  });
  const { text } = await exportNotes(...fc.sample(note, { seed: 1, numRuns: 500 }), 'Sentinel');
  expect(text).toContain('Sentinel');
});
