import { getFlow, type Flow } from '../cycles/flow';
import type { FactEdit, FactValue } from '../facts/fact';
import { SYMPTOMS } from '../facts/fact-kinds';
import { getValue, listFacts, type FactTable } from '../facts/fact-table';
import { toIsoDate, type Day } from '../time/day';
import { getLoggedChoices, type LoggedChoices } from './log-choices';

export type Symptom = FactValue<'symptoms'>[number];

export interface Note {
  /** Null for a note that has not been saved. */
  id: string | null;
  text: string;
}

/** Everything that the user entered for one day. */
export interface DayLog extends LoggedChoices {
  flow: Flow | null;
  symptoms: Symptom[];
  /** More than one when two phones wrote a note concurrently. */
  notes: Note[];
}

export function getDayLog(facts: FactTable, day: Day): DayLog {
  const id = toIsoDate(day);
  return {
    flow: getFlow(facts, day),
    ...getLoggedChoices(facts, id),
    symptoms: getValue(facts, 'symptoms', id) ?? [],
    notes: listFacts(facts, 'note', { first: day, last: day }).map((note) => ({
      id: note.id,
      text: note.value,
    })),
  };
}

export function createSymptomToggleEdits(facts: FactTable, day: Day, symptom: Symptom): FactEdit[] {
  const id = toIsoDate(day);
  const selected = new Set(getValue(facts, 'symptoms', id));
  if (selected.has(symptom)) selected.delete(symptom);
  else selected.add(symptom);

  const symptoms = SYMPTOMS.filter((candidate) => selected.has(candidate));
  return [{ kind: 'symptoms', id, value: symptoms.length > 0 ? symptoms : null }];
}

/** Replaces `note` with one under a new id that ends in `idSuffix`. Blank text only deletes it. */
export function createNoteEdits(day: Day, note: Note, idSuffix: string): FactEdit[] {
  const text = note.text.trim();
  const edits: FactEdit[] = [];
  if (text !== '') edits.push({ kind: 'note', id: `${toIsoDate(day)}/${idSuffix}`, value: text });
  if (note.id !== null) edits.push({ kind: 'note', id: note.id, value: null });
  return edits;
}
