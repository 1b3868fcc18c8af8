import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo } from 'react';
import type { CycleSpan } from '../../../core/cycles/cycle';
import { createCycleExclusionEdits } from '../../../core/cycles/cycle-edits';
import { isCountableCycle } from '../../../core/cycles/cycle-length';
import { findCycleSpan } from '../../../core/cycles/cycle-spans';
import { formatDayRange } from '../../../core/format/dates';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { createCycleCsv } from '../../../core/report/cycle-csv';
import { listCycleFigures } from '../../../core/report/cycle-figures';
import { summarizeCycle } from '../../../core/report/cycle-summary';
import { ExportFailureBanner } from '../../components/ExportFailureBanner';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { ListSection, SwitchRow } from '../../ui/list';
import { SecondaryText } from '../../ui/Text';
import { FigureTiles } from '../../ui/tiles';
import { CycleCharts } from './CycleCharts';
import { NightTable } from './NightTable';
import { ReportOptionsSection } from './ReportOptionsSection';
import { useReportExport } from './use-report-export';

function CycleExclusionSwitch({ span }: { span: CycleSpan }) {
  const saveEdits = useSaveEdits();
  if (!isCountableCycle(span)) return null;
  return (
    <ListSection>
      <SwitchRow
        label="Leave out of my averages"
        description="For a cycle that wasn’t typical. Forecasts will ignore it."
        isOn={span.isExcluded}
        onChange={(isExcluded) => saveEdits(createCycleExclusionEdits(span.start, isExcluded))}
      />
    </ListSection>
  );
}

function CycleReport({ span }: { span: CycleSpan }) {
  const facts = useFacts();
  const today = useToday();
  const cycle = useMemo(() => summarizeCycle(facts, span, today), [facts, span, today]);
  const { options, setOptions, pendingFormat, hasFailed, exportReport } = useReportExport();

  function exportPdf() {
    return exportReport({ subject: 'cycle', start: span.start, format: 'pdf' }, async (context) => {
      // The PDF libraries are large, so they load on first use and not at launch.
      const { createCyclePdf } = await import('../../../core/report/pdf/cycle-pdf');
      return createCyclePdf(context, cycle);
    });
  }

  function exportCsv() {
    return exportReport({ subject: 'cycle', start: span.start, format: 'csv' }, () =>
      createCycleCsv(facts, cycle, options),
    );
  }

  const footer = (
    <Stack gap="sm">
      {hasFailed && <ExportFailureBanner />}
      <Row>
        <Stack fill>
          <Button
            variant="secondary"
            label="Export CSV"
            isLoading={pendingFormat === 'csv'}
            onPress={exportCsv}
          />
        </Stack>
        <Stack fill>
          <Button label="Export PDF" isLoading={pendingFormat === 'pdf'} onPress={exportPdf} />
        </Stack>
      </Row>
    </Stack>
  );

  return (
    <DetailScreen
      title="Cycle report"
      subtitle={formatDayRange(cycle.days, 'withYear')}
      footer={footer}
    >
      <Stack>
        <FigureTiles figures={listCycleFigures(facts, cycle)} />
        <CycleExclusionSwitch span={span} />
      </Stack>
      <CycleCharts span={span} />
      <NightTable days={cycle.days} />
      <ReportOptionsSection value={options} onChange={setOptions} />
      <SecondaryText>{MEDICAL_NOTE}</SecondaryText>
    </DetailScreen>
  );
}

export function CycleReportScreen({ route }: MainScreenProps<'CycleReport'>) {
  const span = findCycleSpan(useFacts(), route.params.cycleStart);
  if (span) return <CycleReport key={span.start} span={span} />;
  return (
    <DetailScreen title="Cycle report">
      <EmptyState
        icon={CalendarX}
        title="This cycle has changed"
        body="Its period was moved or removed. Go back to choose a cycle again."
      />
    </DetailScreen>
  );
}
