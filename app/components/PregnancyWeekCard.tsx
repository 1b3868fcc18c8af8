import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import type { PregnancyProgress } from '../../core/pregnancy/pregnancy-progress';
import { getArticle } from '../content/articles/articles';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { SecondaryText, Text } from '../ui/Text';

function ArticleCard({ week }: { week: number }) {
  const navigation = useNavigation();
  const { title, summary, size } = getArticle(week);
  return (
    <Card onPress={() => navigation.navigate('Article', { week })}>
      <Row gap="md">
        <Stack gap="xs" fill>
          <Text variant="label" color="accent">
            This week
          </Text>
          <Text variant="heading">{title}</Text>
          <SecondaryText>{summary}</SecondaryText>
        </Stack>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      {size !== null && (
        <Row>
          <Icon icon={Ruler} color="accent" size={16} />
          <Text variant="small">{`Baby: ${size}`}</Text>
        </Row>
      )}
    </Card>
  );
}

function PostTermBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon={Phone}
      title="Call your midwife or doctor today"
      body="By these dates you have reached 42 weeks, so you and your baby need to be checked."
      actions={[
        {
          label: 'I’m no longer pregnant',
          variant: 'plain',
          onPress: () => navigation.navigate('EndPregnancy'),
        },
      ]}
    />
  );
}

export function PregnancyWeekCard({ pregnancy }: { pregnancy: PregnancyProgress }) {
  return pregnancy.isPastLastWeek ? <PostTermBanner /> : <ArticleCard week={pregnancy.week} />;
}
