import { buildFactTable, buildFlowEdit } from '../../test/support/fact-builders';
import { IMPORT_TODAY, readContents, readFixture } from '../../test/support/import-files';
import { createBackupFile } from './backup-file';

// Users hold files like this one. Never edit it: add a fixture for each new version.
const VERSION_1 = JSON.parse(readFixture('backup-v1.json'));

function readBackup(overrides) {
  return readContents(JSON.stringify({ ...VERSION_1, ...overrides }));
}

test('a version 1 file is read completely', () => {
  expect(readBackup({})).toEqual({ source: 'backup', edits: VERSION_1.facts, skipped: [] });
});

test('an export reads back as the same facts', () => {
  const { edits } = readBackup({});
  const { bytes } = createBackupFile(buildFactTable(edits), IMPORT_TODAY);
  expect(readContents(bytes).edits).toEqual(edits);
});

test('an export omits a deleted entry', () => {
  const facts = buildFactTable([{ kind: 'sex', id: '2026-03-15', value: null }]);
  const { bytes } = createBackupFile(facts, IMPORT_TODAY);
  expect(JSON.parse(Buffer.from(bytes).toString()).facts).toEqual([]);
});

test('a file of a later version is refused', () => {
  expect(() => readBackup({ version: 2 })).toThrow('newer version of Morrow');
});

test.each([
  ['an invalid value', buildFlowEdit('2026-03-02', 'torrential')],
  ['an unknown kind', { kind: 'weight', id: '2026-03-02', value: 60 }],
  ['an id that cannot be stored', { kind: 'dismissal', id: '__proto__', value: true }],
  ['a deletion', { kind: 'flow', id: '2026-03-02', value: null }],
])('%s is skipped and the rest is read', (_, record) => {
  const validRecord = buildFlowEdit('2026-03-01');
  expect(readBackup({ facts: [record, validRecord] })).toMatchObject({
    edits: [validRecord],
    skipped: [{ reason: 'unreadable_value' }],
  });
});
