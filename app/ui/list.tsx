import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { SecondaryText, Text } from './Text';
import { SPACE } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';
import { useIsLargeText } from './use-is-large-text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const colors = useColors();
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <SecondaryText>{footnote}</SecondaryText>}
    </Stack>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

function RowContent({ label, description, value, icon, isDestructive }: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && !isLargeText && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Stack gap="xxs" fill>
        <Row justify="space-between" wrap style={styles.labelAndValue}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {value !== undefined && <Text color="textMuted">{value}</Text>}
        </Row>
        {description !== undefined && <SecondaryText>{description}</SecondaryText>}
      </Stack>
    </>
  );
}

export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => void }) {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={content.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.border, true: colors.fertile }}
        thumbColor={isOn ? colors.accent : colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACE.lg },
  labelAndValue: { rowGap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 54,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
