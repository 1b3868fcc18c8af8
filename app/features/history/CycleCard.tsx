import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { formatDay, formatDayRange } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/text';
import {
  describeUncountedCycle,
  formatConfirmation,
  formatPeriodLength,
} from '../../../core/report/cycle-figures';
import type { CycleSummary } from '../../../core/report/cycle-summary';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { CycleBar } from './CycleBar';

interface DetailProps {
  label: string;
  value: string;
  /** Fixed, so that the columns line up from card to card. */
  width: `${number}%`;
  warning?: string;
}

function Detail({ label, value, width, warning }: DetailProps) {
  return (
    <Stack gap="none" style={{ width: useIsLargeText() ? '100%' : width }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
      {warning !== undefined && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
    </Stack>
  );
}

export function CycleCard({
  cycle,
  scaleDayCount,
}: {
  cycle: CycleSummary;
  scaleDayCount: number;
}) {
  const navigation = useNavigation();
  const { window, ovulation } = cycle;
  const isOpen = cycle.end === null;
  const remark = isOpen ? null : describeUncountedCycle(cycle);
  return (
    <Card onPress={() => navigation.navigate('CycleReport', { cycleStart: cycle.start })}>
      <Stack gap="xs">
        <Row gap="xs">
          <Row justify="space-between" gap="xs" fill wrap>
            <Text variant="heading">
              {isOpen ? 'Current cycle' : formatCount(cycle.length, 'day')}
            </Text>
            <SecondaryText>
              {isOpen ? `Day ${cycle.length}` : formatDayRange(cycle.days, 'withYear')}
            </SecondaryText>
          </Row>
          <Icon icon={ChevronRight} size={18} />
        </Row>
        {remark !== null && <SecondaryText>{remark}</SecondaryText>}
        <CycleBar cycle={cycle} scaleDayCount={scaleDayCount} />
      </Stack>
      <Row gap="none" align="flex-start" wrap>
        <Detail label="Period" value={formatPeriodLength(cycle)} width="25.5%" />
        {window && (
          <Detail
            label="Fertile window"
            value={cycle.isWindowOpen ? `Since ${formatDay(window.first)}` : formatDayRange(window)}
            width="42%"
          />
        )}
        {ovulation && (
          <Detail
            label="Ovulation"
            value={formatDay(ovulation.day)}
            warning={ovulation.isConfirmed ? undefined : formatConfirmation(ovulation)}
            width="32%"
          />
        )}
      </Row>
    </Card>
  );
}
