import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { useColors } from './use-colors';

interface EmptyStateProps {
  /** Without an icon, a spinner is shown. */
  icon?: LucideIcon;
  title: string;
  body?: string;
  action?: ButtonProps;
}

/** A centred message for an empty, loading or failed state. */
export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <View style={[styles.ring, { borderColor: colors.fertile }]}>
        <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
          {icon ? (
            <Icon icon={icon} color="accent" size={30} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
        </View>
      </View>
      <Stack gap="sm" aria-live="polite" style={styles.message}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="textMuted" align="center">
            {body}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACE.xl },
  message: { alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  ring: { padding: SPACE.sm, borderRadius: RADIUS.pill, borderWidth: 1 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
