import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CoveredContext } from '../../ui/covered-context';
import { Text } from '../../ui/Text';
import { SplashScreen } from '../startup/SplashScreen';
import { useAppLock } from './use-app-lock';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// At launch the state can still be "unknown", which must not cover the app.
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Covers the app in the app switcher and while it is locked. Screens stay mounted beneath. */
export function AppLock({ children }: { children: ReactNode }) {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const { isLocked, unlockApp } = useAppLock(isInForeground);
  const isCovered = isLocked || !isInForeground;

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <CoveredContext value={isCovered}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <SplashScreen>
            {isLocked && (
              <>
                <Text role="heading" variant="figure" align="center">
                  Morrow is locked
                </Text>
                <Button label="Unlock" onPress={unlockApp} />
              </>
            )}
          </SplashScreen>
        </View>
      )}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A cover alone would leave the controls beneath reachable from a hardware keyboard. On iOS
  // aria-hidden prevents that, and display: 'none' would destroy the native navigation stack.
  hidden: { display: Platform.OS === 'ios' ? 'flex' : 'none' },
});
