import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getPrimaryValue } from '../../../core/charts/chart-data';
import { formatParameterNumber } from '../../../core/format/parameters';
import { PARAMETERS } from '../../../core/units/parameters';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { SecondaryText, Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../use-is-large-text';
import type { ChartView } from './chart-view';

interface ChartReadoutProps {
  view: ChartView;
  x: number;
  onPress?: () => void;
}

export function ChartReadout({
  view: { chart, parameter, unit, xAxis },
  x,
  onPress,
}: ChartReadoutProps) {
  const isLargeText = useIsLargeText();
  const value = getPrimaryValue(chart, x);
  const content = (
    <>
      {value === null ? (
        <Text variant="figure">No reading</Text>
      ) : (
        <Text variant="figure">
          {formatParameterNumber(parameter, value)}
          <SecondaryText>{` ${PARAMETERS[parameter].getUnit(unit)}`}</SecondaryText>
        </Text>
      )}
      <Row gap="xxs">
        <Text variant="small" color={onPress ? 'accent' : 'textMuted'}>
          {xAxis.describePoint(x)}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="accent" size={14} />}
      </Row>
    </>
  );
  return (
    <Stack role="status" aria-live="polite" fill style={isLargeText && styles.fullWidth}>
      {onPress ? (
        <Touchable onPress={onPress}>{content}</Touchable>
      ) : (
        <View accessible>{content}</View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: '100%' } });
