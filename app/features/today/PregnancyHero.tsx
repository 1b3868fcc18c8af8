import {
  formatCountdown,
  formatGestationalAge,
  TRIMESTER_LABELS,
} from '../../../core/format/pregnancy';
import type { PregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import { PregnancyWeekCard } from '../../components/PregnancyWeekCard';
import { WarningSignsRow } from '../../components/WarningSignsRow';
import { Stack } from '../../ui/layout';
import { ListSection } from '../../ui/list';
import { SecondaryText, Text } from '../../ui/Text';
import { WeekRing } from './WeekRing';

export function PregnancyHero({ pregnancy }: { pregnancy: PregnancyProgress }) {
  return (
    <Stack gap="xl">
      <Stack>
        <WeekRing week={pregnancy.week}>
          <SecondaryText>{TRIMESTER_LABELS[pregnancy.trimester]}</SecondaryText>
          <Text role="heading" variant="hero">{`Week ${pregnancy.week}`}</Text>
          <Text variant="bodyStrong">{formatGestationalAge(pregnancy.gestationalAge)}</Text>
        </WeekRing>
        <Text color="textMuted" align="center">
          {formatCountdown(pregnancy.daysUntilDue)}
        </Text>
      </Stack>
      <Stack>
        <PregnancyWeekCard pregnancy={pregnancy} />
        <ListSection>
          <WarningSignsRow />
        </ListSection>
      </Stack>
    </Stack>
  );
}
