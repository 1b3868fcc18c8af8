import { useState } from 'react';
import type { PdfContext } from '../../../core/report/pdf/report-document';
import {
  createReportExportEdits,
  getReportFileName,
  MIME_TYPES,
  type ReportFile,
  type ReportFormat,
} from '../../../core/report/report-export';
import { DEFAULT_REPORT_OPTIONS } from '../../../core/report/report-log';
import { usePorts } from '../../ports/ports-context';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';

export type CreateReportBytes = (context: PdfContext) => Uint8Array | Promise<Uint8Array>;

/** The options reset on every visit, so that notes and sex are never shared by a stale choice. */
export function useReportExport() {
  const { files, clock } = usePorts();
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const [pendingFormat, setPendingFormat] = useState<ReportFormat | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function exportReport(file: ReportFile, createBytes: CreateReportBytes): Promise<void> {
    if (pendingFormat !== null) return;
    setPendingFormat(file.format);
    setHasFailed(false);
    try {
      const readFont = (fileName: string) => files.readBundledFont(fileName);
      const bytes = await createBytes({ facts, today, options, readFont });
      const result = await files.shareFile({
        name: getReportFileName(file),
        mimeType: MIME_TYPES[file.format],
        bytes,
      });
      if (result === 'shared') saveEdits(createReportExportEdits(file, clock.now()));
    } catch {
      setHasFailed(true);
    } finally {
      setPendingFormat(null);
    }
  }

  return { options, setOptions, pendingFormat, hasFailed, exportReport };
}
