import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { AmbiguousDatesError } from '../core/import/date-parser';
import { DATE_ORDERS } from '../core/import/dates';
import { assertFileSize, readImportFile } from '../core/import/read-file';
import { getLocalDay } from '../core/time/zone';
import { formatImportPreview } from './import-preview-format';

const USAGE = `Usage: npm run -s import:preview -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

function printPreview(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [file, ...extraArguments] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (file === undefined || extraArguments.length > 0 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }

  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  assertFileSize(statSync(path).size);
  const today = getLocalDay(Date.now(), 'system');
  const contents = readImportFile(readFileSync(path), { today, dateOrder });
  console.log(JSON.stringify(formatImportPreview(contents), null, 2));
}

function describeError(error: unknown): string {
  if (!(error instanceof AmbiguousDatesError))
    return error instanceof Error ? error.message : String(error);
  const flags = error.question.choices.map(
    ({ order, date }) => `--date-order ${order} (${date ?? 'skips it'})`,
  );
  return `${error.message} Pass ${flags.join(' or ')}.`;
}

try {
  printPreview();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
