import { StyleSheet, View } from 'react-native';
import {
  formatCountdown,
  formatPregnancyWeek,
  TRIMESTER_LABELS,
} from '../../../core/format/pregnancy';
import { formatCount } from '../../../core/format/text';
import {
  TERM_WEEK_COUNT,
  type PregnancyProgress,
} from '../../../core/pregnancy/pregnancy-progress';
import { ARTICLES_BY_TRIMESTER } from '../../content/articles/articles';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

/** The week numbers of each trimester, up to the due date. */
const TRIMESTER_WEEKS = Object.values(ARTICLES_BY_TRIMESTER).map((articles) =>
  articles.map(({ week }) => week).filter((week) => week <= TERM_WEEK_COUNT),
);

function WeekTrack({ currentWeek }: { currentWeek: number }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap="md">
      {TRIMESTER_WEEKS.map((weeks, index) => (
        <Row key={index} gap="none" justify="space-between" style={{ flex: weeks.length }}>
          {weeks.map((week) => (
            <View
              key={week}
              style={[
                styles.mark,
                week < currentWeek && styles.pastMark,
                week === currentWeek && styles.currentMark,
                { backgroundColor: week <= currentWeek ? colors.accent : colors.fertile },
              ]}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}

export function ProgressCard({ pregnancy }: { pregnancy: PregnancyProgress }) {
  const colors = useColors();
  const { weeks, days } = pregnancy.gestationalAge;
  return (
    <Card style={{ backgroundColor: colors.accentTint, borderColor: colors.accentTint }}>
      <Stack gap="xxs">
        <Text role="heading" variant="figure">
          {formatPregnancyWeek(pregnancy)}
        </Text>
        <SecondaryText>
          {`Clinicians say ${formatCount(weeks, 'week')} and ${formatCount(days, 'day')}.`}
        </SecondaryText>
      </Stack>
      <WeekTrack currentWeek={pregnancy.week} />
      <Row justify="space-between" wrap style={styles.footer}>
        <Text variant="label">{TRIMESTER_LABELS[pregnancy.trimester]}</Text>
        <Text variant="small">{formatCountdown(pregnancy.daysUntilDue)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { width: SPACE.xs, height: SPACE.xs, borderRadius: RADIUS.pill },
  pastMark: { height: SPACE.lg },
  currentMark: { height: SPACE.xxl },
  footer: { rowGap: 0 },
});
