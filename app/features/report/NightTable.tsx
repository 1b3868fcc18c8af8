import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSetting } from '../../../core/facts/settings';
import { formatDay } from '../../../core/format/dates';
import { listNightSummaries, type NightSummary } from '../../../core/nights/night-summary';
import { isUsableNight } from '../../../core/nights/nights';
import { listNightColumns, type NightColumn } from '../../../core/report/night-table';
import type { DayRange } from '../../../core/time/day';
import { useFacts } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { SecondaryText, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

const INITIAL_ROW_COUNT = 7;
const ROW_COUNT_STEP = 50;
const COLUMN_WIDTH = 72;

function describeRow(summary: NightSummary, columns: NightColumn[]): string {
  const cells = columns.map(
    ({ label, unit, formatCell }) => `${label} ${formatCell(summary)} ${unit}`,
  );
  const remark = isUsableNight(summary.night) ? '' : ', not counted';
  return `${formatDay(summary.night.day, 'long')}${remark}: ${cells.join(', ')}`;
}

/** The dates stay in view while the readings scroll sideways. */
export const NightTable = memo(function NightTable({ days }: { days: DayRange }) {
  const colors = useColors();
  const facts = useFacts();
  const { fontScale } = useWindowDimensions();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const summaries = listNightSummaries(facts, days);
  if (summaries.length === 0) return null;

  const rows = summaries.slice(0, rowCount);
  const columns = listNightColumns(getSetting(facts, 'temperatureUnit'));
  const cellStyle = { width: COLUMN_WIDTH * fontScale };
  const rowStyle = [styles.row, { borderColor: colors.border }];
  return (
    <Section title="Night by night">
      <Card style={styles.card}>
        <Row gap="none" align="flex-end">
          <View aria-hidden>
            {rows.map(({ night }) => (
              <View key={night.day} style={[rowStyle, styles.date]}>
                <Text variant="label">{`${formatDay(night.day)}${isUsableNight(night) ? '' : ' *'}`}</Text>
              </View>
            ))}
          </View>
          <ScrollView horizontal tabIndex={0} role="group" aria-label="Nightly readings">
            <View>
              <Row aria-hidden gap="none" style={styles.header}>
                {columns.map(({ label, unit }) => (
                  <Text
                    key={label}
                    variant="caption"
                    color="textMuted"
                    align="right"
                    style={cellStyle}
                  >
                    {`${label}\n${unit}`}
                  </Text>
                ))}
              </Row>
              <View role="list">
                {rows.map((summary) => (
                  <Row
                    key={summary.night.day}
                    role="listitem"
                    accessible
                    aria-label={describeRow(summary, columns)}
                    gap="none"
                    style={rowStyle}
                  >
                    {columns.map(({ label, formatCell }) => (
                      <Text
                        key={label}
                        variant="small"
                        align="right"
                        numberOfLines={1}
                        style={cellStyle}
                      >
                        {formatCell(summary)}
                      </Text>
                    ))}
                  </Row>
                ))}
              </View>
            </View>
          </ScrollView>
        </Row>
        {rowCount < summaries.length && (
          <Button
            variant="plain"
            size="small"
            label="Show more nights"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </Card>
      <SecondaryText>
        Swipe the table to see all nine readings.
        {rows.some(({ night }) => !isUsableNight(night)) && ' A night marked * is not counted.'}
      </SecondaryText>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.none, paddingBottom: SPACE.sm },
  header: { paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm, borderTopWidth: StyleSheet.hairlineWidth },
  date: { paddingRight: SPACE.sm },
});
