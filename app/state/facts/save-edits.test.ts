import { buildFlowEdit, buildNightEdit } from '../../../test/support/fact-builders';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { MS_PER_HOUR, TEST_NOW } from '../../../test/support/test-clock';
import { createReadyPhone } from '../../../test/support/test-phone';
import { selectFacts, selectSaveFailure, selectUnsentCount } from '../selectors';
import { saveStampedFacts } from './save-edits';

let phone;

beforeEach(async () => {
  const backend = createLocalTestBackend();
  phone = await createReadyPhone(backend, await createAccount(backend));
  phone.setOnline(false);
});

const importFact = (edit) =>
  phone.dispatch(saveStampedFacts([{ ...edit, stamp: 1, importId: 'a' }]));

test('an edit and its unsent mark survive a restart', async () => {
  phone.saveEdits(buildFlowEdit('2026-05-10', 'heavy'));
  await phone.launchApp();
  expect(phone.getValue('flow', '2026-05-10').flow).toBe('heavy');
  expect(phone.select(selectUnsentCount)).toBe(1);
});

test.each([
  ['future_date', buildFlowEdit('2026-05-11')],
  ['invalid_value', { kind: 'note', id: '2026-05-10/a', value: 'x'.repeat(501) }],
])('a save that fails with %s stores none of its edits', (failure, invalidEdit) => {
  expect(phone.saveEdits(buildFlowEdit('2026-05-10'), invalidEdit)).toBe(false);
  expect(phone.select(selectSaveFailure)).toBe(failure);
  expect(phone.getValue('flow', '2026-05-10')).toBeNull();
});

test('a successful retry clears the failure', () => {
  phone.saveEdits(buildFlowEdit('2026-05-11'));
  phone.saveEdits(buildFlowEdit('2026-05-10'));
  expect(phone.select(selectSaveFailure)).toBeNull();
});

test('the last of several edits to one key applies', () => {
  phone.saveEdits(buildFlowEdit('2026-05-10', 'medium'), buildFlowEdit('2026-05-10', 'heavy'));
  expect(phone.getValue('flow', '2026-05-10').flow).toBe('heavy');
});

test('an edit that changes nothing leaves the fact table identical', () => {
  phone.saveEdits(buildFlowEdit('2026-05-10'));
  const facts = phone.select(selectFacts);
  expect(phone.saveEdits(buildFlowEdit('2026-05-10'))).toBe(true);
  expect(phone.select(selectFacts)).toBe(facts);
});

test('an edit applies after the clock is set back', () => {
  phone.saveEdits(buildFlowEdit('2026-05-01', 'medium'));
  phone.ports.clock.update({ now: TEST_NOW - 48 * MS_PER_HOUR });
  phone.saveEdits(buildFlowEdit('2026-05-01', 'heavy'));
  expect(phone.getValue('flow', '2026-05-01').flow).toBe('heavy');
});

test.each([
  [3, 7.5],
  [7.5, 3],
])('of readings with %d and then %d valid hours, the longer is kept', (firstHours, secondHours) => {
  phone.saveEdits(buildNightEdit('2026-05-10', { validHours: firstHours }));
  phone.saveEdits(buildNightEdit('2026-05-10', { validHours: secondHours }));
  expect(phone.getValue('night', '2026-05-10/BR-00A1').validHours).toBe(7.5);
});

test('an imported fact does not replace her own entry', () => {
  phone.saveEdits(buildFlowEdit('2026-05-01', 'heavy'));
  importFact(buildFlowEdit('2026-05-01', 'light'));
  expect(phone.getValue('flow', '2026-05-01').flow).toBe('heavy');
});

test('two imported readings of one night are merged', () => {
  const readings = [7.5, 3].map((validHours) => buildNightEdit('2026-05-10', { validHours }));
  phone.dispatch(saveStampedFacts(readings.map((edit) => ({ ...edit, stamp: 0, importId: 'a' }))));
  expect(phone.getValue('night', '2026-05-10/BR-00A1').validHours).toBe(7.5);
});

test('re-entering an imported value detaches it from the import', () => {
  importFact(buildFlowEdit('2026-05-01'));
  phone.saveEdits(buildFlowEdit('2026-05-01'));
  expect(phone.readFacts()['flow/2026-05-01']).not.toHaveProperty('importId');
});

test('a note in any script, U+FFFD included, survives a restart', async () => {
  const value = 'Żółć, боль, 痛み \uFFFD "quoted"\n\\';
  phone.saveEdits({ kind: 'note', id: '2026-05-10/a', value });
  await phone.launchApp();
  expect(phone.getValue('note', '2026-05-10/a')).toBe(value);
});
