import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { ExportFailureBanner } from '../../components/ExportFailureBanner';
import { useFacts, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { OptionCards } from '../../ui/OptionCards';
import { Section } from '../../ui/Section';
import { SecondaryText } from '../../ui/Text';
import { FigureTiles } from '../../ui/tiles';
import { ReportOptionsSection } from './ReportOptionsSection';
import { listSummaryChoices } from './summary-choices';
import { useReportExport } from './use-report-export';

const TITLE = 'For your clinician';

export function ClinicianSummaryScreen() {
  const navigation = useNavigation();
  const { options, setOptions, pendingFormat, hasFailed, exportReport } = useReportExport();
  const [selectedValue, setSelectedValue] = useState<string | null>(null);
  const choices = listSummaryChoices(useFacts(), useToday());
  const choice =
    choices.find(({ value }) => value === selectedValue) ??
    choices.find(({ isDefault }) => isDefault) ??
    choices[0];

  if (!choice) {
    return (
      <DetailScreen title={TITLE}>
        <EmptyState
          icon={FileText}
          title="Nothing to summarise yet"
          body="A summary needs one finished cycle. If you know the dates of earlier periods, you can add them now."
          action={{ label: 'Add a past period', onPress: () => navigation.navigate('LogPeriod') }}
        />
      </DetailScreen>
    );
  }

  const footer = (
    <Stack gap="sm">
      {hasFailed && <ExportFailureBanner />}
      <Button
        label="Export PDF"
        isLoading={pendingFormat !== null}
        onPress={() =>
          exportReport({ subject: 'summary', start: choice.start, format: 'pdf' }, choice.createPdf)
        }
      />
    </Stack>
  );

  return (
    <DetailScreen
      title={TITLE}
      subtitle="One PDF to bring or send, with the essentials on its first page."
      footer={footer}
    >
      <OptionCards
        label="What to summarise"
        options={choices}
        value={choice.value}
        onChange={setSelectedValue}
      />
      <ReportOptionsSection value={options} onChange={setOptions} />
      <Section title="On the first page">
        <FigureTiles figures={choice.listFigures()} />
      </Section>
      <SecondaryText>{MEDICAL_NOTE}</SecondaryText>
    </DetailScreen>
  );
}
