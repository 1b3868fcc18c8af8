import {
  buildFlowEdit,
  buildNightEdits,
  buildNoteEdit,
  buildPregnancyEdit,
} from '../../../test/support/fact-builders';
import { buildReportContext } from '../../../test/support/report-builders';
import { readPdf } from '../../../test/support/report-readers';
import { listPregnancies } from '../../pregnancy/pregnancy';
import { createPregnancyPdf } from './pregnancy-pdf';

async function exportPdf(edits = []) {
  const context = buildReportContext([buildPregnancyEdit('2026-03-13'), ...edits], '2026-05-12');
  return readPdf(await createPregnancyPdf(context, listPregnancies(context.facts)[0]));
}

test('the first page has the gestational age and the due date', async () => {
  const { pages } = await exportPdf();
  expect(pages[0].text).toContain('Gestational age 8w 4d On 12 May 2026 Due date 18 Dec');
});

test('each week has the means of its nights', async () => {
  const { text } = await exportPdf([
    ...buildNightEdits('2026-03-20', '2026-03-21', { pulseBpm: 60 }),
    ...buildNightEdits('2026-03-22', '2026-03-23', { pulseBpm: 63 }),
  ]);
  expect(text).toContain('2 1w 0d 20–26 Mar 4 61.5 50 35.10');
});

test('the first page reports bleeding after the last period', async () => {
  const { pages } = await exportPdf([
    buildFlowEdit('2026-03-13'),
    buildFlowEdit('2026-05-02', 'spotting'),
  ]);
  expect(pages[0].text).toContain('during the pregnancy: 1 day, most recently 2 May 2026');
});

test('an ended pregnancy stops at its end date', async () => {
  const { text } = await exportPdf([buildPregnancyEdit('2026-03-13', { endedAt: '2026-04-25' })]);
  expect(text).toContain('6w 1d Ended 25 Apr 2026');
  expect(text).not.toContain('7w 0d');
});

test('by default, notes and sex are omitted', async () => {
  const { text } = await exportPdf([
    buildNoteEdit('2026-04-12', 'Private'),
    { kind: 'sex', id: '2026-04-13', value: 'unprotected' },
  ]);
  expect(text).toBe((await exportPdf()).text);
});
