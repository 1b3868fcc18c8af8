import { useState } from 'react';
import type { PregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import { ARTICLES_BY_TRIMESTER } from '../../content/articles/articles';
import { usePregnancy } from '../../state/hooks';
import { DetailScreen } from '../../ui/DetailScreen';
import { ListSection } from '../../ui/list';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ArticleRow } from './ArticleRow';
import { PregnancyOffScreen } from './PregnancyOffScreen';

const TRIMESTER_OPTIONS: Option<PregnancyProgress['trimester']>[] = [
  { value: 1, label: 'First' },
  { value: 2, label: 'Second' },
  { value: 3, label: 'Third' },
];

export function ArticleListScreen() {
  const pregnancy = usePregnancy();
  const [trimester, setTrimester] = useState(pregnancy?.trimester ?? 1);
  if (!pregnancy) return <PregnancyOffScreen />;

  return (
    <DetailScreen title="All weeks" subtitle="Look back or read ahead, a trimester at a time.">
      <SegmentedControl
        label="Trimester"
        options={TRIMESTER_OPTIONS}
        value={trimester}
        onChange={setTrimester}
      />
      <ListSection>
        {ARTICLES_BY_TRIMESTER[trimester].map((article) => (
          <ArticleRow key={article.week} article={article} pregnancy={pregnancy} />
        ))}
      </ListSection>
    </DetailScreen>
  );
}
