import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import type { SpaceName } from '../../ui/theme';

interface ChipGroupProps {
  title: string;
  icon: LucideIcon;
  hint?: string;
  gap?: SpaceName;
}

export function ChipGroup({
  title,
  icon,
  hint,
  gap = 'sm',
  children,
}: ChipGroupProps & { children: ReactNode }) {
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Row>
        <Icon icon={icon} color="accent" size={18} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      {hint !== undefined && <SecondaryText>{hint}</SecondaryText>}
      <Row gap={gap} wrap>
        {children}
      </Row>
    </Stack>
  );
}

interface SingleChoiceChipsProps<Value extends string> extends ChipGroupProps {
  values: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** At most one chip is selected, and tapping that one clears it. */
export function SingleChoiceChips<Value extends string>({
  values,
  labels,
  value,
  onChange,
  ...group
}: SingleChoiceChipsProps<Value>) {
  return (
    <ChipGroup {...group}>
      {values.map((option) => (
        <Chip
          key={option}
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </ChipGroup>
  );
}
