import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { SecondaryText, Text } from './Text';
import { SCREEN_MARGIN, SPACE } from './theme';
import { useColors } from './use-colors';

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A short status line beneath the title. */
  caption?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  onBack?: () => void;
  /** Shown opposite the back button. */
  backBarAccessory?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when a child, such as a FlatList, scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  caption,
  action,
  onBack,
  backBarAccessory,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };
  const contentStyle = [styles.content, onBack && styles.contentBelowBackBar];

  const header = title !== undefined && (
    <Stack gap="xs">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {action}
      </Row>
      {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
      {caption !== undefined && <SecondaryText>{caption}</SecondaryText>}
    </Stack>
  );

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {onBack && (
          <Row justify="space-between" style={styles.backBar}>
            <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
            {backBarAccessory}
          </Row>
        )}
        {isScrollable ? (
          // tabIndex lets a hardware keyboard scroll a screen that has no controls.
          <ScrollView
            tabIndex={0}
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {header}
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fixedContent]}>
            {header}
            {children}
          </View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backBar: { paddingLeft: SPACE.sm, paddingRight: SCREEN_MARGIN, paddingTop: SPACE.xs },
  content: {
    flexGrow: 1,
    gap: SPACE.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  contentBelowBackBar: { paddingTop: SPACE.xs },
  fixedContent: { flex: 1, paddingBottom: 0 },
  footer: { gap: SPACE.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACE.md },
});
