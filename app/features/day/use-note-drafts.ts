import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { createNoteEdits, getDayLog, type Note } from '../../../core/calendar/day-log';
import type { Day } from '../../../core/time/day';
import { useFacts, useSaveEdits } from '../../state/hooks';

const EMPTY_NOTE: Note = { id: null, text: '' };

export interface NoteDrafts {
  /** Never empty, so that there is always a field to type in. */
  notes: Note[];
  hasUnsavedChanges: boolean;
  editNote: (note: Note) => void;
  saveNotes: () => void;
}

export function useNoteDrafts(day: Day): NoteDrafts {
  const saveEdits = useSaveEdits();
  const savedNotes = getDayLog(useFacts(), day).notes;
  const [drafts, setDrafts] = useState<Note[]>([]);

  // A draft stays in the list even if a sync deletes or replaces the note that it edits.
  const notes = [...new Map([...savedNotes, ...drafts].map((note) => [note.id, note])).values()];

  function editNote(note: Note) {
    const savedNote = savedNotes.find(({ id }) => id === note.id) ?? EMPTY_NOTE;
    const otherDrafts = drafts.filter(({ id }) => id !== note.id);
    setDrafts(note.text === savedNote.text ? otherDrafts : [...otherDrafts, note]);
  }

  function saveNotes() {
    if (!saveEdits(drafts.flatMap((draft) => createNoteEdits(day, draft, nanoid())))) return;
    setDrafts([]);
    Keyboard.dismiss();
  }

  return {
    notes: notes.length > 0 ? notes : [EMPTY_NOTE],
    hasUnsavedChanges: drafts.length > 0,
    editNote,
    saveNotes,
  };
}
