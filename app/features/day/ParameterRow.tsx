import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChangeFromBaseline, formatParameterNumber } from '../../../core/format/parameters';
import type { NightSummary } from '../../../core/nights/night-summary';
import { PARAMETERS, type ParameterId } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';
import { Row, Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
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
          <SecondaryText>Not measured</SecondaryText>
        ) : (
          <Text variant="heading">
            {formatParameterNumber(parameter, value)}
            <SecondaryText>{` ${getUnit(unit)}`.trimEnd()}</SecondaryText>
          </Text>
        )}
      </Row>
      {value !== null && baseline !== null && (
        <Row justify="space-between" wrap style={styles.line}>
          <SecondaryText>Baseline {formatParameterNumber(parameter, baseline)}</SecondaryText>
          <SecondaryText>
            {formatChangeFromBaseline(parameter, value, baseline, unit)}
          </SecondaryText>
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
