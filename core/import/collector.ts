import CRC32 from 'crc-32';
import { getFactDay, getFactKey, type FactEdit, type FactValue } from '../facts/fact';
import {
  CERVICAL_FLUIDS,
  FLOWS,
  MAX_NOTE_LENGTH,
  SEX_TYPES,
  SYMPTOMS,
  TEST_RESULTS,
} from '../facts/fact-kinds';
import { isFutureObservation } from '../facts/fact-schema';
import type { Day, IsoDate } from '../time/day';
import { getEditDate, getEditLabel } from './edit-labels';
import type { Observation } from './observations';
import { createSkipLog, type SkippedItem } from './skipped';
import { splitText } from './text';

export type ImportSource = FactValue<'importBatch'>['source'];

/** What a file holds, before it is compared with her account. */
export interface ImportContents {
  source: ImportSource;
  /** At most one for each key, and none in the future. */
  edits: FactEdit[];
  skipped: SkippedItem[];
}

export type Collector = ReturnType<typeof createCollector>;

/** Of two values for one day, the one that indicates more bleeding or fertility is kept. */
function getPrecedence({ kind, value }: FactEdit): number {
  if (value === null) return 0;
  switch (kind) {
    case 'flow':
      // An assumed intensity ranks above spotting and below every stated period flow.
      return value.source === 'confirmation'
        ? FLOWS.indexOf('light') - 0.5
        : FLOWS.indexOf(value.flow);
    case 'cervicalFluid':
      return CERVICAL_FLUIDS.indexOf(value);
    case 'ovulationTest':
    case 'pregnancyTest':
      return TEST_RESULTS.indexOf(value);
    case 'sex':
      return -SEX_TYPES.indexOf(value);
    default:
      return 0;
  }
}

/** Receives a reader's output, and applies the rules that all formats share. */
export function createCollector(today: Day) {
  const editsByKey = new Map<string, FactEdit>();
  const { skipItem, listSkippedItems } = createSkipLog();

  function mergeEdits(earlier: FactEdit, later: FactEdit): FactEdit {
    if (earlier.kind === 'symptoms' && later.kind === 'symptoms') {
      const symptoms = [earlier.value, later.value].flat();
      return { ...earlier, value: SYMPTOMS.filter((symptom) => symptoms.includes(symptom)) };
    }
    if (JSON.stringify(earlier.value) === JSON.stringify(later.value)) return earlier;
    skipItem('conflicting_value', getEditLabel(later), getEditDate(later));
    return getPrecedence(later) > getPrecedence(earlier) ? later : earlier;
  }

  function addEdit(edit: FactEdit): void {
    const isFutureCycle = edit.kind === 'cycleExclusion' && getFactDay(edit) > today;
    if (isFutureCycle || isFutureObservation(edit, today)) {
      skipItem('future_date', getEditLabel(edit), getEditDate(edit));
      return;
    }
    const key = getFactKey(edit);
    const earlier = editsByKey.get(key);
    editsByKey.set(key, earlier ? mergeEdits(earlier, edit) : edit);
  }

  function addObservation(date: IsoDate, observation: Observation): void {
    addEdit({ ...observation, id: date });
  }

  /** Long text becomes several notes. Ids derive from the text, so a second import reuses them. */
  function addNote(date: IsoDate, text: string): void {
    if (text === '') return;
    const checksum = (CRC32.str(text) >>> 0).toString(36);
    splitText(text, MAX_NOTE_LENGTH).forEach((value, index) => {
      addEdit({ kind: 'note', id: `${date}/${checksum}-${String(index).padStart(6, '0')}`, value });
    });
  }

  function listEdits(): FactEdit[] {
    return [...editsByKey.values()];
  }

  function getContents(source: ImportSource): ImportContents {
    return { source, edits: listEdits(), skipped: listSkippedItems() };
  }

  return { addEdit, addObservation, addNote, skipItem, listEdits, getContents };
}
