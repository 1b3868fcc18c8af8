import { useCallback, useEffect, useRef } from 'react';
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
  // Not state: each chip's layout event would render every chip again.
  const offsets = useRef(new Map<ParameterId, number>());

  const scrollToSelection = useCallback(() => {
    const offset = offsets.current.get(value) ?? 0;
    scrollView.current?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) });
  }, [value]);
  useEffect(scrollToSelection, [scrollToSelection]);

  function updateOffset(parameter: ParameterId, offset: number) {
    offsets.current.set(parameter, offset);
    if (parameter === value) scrollToSelection();
  }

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
          onLayout={({ nativeEvent: { layout } }) => updateOffset(parameter, layout.x)}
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
