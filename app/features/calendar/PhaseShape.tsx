import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Phase } from '../../../core/calendar/timeline';
import { RADIUS, type ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

export type PhaseType = Pick<Phase, 'kind' | 'isPredicted'>;

interface PhasePaint {
  text: ColorName;
  border: ColorName;
  fill?: ColorName;
  style?: ViewStyle;
}

const ACTUAL_PAINTS: Record<Phase['kind'], PhasePaint> = {
  period: { text: 'onPeriod', border: 'period', fill: 'period' },
  fertile: { text: 'accent', border: 'fertile', fill: 'accentTint' },
  peak: { text: 'onAccent', border: 'accent', fill: 'accent' },
};

const PREDICTED_PAINTS: Record<Phase['kind'], PhasePaint> = {
  period: { text: 'period', border: 'period', style: { borderStyle: 'dashed' } },
  fertile: { text: 'accent', border: 'accent', style: { borderStyle: 'dashed' } },
  peak: { text: 'accent', border: 'accent', fill: 'accentTint', style: { borderWidth: 2 } },
};

export function getPhasePaint({ kind, isPredicted }: PhaseType): PhasePaint {
  return (isPredicted ? PREDICTED_PAINTS : ACTUAL_PAINTS)[kind];
}

interface PhaseShapeProps {
  phase: PhaseType;
  /** The size and position. */
  style: StyleProp<ViewStyle>;
}

/** A pill in the paint of `phase`: a band across days, a circle on one day, or a legend swatch. */
export function PhaseShape({ phase, style }: PhaseShapeProps) {
  const colors = useColors();
  const paint = getPhasePaint(phase);
  return (
    <View
      style={[
        { borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors[paint.border] },
        paint.fill && { backgroundColor: colors[paint.fill] },
        paint.style,
        style,
      ]}
    />
  );
}
