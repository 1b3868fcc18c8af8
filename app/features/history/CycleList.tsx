import { memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { CycleSpan } from '../../../core/cycles/cycle';
import { isClosedCycle, listRecentCycles } from '../../../core/cycles/cycle-length';
import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import { getScaleDayCount } from '../../../core/report/cycle-bar';
import { summarizeCycle } from '../../../core/report/cycle-summary';
import { deriveTrackingState } from '../../../core/status/daily-status';
import { useFacts, useToday } from '../../state/hooks';
import { Stack } from '../../ui/layout';
import { SCREEN_MARGIN, SPACE } from '../../ui/theme';
import { CycleCard } from './CycleCard';
import { HistoryOverview } from './HistoryOverview';
import { UnloggedPeriodQuestion } from './UnloggedPeriodQuestion';

/** Each row derives its cycle when it mounts, so few are mounted at a time. */
const INITIAL_ROW_COUNT = 3;
const ROW_BATCH_SIZE = 5;
const WINDOW_SIZE_IN_SCREENS = 3;
/** One frame, so that the small window keeps up with a fast scroll. */
const BATCH_INTERVAL_MS = 16;

interface CycleRowProps {
  span: CycleSpan;
  scaleDayCount: number;
}

const CycleRow = memo(function CycleRow({ span, scaleDayCount }: CycleRowProps) {
  const cycle = summarizeCycle(useFacts(), span, useToday());
  return (
    <Stack gap="xs" style={styles.row}>
      <CycleCard cycle={cycle} scaleDayCount={scaleDayCount} />
      <UnloggedPeriodQuestion cycleStart={span.start} />
    </Stack>
  );
});

// FlatList renders its header again with every batch of rows.
const MemoizedHistoryOverview = memo(HistoryOverview);

export function CycleList() {
  const facts = useFacts();
  const today = useToday();
  const spans = listCycleSpans(facts);
  // During a pregnancy or a break, the open span is not a cycle that she is following.
  const showsOpenCycle = deriveTrackingState(facts, today).mode === 'cycle';
  const latestFirst = useMemo(
    () => spans.filter((span) => showsOpenCycle || isClosedCycle(span)).reverse(),
    [spans, showsOpenCycle],
  );
  const scaleDayCount = getScaleDayCount(listRecentCycles(facts, today));
  return (
    <FlatList
      data={latestFirst}
      keyExtractor={({ start }) => String(start)}
      renderItem={({ item }) => <CycleRow span={item} scaleDayCount={scaleDayCount} />}
      ListHeaderComponent={MemoizedHistoryOverview}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      windowSize={WINDOW_SIZE_IN_SCREENS}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACE.md },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACE.xl },
  row: { paddingTop: SPACE.md },
});
