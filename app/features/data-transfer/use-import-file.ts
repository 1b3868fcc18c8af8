import { useState } from 'react';
import type { ImportContents } from '../../../core/import/collector';
import { AmbiguousDatesError, type DateOrderQuestion } from '../../../core/import/date-parser';
import type { DateOrder } from '../../../core/import/dates';
import { ImportError } from '../../../core/import/import-error';
import { assertFileSize, readImportFile } from '../../../core/import/read-file';
import type { PickedFile } from '../../ports/files';
import { usePorts } from '../../ports/ports-context';
import { useToday } from '../../state/hooks';

type FileState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; error: ImportError }
  | { status: 'ambiguous'; file: PickedFile; question: DateOrderQuestion }
  | { status: 'read'; contents: ImportContents };

/** Picks and reads a file. It saves nothing. */
export function useImportFile() {
  const { files } = usePorts();
  const today = useToday();
  const [state, setState] = useState<FileState>({ status: 'idle' });

  function clearFile(): void {
    setState({ status: 'idle' });
  }

  function showFailure(cause: unknown): void {
    const error = cause instanceof ImportError ? cause : new ImportError('read_failed');
    setState({ status: 'failed', error });
  }

  async function readFile(file: PickedFile, dateOrder?: DateOrder): Promise<void> {
    setState({ status: 'reading' });
    try {
      assertFileSize(file.sizeBytes);
      const contents = readImportFile(await file.readBytes(), { today, dateOrder });
      setState({ status: 'read', contents });
    } catch (error) {
      if (!(error instanceof AmbiguousDatesError)) return showFailure(error);
      setState({ status: 'ambiguous', file, question: error.question });
    }
  }

  async function pickFile(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const file = await files.pickFile();
      if (file) await readFile(file);
      else clearFile();
    } catch (error) {
      showFailure(error);
    }
  }

  return { state, pickFile, readFile, clearFile };
}
