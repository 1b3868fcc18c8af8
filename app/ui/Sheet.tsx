import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsAppLockedContext } from './app-lock-context';
import { TouchBlocker, useAcceptPress } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SCREEN_MARGIN, SPACE } from './theme';
import { useColors } from './use-colors';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAppLocked = useContext(IsAppLockedContext);
  const acceptPress = useAcceptPress();
  return (
    <Modal
      aria-label={title}
      visible={!isAppLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => acceptPress() && onClose()}
          style={styles.fill}
        />
        <ScrollView
          bounces={false}
          onAccessibilityEscape={onClose}
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, { backgroundColor: colors.background }]}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <Row justify="space-between">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" isFilled onPress={onClose} />
          </Row>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  content: { gap: SPACE.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACE.lg },
});
