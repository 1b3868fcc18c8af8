import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ruler from 'lucide-react-native/icons/ruler';
import { capitalizeText } from '../../../core/format/text';
import { MAX_PREGNANCY_WEEK } from '../../../core/pregnancy/pregnancy-progress';
import { getArticle } from '../../content/articles/articles';
import type { MainScreenProps } from '../../navigation/routes';
import { usePregnancy } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailScreen } from '../../ui/DetailScreen';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { SecondaryText, Text } from '../../ui/Text';
import { PregnancyOffScreen } from './PregnancyOffScreen';
import { ReviewNote } from './ReviewNote';

export function ArticleScreen({ navigation, route }: MainScreenProps<'Article'>) {
  const pregnancy = usePregnancy();
  if (!pregnancy) return <PregnancyOffScreen />;

  const { week } = route.params;
  const article = getArticle(week);

  const footer = (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        isRepeatable
        isFilled
        isDisabled={week === 1}
        onPress={() => navigation.setParams({ week: week - 1 })}
      />
      <Button
        variant="plain"
        size="small"
        label="All weeks"
        onPress={() => navigation.popTo('ArticleList')}
      />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        isRepeatable
        isFilled
        isDisabled={week === MAX_PREGNANCY_WEEK}
        onPress={() => navigation.setParams({ week: week + 1 })}
      />
    </Row>
  );

  return (
    // The key resets the scroll position for each article.
    <DetailScreen key={week} footer={footer}>
      <Stack gap="sm">
        <Text variant="label" color="accent">
          {`Week ${week} · ${week - 1}w 0d to ${week - 1}w 6d`}
        </Text>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <Text color="textMuted">{article.summary}</Text>
      </Stack>
      {article.size !== null && (
        <Card>
          <Row gap="md">
            <Icon icon={Ruler} color="accent" size={24} />
            <Stack gap="none" fill>
              <SecondaryText>An average baby this week</SecondaryText>
              <Text variant="bodyStrong">{capitalizeText(article.size)}</Text>
            </Stack>
          </Row>
        </Card>
      )}
      <Section title="Your body">
        <Text>{article.body}</Text>
      </Section>
      <Section title="Your baby">
        <Text>{article.baby}</Text>
      </Section>
      <Section title="What your bracelet may show">
        <Text>{article.bracelet}</Text>
      </Section>
      <Section title="Ask your midwife or doctor">
        <ListSection>
          {article.questions.map((question) => (
            <ListRow key={question} icon={MessageCircle} label={question} />
          ))}
        </ListSection>
      </Section>
      <ReviewNote />
    </DetailScreen>
  );
}
