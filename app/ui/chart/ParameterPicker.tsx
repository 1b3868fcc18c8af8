import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PARAMETERS, type ParameterId } from '../../../core/units/parameters';
import { Chip } from '../Chip';
import { SCREEN_MARGIN, SPACE } from '../theme';

/** The parameters that Today shows come first. */
const PICKER_ORDER: ParameterId[] = [
  'temperature',
  'pulse',
  'sleep',
  'sleepQuality',
  'stress',
  'hrv',
  'breathing',
  'movement',
  'heatLoss',
  'perfusion',
  'bioImpedance',
];

/** Leaves part of the previous chip in view, to show that the row scrolls. */
const SCROLL_INSET = SCREEN_MARGIN + SPACE.xxl;

interface ParameterPickerProps {
  value: ParameterId;
  onChange: (parameter: ParameterId) => void;
}

/** A row of chips that scrolls from edge to edge of the screen. */
export function ParameterPicker({ value, onChange }: ParameterPickerProps) {
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ParameterId, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      aria-label="Parameter"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {PICKER_ORDER.map((parameter) => (
        <View
          key={parameter}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [parameter]: layout.x }))
          }
        >
          <Chip
            role="radio"
            label={PARAMETERS[parameter].label}
            isSelected={parameter === value}
            onPress={() => onChange(parameter)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACE.sm, paddingHorizontal: SCREEN_MARGIN },
});
