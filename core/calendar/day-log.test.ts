import { buildFactTable } from '../../test/support/fact-builders';
import { toDay } from '../time/day';
import { createNoteEdits, createSymptomToggleEdits, getDayLog } from './day-log';

const DATE = '2026-03-10';
const DAY = toDay(DATE);

describe('createSymptomToggleEdits', () => {
  const facts = buildFactTable([{ kind: 'symptoms', id: DATE, value: ['nausea'] }]);

  test('adds a symptom to those already logged', () => {
    expect(createSymptomToggleEdits(facts, DAY, 'cramps')[0].value).toEqual(['cramps', 'nausea']);
  });

  test('deletes the fact with its last symptom', () => {
    expect(createSymptomToggleEdits(facts, DAY, 'nausea')[0].value).toBeNull();
  });
});

describe('createNoteEdits', () => {
  const id = `${DATE}/original`;
  const facts = buildFactTable([{ kind: 'note', id, value: 'First' }]);
  const listTexts = (edits) =>
    getDayLog(buildFactTable(edits, facts), DAY).notes.map(({ text }) => text);

  test('replaces the note with trimmed text', () => {
    expect(listTexts(createNoteEdits(DAY, { id, text: ' Second\n' }, 'a'))).toEqual(['Second']);
  });

  test('deletes the note when the text is blank', () => {
    expect(listTexts(createNoteEdits(DAY, { id, text: '  ' }, 'a'))).toEqual([]);
  });

  test('keeps both of two concurrent edits', () => {
    const edits = [
      ...createNoteEdits(DAY, { id, text: 'Phone A' }, 'a'),
      ...createNoteEdits(DAY, { id, text: 'Phone B' }, 'b'),
    ];
    expect(listTexts(edits)).toEqual(['Phone A', 'Phone B']);
  });
});
