import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import { getArticle } from '../../content/articles/articles';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function ArticleCard({ week }: { week: number }) {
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
          <Text variant="small" color="textMuted">
            {summary}
          </Text>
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
