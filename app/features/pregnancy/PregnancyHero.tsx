import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatCountdown,
  formatGestationalAge,
  TRIMESTER_LABELS,
} from '../../../core/format/pregnancy';
import type { PregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ArticleCard } from './ArticleCard';
import { PostTermBanner } from './PostTermBanner';
import { WarningSignsLink } from './WarningSignsLink';
import { WeekRing } from './WeekRing';

/** Above this system text scale, the week no longer fits inside the ring. */
const MAX_INSET_FONT_SCALE = 1.35;

/** Takes the place of the cycle ring on Today. */
export function PregnancyHero({ pregnancy }: { pregnancy: PregnancyProgress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="xl">
      <Stack align="center">
        <Stack align="center">
          <View aria-hidden>
            <WeekRing week={pregnancy.week} />
          </View>
          <Stack
            accessible
            gap="xxs"
            align="center"
            justify="center"
            style={fontScale <= MAX_INSET_FONT_SCALE && StyleSheet.absoluteFill}
          >
            <Text variant="small" color="textMuted">
              {TRIMESTER_LABELS[pregnancy.trimester]}
            </Text>
            <Text role="heading" variant="hero">{`Week ${pregnancy.week}`}</Text>
            <Text variant="bodyStrong">{formatGestationalAge(pregnancy.gestationalAge)}</Text>
          </Stack>
        </Stack>
        <Text color="textMuted" align="center">
          {formatCountdown(pregnancy.daysUntilDue)}
        </Text>
      </Stack>
      <Stack>
        {pregnancy.isPastLastWeek ? <PostTermBanner /> : <ArticleCard week={pregnancy.week} />}
        <WarningSignsLink />
      </Stack>
    </Stack>
  );
}
