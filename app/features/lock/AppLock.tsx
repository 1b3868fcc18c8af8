import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { usePorts } from '../../ports/ports-context';
import { IsAppLockedContext } from '../../ui/app-lock-context';
import { Button } from '../../ui/Button';
import { SplashScreen } from '../../ui/SplashScreen';
import { Text } from '../../ui/Text';
import { useAppLock } from './use-app-lock';

/** Covers the app while it is locked. Screens stay mounted beneath. */
export function AppLock({ children }: { children: ReactNode }) {
  const { isLocked, unlockApp } = useAppLock();
  const { lifecycle } = usePorts();

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // Otherwise the back button would pop the screens beneath the lock.
    return lifecycle.exitOnBackPress();
  }, [isLocked, lifecycle]);

  return (
    <IsAppLockedContext value={isLocked}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <SplashScreen>
            <Text role="heading" variant="figure" align="center">
              Morrow is locked
            </Text>
            <Button label="Unlock" onPress={unlockApp} />
          </SplashScreen>
        </View>
      )}
    </IsAppLockedContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A cover alone would leave the controls beneath reachable from a hardware keyboard. On iOS
  // aria-hidden prevents that, and display: 'none' would destroy the native navigation stack.
  hidden: { display: Platform.OS === 'ios' ? 'flex' : 'none' },
});
