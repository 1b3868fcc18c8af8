import { Pool } from 'pg';
import { listCycleSpans } from '../../core/cycles/cycle-spans';
import { listFacts } from '../../core/facts/fact-table';
import { deriveOutlook } from '../../core/fertility/derive-outlook';
import { toDay } from '../../core/time/day';
import { buildFactTable } from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signUpInstallation } from '../../test/support/server-accounts';
import { buildNoisyHistory } from '../../test/support/server-history';
import { loadFactsWithoutNights, loadNights } from './load-facts';

const TODAY = toDay('2026-05-10');
const { edits: TEN_YEARS } = buildNoisyHistory(130, TODAY);

let loadedFacts;

beforeAll(async () => {
  const server = await startTestServer({ time: '2026-05-10T08:00Z' });
  const pool = new Pool({ connectionString: server.database.url });
  try {
    const phone = await signUpInstallation(server);
    await phone.uploadEdits(TEN_YEARS);
    const facts = await loadFactsWithoutNights(pool, phone.subject);
    loadedFacts = await loadNights(pool, phone.subject, facts, listCycleSpans(facts).at(-1));
  } finally {
    await pool.end();
    await server.close();
  }
});

test('loads about one year of a ten-year history for the open cycle', () => {
  expect(listFacts(loadedFacts, 'night').length).toBeLessThan(420);
});

test('loads every fact that the outlook depends on', () => {
  expect(deriveOutlook(loadedFacts, TODAY)).toEqual(
    deriveOutlook(buildFactTable(TEN_YEARS), TODAY),
  );
});
