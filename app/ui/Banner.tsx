import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from './Announcement';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, type ColorName } from './theme';
import { useColors } from './use-colors';

const TONES = {
  info: { fill: 'accentTint', color: 'accent', icon: Info },
  period: { fill: 'periodTint', color: 'period', icon: Droplet },
  warning: { fill: 'warningTint', color: 'warning', icon: TriangleAlert },
  error: { fill: 'periodTint', color: 'danger', icon: CircleAlert },
} satisfies Record<string, { fill: ColorName; color: ColorName; icon: LucideIcon }>;

export interface BannerProps {
  title: string;
  body?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** The first is shown as the primary action. */
  actions?: ButtonProps[];
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Banner({
  title,
  body,
  tone = 'info',
  icon,
  actions = [],
  onDismiss,
  children,
}: BannerProps) {
  const colors = useColors();
  const toneStyle = TONES[tone];
  return (
    <Stack
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[toneStyle.fill] }]}
    >
      {tone === 'error' && <Announcement message={title} isAlert />}
      <Row align="flex-start">
        <View style={styles.icon}>
          <Icon icon={icon ?? toneStyle.icon} color={toneStyle.color} />
        </View>
        <Stack fill>
          <Text variant="bodyStrong">{title}</Text>
        </Stack>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon={X} label={`Dismiss: ${title}`} onPress={onDismiss} />
          </View>
        )}
      </Row>
      {body !== undefined && <Text variant="small">{body}</Text>}
      {children}
      {actions.length > 0 && (
        <Row gap="xs" wrap style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === 0 ? 'primary' : 'plain'}
              {...action}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.lg, borderRadius: RADIUS.lg },
  icon: { paddingTop: SPACE.xxs },
  actions: { paddingTop: SPACE.xs },
  dismiss: { margin: -SPACE.md },
});
