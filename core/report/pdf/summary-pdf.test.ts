import {
  buildCycleEdits,
  buildFlowEdit,
  buildNightEdits,
  buildNoteEdit,
} from '../../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../../test/support/ovulatory-cycles';
import { buildReportContext } from '../../../test/support/report-builders';
import { readPdf } from '../../../test/support/report-readers';
import { createCycleExclusionEdits } from '../../cycles/cycle-edits';
import { toDay } from '../../time/day';
import { listCycleSelections } from '../clinician-summary';
import { createSummaryPdf } from './summary-pdf';

const CYCLE_EDITS = buildOvulatoryCycleEdits('2026-01-01', [28, 30, 27]);

async function exportPdf(edits, options) {
  const context = buildReportContext(edits, '2026-04-02', options);
  return readPdf(await createSummaryPdf(context, listCycleSelections(context.facts).at(-1)));
}

describe('the first page', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await exportPdf(CYCLE_EDITS);
  });

  test.each([
    'Cycle length 28 days 27–30 in 3 cycles',
    'Cycle variation 3 days',
    'Luteal phase 14 days',
    'Cycles confirmed 3 of 3',
    '29 Jan 2026 30 days 5 days 14 days 30 Day 16, confirmed',
    '2 earlier cycles',
  ])('says "%s"', (expected) => {
    expect(pdf.pages[0].text).toContain(expected);
  });
});

test('12 cycles, their overlay and every note fit on the first page', async () => {
  const { pages } = await exportPdf([
    ...buildOvulatoryCycleEdits('2025-04-20', Array(12).fill(28)),
    ...createCycleExclusionEdits(toDay('2025-04-20'), true),
    buildFlowEdit('2025-05-05', 'spotting'),
  ]);
  expect(pages[0].text).toMatch(/Summary of 12 cycles.*overlaid.*are not counted\./);
});

test('a cycle that she left out is listed, marked and not counted', async () => {
  const { text } = await exportPdf([
    ...CYCLE_EDITS,
    ...createCycleExclusionEdits(toDay('2026-01-29'), true),
  ]);
  expect(text).toContain('29 Jan 2026 * 30 days');
  expect(text).toContain('27–28 in 2 cycles');
});

test('the footnote explains why a 7-day cycle is not counted', async () => {
  const override = { kind: 'periodOverride', id: '2026-01-01', value: 'period' };
  const { text } = await exportPdf([buildFlowEdit('2025-12-25'), override, ...CYCLE_EDITS]);
  expect(text).toMatch(/25 Dec 2025 \* 7 days.*shorter than 10 days/);
});

test('cycles without nights say so and have no chart', async () => {
  const { text } = await exportPdf(buildCycleEdits([28, 29], '2026-03-29'));
  expect(text.match(/Day \d+, too few nights/g)).toHaveLength(2);
  expect(text).toContain('Cycles confirmed – Too few nights');
  expect(text).not.toContain('overlaid');
});

test('a cycle from before the bracelet does not count as unconfirmed', async () => {
  const { text } = await exportPdf([buildFlowEdit('2025-12-04'), ...CYCLE_EDITS]);
  expect(text).toContain('Cycles confirmed 3 of 3 1 more had too few nights');
});

test('a recorded cycle without a temperature rise counts as unconfirmed', async () => {
  const { text } = await exportPdf([
    ...CYCLE_EDITS,
    ...buildNightEdits('2026-01-01', '2026-01-28'),
  ]);
  expect(text).toMatch(/Cycles confirmed 2 of 3.*Day \d+, not confirmed/);
});

test.each([
  [{}, null],
  [{ includesNotes: true }, ['Private']],
  [{ includesSex: true }, ['Unprotected']],
])('with the options %j, the private entries are %j', async (options, expected) => {
  const privateEdits = [
    buildNoteEdit('2026-01-12', 'Private'),
    { kind: 'sex', id: '2026-01-13', value: 'unprotected' },
  ];
  const { text } = await exportPdf([...CYCLE_EDITS, ...privateEdits], options);
  expect(text.match(/Private|Unprotected/g)).toEqual(expected);
});
