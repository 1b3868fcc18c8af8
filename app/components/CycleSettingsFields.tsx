import { getMaxTypicalCycleLength } from '../../core/cycles/cycle-length';
import type { FactValue } from '../../core/facts/fact';
import { CYCLE_LENGTH_LIMITS, PERIOD_LENGTH_LIMITS } from '../../core/facts/fact-kinds';
import { Chip } from '../ui/Chip';
import { Row, Stack } from '../ui/layout';
import { Stepper } from '../ui/Stepper';

type CycleSettings = FactValue<'cycleSettings'>;

interface CycleSettingsFieldsProps {
  value: CycleSettings;
  onChange: (settings: CycleSettings) => void;
}

export function CycleSettingsFields({ value, onChange }: CycleSettingsFieldsProps) {
  function toggleIrregular() {
    const isIrregular = !value.isIrregular;
    const typicalCycleLength = Math.min(
      value.typicalCycleLength,
      getMaxTypicalCycleLength(isIrregular),
    );
    onChange({ ...value, isIrregular, typicalCycleLength });
  }

  return (
    <>
      <Stack>
        <Stepper
          label="Cycle length"
          hint="From the first day of one period to the first day of the next."
          unit="day"
          min={CYCLE_LENGTH_LIMITS.min}
          max={getMaxTypicalCycleLength(value.isIrregular)}
          value={value.typicalCycleLength}
          onChange={(typicalCycleLength) => onChange({ ...value, typicalCycleLength })}
        />
        <Row>
          <Chip
            label="Longer or irregular"
            isSelected={value.isIrregular}
            onPress={toggleIrregular}
          />
        </Row>
      </Stack>
      <Stepper
        label="Period length"
        unit="day"
        {...PERIOD_LENGTH_LIMITS}
        value={value.typicalPeriodLength}
        onChange={(typicalPeriodLength) => onChange({ ...value, typicalPeriodLength })}
      />
    </>
  );
}
