import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import FileText from 'lucide-react-native/icons/file-text';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { formatDay } from '../../../core/format/dates';
import { usePregnancy } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { ArticleCard } from './ArticleCard';
import { PostTermBanner } from './PostTermBanner';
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
        {pregnancy.isPastLastWeek ? <PostTermBanner /> : <ArticleCard week={pregnancy.week} />}
        <ListSection>
          <ListRow
            icon={Stethoscope}
            label="Urgent warning signs"
            onPress={() => navigation.navigate('WarningSigns')}
          />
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
