import fc from 'fast-check';
import { factSchema, isFutureObservation } from '../../core/facts/fact-schema';
import { listAllFacts, putFacts } from '../../core/facts/fact-table';
import { createImportFacts, createUndoFacts } from '../../core/import/batches';
import { AmbiguousDatesError } from '../../core/import/date-parser';
import { ImportError } from '../../core/import/import-error';
import { planImport } from '../../core/import/plan-import';
import { summarizeEdits } from '../../core/import/summary';
import { buildFactTable, buildFlowEdit } from '../support/fact-builders';
import { IMPORT_TODAY, readContents, readFixture } from '../support/import-files';
import { SEED, selectSize } from './fault-scale';

const PARAMETERS = { seed: SEED, numRuns: selectSize(150, 3000) };
const CSV_FILES = ['spreadsheet.csv', 'drip.csv'];
const JSON_FILES = ['clue.json', 'flo.json', 'backup-v1.json'];
const OWN_FACTS = buildFactTable([
  buildFlowEdit('2025-03-02', 'light'),
  buildFlowEdit('2026-03-01', 'light'),
]);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '',
    '"',
    '__proto__',
    'constructor',
    '03/04/25',
    '13/13/13',
    '1900-01-01',
    '2099-12-31',
    '-1',
    '1e309',
    'true',
    'x'.repeat(2000),
  ),
);

function readUnlessRefused(content) {
  try {
    return readContents(content);
  } catch (error) {
    if (error instanceof ImportError || error instanceof AmbiguousDatesError) return null;
    throw error;
  }
}

/** A file is either refused with a reason, or imports validly, once and reversibly. */
function expectSafeImport(content) {
  const contents = readUnlessRefused(content);
  if (!contents) return;
  const plan = planImport(OWN_FACTS, contents);
  const versions = factSchema.array().parse(createImportFacts(OWN_FACTS, plan, 0));
  const imported = putFacts(OWN_FACTS, versions);
  const undone = putFacts(imported, createUndoFacts(imported, versions[0]?.importId ?? 'none'));

  expect(() => summarizeEdits(plan.edits)).not.toThrow();
  expect(versions.filter((fact) => isFutureObservation(fact, IMPORT_TODAY))).toEqual([]);
  expect(listAllFacts(imported)).toEqual(expect.arrayContaining(listAllFacts(OWN_FACTS)));
  expect(planImport(imported, contents).edits).toEqual([]);
  expect(listAllFacts(undone).filter(({ value }) => value !== null)).toEqual(
    listAllFacts(OWN_FACTS),
  );
}

function createMutations(valueArbitrary) {
  return fc.array(fc.tuple(fc.noBias(fc.nat()), valueArbitrary), { minLength: 1, maxLength: 4 });
}

/** Returns the parent and key of every value below `node`. */
function listJsonSlots(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [[node, key], ...listJsonSlots(node[key])]);
}

test.each([...CSV_FILES, ...JSON_FILES])('%s with corrupt bytes imports safely', (fileName) => {
  const property = fc.property(createMutations(fc.nat(255)), (mutations) => {
    const bytes = Buffer.from(readFixture(fileName));
    for (const [index, byte] of mutations) bytes[index % bytes.length] = byte;
    expectSafeImport(bytes);
  });
  fc.assert(property, PARAMETERS);
});

test.each(CSV_FILES)('%s truncated at any length imports safely', (fileName) => {
  const bytes = Buffer.from(readFixture(fileName));
  for (let length = 0; length < bytes.length; length++) expectSafeImport(bytes.subarray(0, length));
});

test.each(CSV_FILES)('%s with arbitrary cells imports safely', (fileName) => {
  const property = fc.property(createMutations(textArbitrary), (mutations) => {
    const tokens = readFixture(fileName).split(/([,\n])/);
    for (const [index, text] of mutations) tokens[index % tokens.length] = text;
    expectSafeImport(tokens.join(''));
  });
  fc.assert(property, PARAMETERS);
});

test.each(JSON_FILES)('%s with arbitrary values imports safely', (fileName) => {
  const valueArbitrary = fc.oneof(textArbitrary, fc.jsonValue(), fc.constant(undefined));
  const property = fc.property(createMutations(valueArbitrary), (mutations) => {
    const json = JSON.parse(readFixture(fileName));
    const slots = listJsonSlots(json);
    for (const [index, value] of mutations) {
      const [parent, key] = slots[index % slots.length];
      parent[key] = value;
    }
    expectSafeImport(JSON.stringify(json));
  });
  fc.assert(property, PARAMETERS);
});
