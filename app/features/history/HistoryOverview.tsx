import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import { listRecentCycles } from '../../../core/cycles/cycle-length';
import { listAverageFigures } from '../../../core/report/average-figures';
import { computeCycleStatistics } from '../../../core/report/cycle-statistics';
import { summarizeCycle } from '../../../core/report/cycle-summary';
import { useFacts, useToday } from '../../state/hooks';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { FigureTiles } from '../../ui/tiles';
import { CycleBarLegend } from './CycleBarLegend';

export function HistoryOverview() {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  const statistics = useMemo(() => {
    const cycles = listRecentCycles(facts, today).map((span) => summarizeCycle(facts, span, today));
    return computeCycleStatistics(cycles);
  }, [facts, today]);

  return (
    <Stack gap="xl">
      <Stack>
        {statistics.cycleCount > 0 && (
          <Stack gap="sm">
            <Text role="heading" variant="label" color="textMuted">
              Your averages
            </Text>
            <FigureTiles figures={listAverageFigures(statistics)} />
          </Stack>
        )}
        <ListSection>
          <ListRow
            icon={FileText}
            label="Summary for your clinician"
            onPress={() => navigation.navigate('ClinicianSummary')}
          />
        </ListSection>
      </Stack>
      <Section title="Your cycles">
        <CycleBarLegend />
      </Section>
    </Stack>
  );
}
