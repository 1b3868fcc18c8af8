import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Day } from '../time/day';
import { createCollector, type ImportContents } from './collector';
import type { DateOrder } from './dates';
import { ImportError } from './import-error';
import { isJsonText, parseJson } from './json';
import { MAX_FILE_BYTES } from './limits';
import { backupReader } from './readers/backup';
import { clueReader } from './readers/clue';
import { dripReader } from './readers/drip';
import { floReader } from './readers/flo';
import { spreadsheetReader } from './readers/spreadsheet';
import { findTable } from './table';

interface ReadOptions {
  today: Day;
  /** Applies only when the file's own dates do not determine the order. */
  dateOrder?: DateOrder;
}

const JSON_READERS = [backupReader, floReader, clueReader];
const TABLE_READERS = [dripReader, spreadsheetReader];

/** Zip (also .xlsx, .ods and .numbers) and the compound file of .xls. */
const ARCHIVE_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Call it before loading a file, so that an oversize one is never in memory. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new ImportError('too_large');
}

function isArchive(bytes: Uint8Array): boolean {
  return ARCHIVE_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Excel's plain "CSV" format is Windows-1252, which has no byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

function readJsonText(text: string, { today, dateOrder }: ReadOptions): ImportContents {
  const json = parseJson(text);
  const reader = JSON_READERS.find(({ canRead }) => canRead(json));
  if (!reader) throw new ImportError('unrecognised');
  const collector = createCollector(today);
  reader.read(json, collector, dateOrder);
  return collector.getContents(reader.source);
}

function readTableText(text: string, { today, dateOrder }: ReadOptions): ImportContents {
  const findReader = (columns: string[]) => TABLE_READERS.find(({ canRead }) => canRead(columns));
  const table = findTable(text, (columns) => findReader(columns) !== undefined);
  const reader = table && findReader(table.columns);
  if (!reader) throw new ImportError('unrecognised');
  const collector = createCollector(today);
  reader.read(table, collector, dateOrder);
  return collector.getContents(reader.source);
}

/** Recognises a file by its content. Throws `ImportError` or `AmbiguousDatesError`. */
export function readImportFile(bytes: Uint8Array, options: ReadOptions): ImportContents {
  assertFileSize(bytes.length);
  if (isArchive(bytes)) throw new ImportError('archive');
  const text = decodeText(bytes);
  if (text.trim() === '') throw new ImportError('empty');
  return isJsonText(text) ? readJsonText(text, options) : readTableText(text, options);
}
