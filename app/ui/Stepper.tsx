import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../core/format/text';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  /** A singular noun, such as "day". */
  unit: string;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, unit, onChange, ...field }: StepperProps) {
  const name = field.label.toLowerCase();
  return (
    <Field {...field}>
      <Row fill justify="space-between" style={styles.row}>
        <IconButton
          icon={Minus}
          label={`Decrease ${name}`}
          isRepeatable
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {formatCount(value, unit)}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${name}`}
          isRepeatable
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.xs } });
