import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChangeFromBaseline, formatParameterNumber } from '../../../core/format/parameters';
import type { NightSummary } from '../../../core/nights/night-summary';
import { PARAMETERS, type ParameterId } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

interface ParameterRowProps {
  parameter: ParameterId;
  summary: NightSummary;
  unit: TemperatureUnit;
  children?: ReactNode;
}

export function ParameterRow({ parameter, summary, unit, children }: ParameterRowProps) {
  const { label, getUnit, getValue, getBaseline } = PARAMETERS[parameter];
  const value = getValue(summary, unit);
  const baseline = getBaseline(summary, unit);
  return (
    <Stack accessible gap="none" style={styles.row}>
      <Row justify="space-between" align="baseline" wrap style={styles.line}>
        <Text>{label}</Text>
        {value === null ? (
          <Text variant="small" color="textMuted">
            Not measured
          </Text>
        ) : (
          <Text variant="heading">
            {formatParameterNumber(parameter, value)}
            <Text variant="small" color="textMuted">
              {` ${getUnit(unit)}`.trimEnd()}
            </Text>
          </Text>
        )}
      </Row>
      {value !== null && baseline !== null && (
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="small" color="textMuted">
            Baseline {formatParameterNumber(parameter, baseline)}
          </Text>
          <Text variant="small" color="textMuted">
            {formatChangeFromBaseline(parameter, value, baseline, unit)}
          </Text>
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  line: { rowGap: 0 },
});
