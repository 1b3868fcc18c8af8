import type { FactEdit, FactValue } from '../facts/fact';
import { toIsoDate, type Day } from '../time/day';
import type { Instant } from '../time/zone';

export type ReportFormat = FactValue<'reportExport'>['format'];

export const MIME_TYPES: Record<ReportFormat, string> = { pdf: 'application/pdf', csv: 'text/csv' };

export interface ReportFile {
  /** The file name shows in the share sheet and in mail, so it never mentions a pregnancy. */
  subject: 'cycle' | 'summary';
  /** The first day that the report covers. */
  start: Day;
  format: ReportFormat;
}

export function getReportFileName({ subject, start, format }: ReportFile): string {
  return `morrow-${subject}-${toIsoDate(start)}.${format}`;
}

export function createReportExportEdits(
  { start, format }: ReportFile,
  createdAt: Instant,
): FactEdit[] {
  const cycleStartDate = toIsoDate(start);
  const id = `${cycleStartDate}/${format}-${createdAt}`;
  return [{ kind: 'reportExport', id, value: { cycleStartDate, format, createdAt } }];
}
