import type { TemperatureUnit } from '../../core/units/temperature';
import { Stack } from '../ui/layout';
import type { Option } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const UNIT_OPTIONS: Option<TemperatureUnit>[] = [
  { value: 'C', label: 'Celsius (°C)' },
  { value: 'F', label: 'Fahrenheit (°F)' },
];

interface TemperatureUnitFieldProps {
  value: TemperatureUnit;
  onChange: (unit: TemperatureUnit) => void;
}

export function TemperatureUnitField(props: TemperatureUnitFieldProps) {
  return (
    <Stack gap="sm">
      <Text variant="label">Temperature</Text>
      <SegmentedControl label="Temperature unit" options={UNIT_OPTIONS} {...props} />
    </Stack>
  );
}
