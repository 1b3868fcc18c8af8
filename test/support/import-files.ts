import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readImportFile } from '../../core/import/read-file';
import { toDay } from '../../core/time/day';
import { formatImportPreview } from '../../dev/import-preview-format';

export const IMPORT_TODAY = toDay('2026-05-10');

export function getFixturePath(fileName) {
  return path.join(__dirname, '../fixtures/import', fileName);
}

export function readFixture(fileName) {
  return readFileSync(getFixturePath(fileName), 'utf8');
}

/** `content` is text or bytes. */
export function readContents(content, dateOrder = undefined) {
  return readImportFile(new Uint8Array(Buffer.from(content)), { today: IMPORT_TODAY, dateOrder });
}

export function previewFile(content, dateOrder = undefined) {
  return formatImportPreview(readContents(content, dateOrder));
}
