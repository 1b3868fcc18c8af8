import { StyleSheet, View } from 'react-native';
import type { Measurement } from '../../../core/nights/night-record';
import type { Night } from '../../../core/nights/nights';
import { Row, Stack } from '../../ui/layout';
import { Legend } from '../../ui/Legend';
import { RADIUS, SPACE, type ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

const SLEEP_PHASES: { measurement: Measurement; label: string; color: ColorName }[] = [
  { measurement: 'deepMin', label: 'Deep', color: 'accent' },
  { measurement: 'lightMin', label: 'Light', color: 'fertile' },
  { measurement: 'remMin', label: 'REM', color: 'textMuted' },
  { measurement: 'awakeMin', label: 'Awake', color: 'border' },
];

function formatMinutes(minutes: number): string {
  const rounded = Math.round(minutes);
  return rounded < 60 ? `${rounded} min` : `${Math.floor(rounded / 60)} h ${rounded % 60} min`;
}

export function SleepPhases({ night }: { night: Night }) {
  const colors = useColors();
  const phases = SLEEP_PHASES.flatMap(({ measurement, label, color }) => {
    const minutes = night[measurement];
    return minutes === undefined ? [] : [{ label, minutes, backgroundColor: colors[color] }];
  });
  if (phases.length === 0) return null;

  return (
    <Stack gap="sm" style={styles.container}>
      <Row aria-hidden gap="xxs">
        {phases.map(({ label, minutes, backgroundColor }) => (
          <View key={label} style={[styles.segment, { flex: minutes, backgroundColor }]} />
        ))}
      </Row>
      <Legend
        entries={phases.map(({ label, minutes, backgroundColor }) => ({
          label,
          value: formatMinutes(minutes),
          swatch: <View style={[styles.segment, styles.swatch, { backgroundColor }]} />,
        }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACE.md },
  segment: { height: SPACE.sm, borderRadius: RADIUS.pill },
  swatch: { width: SPACE.sm },
});
