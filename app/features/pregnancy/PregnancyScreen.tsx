import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import FileText from 'lucide-react-native/icons/file-text';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { formatDay } from '../../../core/format/dates';
import { PregnancyWeekCard } from '../../components/PregnancyWeekCard';
import { WarningSignsRow } from '../../components/WarningSignsRow';
import { usePregnancy } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { ProgressCard } from './ProgressCard';
import { WeeklyTrends } from './WeeklyTrends';

export function PregnancyScreen() {
  const navigation = useNavigation();
  const pregnancy = usePregnancy();
  if (!pregnancy) return null;
  return (
    <Screen title="Pregnancy">
      <Stack>
        <ProgressCard pregnancy={pregnancy} />
        <PregnancyWeekCard pregnancy={pregnancy} />
        <ListSection>
          <WarningSignsRow />
          <ListRow
            icon={CalendarHeart}
            label="Due date"
            value={formatDay(pregnancy.dueDay, 'withYear')}
            onPress={() => navigation.navigate('DueDate')}
          />
          <ListRow
            icon={BookOpen}
            label="All weeks"
            onPress={() => navigation.navigate('ArticleList')}
          />
        </ListSection>
      </Stack>
      <WeeklyTrends pregnancy={pregnancy} />
      <ListSection>
        <ListRow
          icon={FileText}
          label="Summary for your clinician"
          onPress={() => navigation.navigate('ClinicianSummary')}
        />
        <ListRow
          icon={Rows3}
          label="Past cycles"
          onPress={() => navigation.navigate('CycleHistory')}
        />
      </ListSection>
      <Button
        variant="plain"
        label="End pregnancy mode"
        onPress={() => navigation.navigate('EndPregnancy')}
      />
    </Screen>
  );
}
