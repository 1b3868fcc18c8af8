import { MAX_FILE_MEGABYTES, MAX_JSON_DEPTH } from './limits';

const FAILURES = {
  too_large: {
    title: 'This file is too large',
    advice: `Morrow reads files of up to ${MAX_FILE_MEGABYTES} MB. Check that you chose the right one.`,
  },
  too_many_entries: {
    title: 'This file has too many entries',
    advice: 'It holds far more than a lifetime of tracking. Check that you chose the right file.',
  },
  too_deep: {
    title: 'This file is nested too deeply',
    advice: `No supported export has more than ${MAX_JSON_DEPTH} levels. Check that you chose the right file.`,
  },
  empty: {
    title: 'This file is empty',
    advice: 'Export or download it again, then choose the new copy.',
  },
  archive: {
    title: 'This is a workbook or a zip file',
    advice:
      'For a spreadsheet, save a copy as CSV and choose that. For a zip file, unzip it in your Files app and choose the JSON file inside. Clue’s is called measurements.json.',
  },
  unrecognised: {
    title: 'This file is not recognised',
    advice:
      'Morrow reads exports from Clue, Flo, drip and Morrow, and CSV spreadsheets with columns headed Date and Flow.',
  },
  invalid_json: {
    title: 'This file is incomplete or damaged',
    advice: 'Export or download it again, then choose the new copy.',
  },
  unbalanced_quote: {
    title: 'A quotation mark is out of place',
    advice: 'Correct it, or save the file as CSV again from your spreadsheet app.',
  },
  several_tables: {
    title: 'This file is not a single table',
    advice: 'Keep one row of headings, with all the entries below it, and save the file again.',
  },
  unreadable_dates: {
    title: 'The dates couldn’t be read',
    advice: 'Give each one a day, a month and a year, such as 30 Mar 2025.',
  },
  newer_backup: {
    title: 'This file is from a newer version of Morrow',
    advice: 'Update the app, then try again.',
  },
  read_failed: {
    title: 'The file couldn’t be opened',
    advice: 'If it is in cloud storage, download it to your phone first. Then try again.',
  },
};

/** Refuses a whole file. `title` and `advice` are written for the user. */
export class ImportError extends Error {
  readonly code: keyof typeof FAILURES;
  readonly title: string;
  readonly advice: string;

  /** `location` completes "See …", such as "row 12". */
  constructor(code: keyof typeof FAILURES, location?: string) {
    const { title, advice: generalAdvice } = FAILURES[code];
    const advice = location ? `See ${location}. ${generalAdvice}` : generalAdvice;
    super(`${title}. ${advice}`);
    this.code = code;
    this.title = title;
    this.advice = advice;
  }
}
