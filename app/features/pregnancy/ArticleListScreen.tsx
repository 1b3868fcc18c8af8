import { useState } from 'react';
import { formatDayRange } from '../../../core/format/dates';
import type { PregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import { getWeekDays } from '../../../core/pregnancy/weekly-trend';
import { ARTICLES_BY_TRIMESTER } from '../../content/articles/articles';
import type { MainScreenProps } from '../../navigation/routes';
import { DetailScreen } from '../../ui/DetailScreen';
import { ListRow, ListSection } from '../../ui/list';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PregnancyOffScreen } from './PregnancyOffScreen';
import { usePregnancy } from './use-pregnancy';

const TRIMESTER_OPTIONS: Option<PregnancyProgress['trimester']>[] = [
  { value: 1, label: 'First' },
  { value: 2, label: 'Second' },
  { value: 3, label: 'Third' },
];

export function ArticleListScreen({ navigation }: MainScreenProps<'ArticleList'>) {
  const pregnancy = usePregnancy();
  const [trimester, setTrimester] = useState(pregnancy?.trimester ?? 1);
  if (!pregnancy) return <PregnancyOffScreen />;

  const formatWeekDates = (week: number) =>
    week === pregnancy.week
      ? 'This week'
      : formatDayRange(getWeekDays(pregnancy.gestationStart, week));

  return (
    <DetailScreen title="All weeks" subtitle="Look back or read ahead, a trimester at a time.">
      <SegmentedControl
        label="Trimester"
        options={TRIMESTER_OPTIONS}
        value={trimester}
        onChange={setTrimester}
      />
      <ListSection>
        {ARTICLES_BY_TRIMESTER[trimester].map(({ week, title }) => (
          <ListRow
            key={week}
            label={title}
            description={`Week ${week} · ${formatWeekDates(week)}`}
            onPress={() => navigation.navigate('Article', { week })}
          />
        ))}
      </ListSection>
    </DetailScreen>
  );
}
