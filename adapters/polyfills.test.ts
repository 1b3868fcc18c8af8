import { buildOvulatoryCycleEdits } from '../test/support/ovulatory-cycles';
import { buildReportContext } from '../test/support/report-builders';

const BUILT_INS = { TextDecoder, structuredClone };

afterEach(() => Object.assign(globalThis, BUILT_INS));

/** Reloads fontkit, which creates a TextDecoder when it is imported. */
async function exportPdf() {
  jest.resetModules();
  const { createCyclePdf } = await import('../core/report/pdf/cycle-pdf');
  const context = buildReportContext(buildOvulatoryCycleEdits('2026-03-01', [28]), '2026-04-02');
  return Buffer.from(await createCyclePdf(context, context.cycles[0]));
}

test('built-in globals are not replaced', async () => {
  await import('./polyfills');
  expect({ TextDecoder, structuredClone }).toEqual(BUILT_INS);
});

test('a PDF made with the polyfills equals one made with the built-in globals', async () => {
  const expected = await exportPdf();
  // The library's Node build cannot load without the built-in.
  await import('@exodus/bytes/encoding-lite.js');
  delete globalThis.TextDecoder;
  delete globalThis.structuredClone;
  await import('./polyfills');
  expect((await exportPdf()).equals(expected)).toBe(true);
});
