import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { createBackupFile } from '../../../core/backup/backup-file';
import { listAllFacts } from '../../../core/facts/fact-table';
import { summarizeEdits } from '../../../core/import/summary';
import { ExportFailureBanner } from '../../components/ExportFailureBanner';
import { usePorts } from '../../ports/ports-context';
import { useFacts, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { Stack } from '../../ui/layout';
import { ContentsSummary } from './ContentsSummary';

type ExportStatus = 'idle' | 'sharing' | 'shared' | 'cancelled' | 'failed';

export function ExportScreen() {
  const { files } = usePorts();
  const facts = useFacts();
  const today = useToday();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const summary = useMemo(
    () => summarizeEdits(listAllFacts(facts).filter(({ value }) => value !== null)),
    [facts],
  );

  async function exportData(): Promise<void> {
    setStatus('sharing');
    try {
      setStatus(await files.shareFile(createBackupFile(facts, today)));
    } catch {
      setStatus('failed');
    }
  }

  return (
    <DetailScreen
      title="Export your data"
      subtitle="Every night, entry and setting in one file that is yours to keep. Import restores it, in this account or a new one."
      footer={
        <Stack aria-live="polite">
          {status === 'failed' && <ExportFailureBanner />}
          {status === 'shared' && <Banner icon={Check} title="Your data was exported" />}
          <Button
            icon={Share}
            label="Export everything"
            isLoading={status === 'sharing'}
            onPress={exportData}
          />
        </Stack>
      }
    >
      <Banner
        tone="warning"
        icon={LockOpen}
        title="Keep the file somewhere private"
        body="It has no password, so anyone who has it can read it, including your notes."
      />
      <ContentsSummary
        summary={summary}
        footnote="The file is JSON, which other software can read too."
      />
    </DetailScreen>
  );
}
