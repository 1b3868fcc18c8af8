import { StyleSheet, View } from 'react-native';
import type { Phase } from '../../../core/calendar/timeline';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

/** Two digits at this scale fill the bead. Day Detail shows the same facts at any text size. */
export const MAX_GRID_FONT_SCALE = 1.4;

export type BeadPhase = Pick<Phase, 'kind' | 'isPredicted'>;

interface BeadLook {
  text: ColorName;
  fill?: ColorName;
  border?: { color: ColorName; width: number; style: 'solid' | 'dashed' };
}

const ACTUAL_LOOKS: Record<Phase['kind'], BeadLook> = {
  period: { text: 'onPeriod', fill: 'period' },
  fertile: {
    text: 'accent',
    fill: 'accentTint',
    border: { color: 'fertile', width: 1, style: 'solid' },
  },
  peak: { text: 'onAccent', fill: 'accent' },
};

const PREDICTED_LOOKS: Record<Phase['kind'], BeadLook> = {
  period: { text: 'period', border: { color: 'period', width: 1, style: 'dashed' } },
  fertile: { text: 'accent', border: { color: 'accent', width: 1, style: 'dashed' } },
  peak: { text: 'accent', border: { color: 'accent', width: 2, style: 'solid' } },
};

function getBeadLook(phase: BeadPhase | null): BeadLook {
  if (!phase) return { text: 'text' };
  return (phase.isPredicted ? PREDICTED_LOOKS : ACTUAL_LOOKS)[phase.kind];
}

interface DayBeadProps {
  phase: BeadPhase | null;
  size: number;
  label?: number;
  isBold?: boolean;
}

export function DayBead({ phase, size, label, isBold }: DayBeadProps) {
  const colors = useColors();
  const { text, fill, border } = getBeadLook(phase);
  return (
    <View
      style={[
        styles.bead,
        { width: size, height: size, borderRadius: size / 2 },
        fill && { backgroundColor: colors[fill] },
        border && {
          borderColor: colors[border.color],
          borderWidth: border.width,
          borderStyle: border.style,
        },
      ]}
    >
      {label !== undefined && (
        <Text
          variant={isBold ? 'bodyStrong' : 'body'}
          color={text}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bead: { alignItems: 'center', justifyContent: 'center' } });
