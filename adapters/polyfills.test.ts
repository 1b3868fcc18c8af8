import { buildOvulatoryCycleEdits } from '../test/support/ovulatory-cycles';
import { buildReportContext } from '../test/support/report-builders';

/** Reloads fontkit, which creates a TextDecoder when it is imported. */
async function exportPdf() {
  jest.resetModules();
  const { createCyclePdf } = await import('../core/report/pdf/cycle-pdf');
  const context = buildReportContext(buildOvulatoryCycleEdits('2026-03-01', [28]), '2026-04-02');
  return Buffer.from(await createCyclePdf(context, context.cycles[0]));
}

test('a PDF made with the polyfills equals one made with the built-in globals', async () => {
  const expected = await exportPdf();
  await import('./polyfills');
  expect((await exportPdf()).equals(expected)).toBe(true);
});
