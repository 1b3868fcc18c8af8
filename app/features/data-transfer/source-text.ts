import type { ImportSource } from '../../../core/import/collector';

export const SOURCE_TEXT: Record<ImportSource, { name: string; instructions: string }> = {
  clue: {
    name: 'Clue',
    instructions: 'Download your data in Clue, unzip it and choose measurements.json.',
  },
  flo: {
    name: 'Flo',
    instructions: 'Ask Flo for a copy of your data and choose the JSON file they send.',
  },
  drip: {
    name: 'drip',
    instructions: 'Export your data in drip’s settings and choose the CSV file.',
  },
  spreadsheet: {
    name: 'Spreadsheet',
    instructions: 'Save it as CSV, with columns headed Date, Flow and, if you like, Notes.',
  },
  backup: { name: 'Morrow export', instructions: 'The file that Export your data saves.' },
};

export function formatEntryCount(count: number): string {
  return count === 1 ? '1 entry' : `${count} entries`;
}
