import { StyleSheet, View } from 'react-native';
import type { OvulationForecast } from '../../../core/fertility/outlook';
import { formatDay, formatDayRange } from '../../../core/format/dates';
import { isInRange, listDays, type Day } from '../../../core/time/day';
import { describeProbability } from '../../content/status-text';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

const CHART_HEIGHT = 72;
const MARGIN_DAYS = 4;

interface ConfidenceCardProps {
  forecast: OvulationForecast;
  cycleStart: Day;
}

function ProbabilityBars({ forecast: { range, probabilities }, cycleStart }: ConfidenceCardProps) {
  const colors = useColors();
  const visibleDays = { first: range.first - MARGIN_DAYS, last: range.last + MARGIN_DAYS };
  const maxProbability = Math.max(...probabilities, Number.EPSILON);
  return (
    <Stack aria-hidden gap="xs">
      <Row gap="xxs" align="flex-end" style={styles.chart}>
        {listDays(visibleDays).map((day) => {
          const height = (CHART_HEIGHT * (probabilities[day - cycleStart] ?? 0)) / maxProbability;
          const backgroundColor = isInRange(day, range) ? colors.accent : colors.border;
          return <View key={day} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </Row>
      <Row justify="space-between">
        {[visibleDays.first, visibleDays.last].map((day) => (
          <Text key={day} variant="caption" color="textMuted">
            {formatDay(day)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

export function ConfidenceCard({ forecast, cycleStart }: ConfidenceCardProps) {
  return (
    <>
      <Card>
        <Stack gap="xxs">
          <SecondaryText>The chance that today is one of your six fertile days</SecondaryText>
          <Text variant="figure">{describeProbability(forecast.fertileProbability)}</Text>
        </Stack>
      </Card>
      <Card>
        <Stack gap="xxs">
          <SecondaryText>Your likely days for ovulation</SecondaryText>
          <Text variant="figure">{formatDayRange(forecast.range)}</Text>
        </Stack>
        <ProbabilityBars forecast={forecast} cycleStart={cycleStart} />
        <SecondaryText>
          A taller bar is a likelier day. The range is meant to be right about 4 times in 5.
        </SecondaryText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: SPACE.xxs, borderRadius: SPACE.xs },
});
