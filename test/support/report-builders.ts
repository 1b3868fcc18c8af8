import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listCycleSpans } from '../../core/cycles/cycle-spans';
import { summarizeCycle } from '../../core/report/cycle-summary';
import { DEFAULT_REPORT_OPTIONS } from '../../core/report/report-log';
import { toDay } from '../../core/time/day';
import { buildFactTable } from './fact-builders';

/** A PdfContext, plus the summary of each cycle. */
export function buildReportContext(edits, todayDate, options = {}) {
  const facts = buildFactTable(edits);
  const today = toDay(todayDate);
  return {
    facts,
    today,
    options: { ...DEFAULT_REPORT_OPTIONS, ...options },
    readFont: (fileName) => readFile(path.join(__dirname, '../../assets/fonts', fileName)),
    cycles: listCycleSpans(facts).map((span) => summarizeCycle(facts, span, today)),
  };
}
