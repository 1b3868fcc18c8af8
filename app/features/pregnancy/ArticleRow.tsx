import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { formatDayRange } from '../../../core/format/dates';
import { getWeekDays, type PregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import type { Article } from '../../content/articles/article';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/use-colors';

const BADGE_SIZE = 38;

interface ArticleRowProps {
  article: Article;
  pregnancy: PregnancyProgress;
}

export function ArticleRow({ article: { week, title }, pregnancy }: ArticleRowProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const isCurrent = week === pregnancy.week;
  const dates = isCurrent
    ? 'This week'
    : formatDayRange(getWeekDays(pregnancy.gestationStart, week));
  return (
    <Touchable
      aria-label={`Week ${week}, ${title}, ${dates}`}
      onPress={() => navigation.navigate('Article', { week })}
      style={styles.row}
    >
      <View
        style={[
          styles.badge,
          week < pregnancy.week && { backgroundColor: colors.accentTint },
          isCurrent && { backgroundColor: colors.accent },
          week > pregnancy.week && { borderWidth: 1, borderColor: colors.fertile },
        ]}
      >
        <Text variant="label" color={isCurrent ? 'onAccent' : 'accent'}>
          {week}
        </Text>
      </View>
      <Stack gap="none" fill>
        <Text variant={isCurrent ? 'bodyStrong' : 'body'}>{title}</Text>
        <SecondaryText>{dates}</SecondaryText>
      </Stack>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
