import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Circle } from 'react-native-svg';
import { getCycleTimeline, mergeTimelines, predictTimeline } from '../../../core/calendar/timeline';
import type { Fertility, Outlook } from '../../../core/fertility/outlook';
import { isInRange } from '../../../core/time/day';
import { StatusReason } from '../../components/StatusReason';
import { FERTILITY_LABELS, STATUS_QUALIFIERS } from '../../content/status-text';
import { useFacts, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { RingFrame } from '../../ui/RingFrame';
import { SecondaryText, Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';
import { CycleRing } from './CycleRing';
import { RingLegend } from './RingLegend';

const DISC_RADIUS = 101;

const STATUS_PAINTS: Record<Fertility, { disc: ColorName; text: ColorName }> = {
  not_fertile: { disc: 'surface', text: 'text' },
  unknown: { disc: 'surface', text: 'text' },
  fertile: { disc: 'accentTint', text: 'accent' },
  peak: { disc: 'accentTint', text: 'accent' },
};

export function CycleHero({ outlook }: { outlook: Outlook }) {
  const navigation = useNavigation();
  const colors = useColors();
  const facts = useFacts();
  const today = useToday();
  const { fertility, reason, nextPeriod } = outlook;
  const paint = STATUS_PAINTS[fertility];

  const cycle = {
    first: outlook.cycle.start,
    last: Math.max(today, (nextPeriod?.day ?? today) - 1),
  };
  const timeline = mergeTimelines([
    getCycleTimeline(facts, outlook.cycle, today),
    predictTimeline(facts, today),
  ]);
  const phases = timeline.phases.filter((phase) => isInRange(phase.first, cycle));

  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <RingFrame
          drawing={
            <>
              <Circle r={DISC_RADIUS} fill={colors[paint.disc]} />
              <CycleRing cycle={cycle} phases={phases} today={today} />
            </>
          }
        >
          <Text variant="label" color="textMuted">{`Cycle day ${outlook.cycleDay}`}</Text>
          <Text role="heading" variant="hero" color={paint.text}>
            {FERTILITY_LABELS[fertility]}
          </Text>
          <SecondaryText align="center">{STATUS_QUALIFIERS[reason.code]}</SecondaryText>
        </RingFrame>
        <RingLegend />
      </Stack>
      <StatusReason outlook={outlook} />
      <Row justify="center" wrap>
        <Button
          size="small"
          icon={Plus}
          label="Log today"
          onPress={() => navigation.navigate('Log', { day: today })}
        />
        <Button
          size="small"
          variant="secondary"
          label="Why this status?"
          onPress={() => navigation.navigate('StatusDetail')}
        />
      </Row>
    </Stack>
  );
}
