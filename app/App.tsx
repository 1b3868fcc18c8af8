import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppLock } from './features/lock/AppLock';
import { CrashScreen } from './features/startup/CrashScreen';
import { SaveFailureBanner } from './features/startup/SaveFailureBanner';
import { RootNavigator } from './navigation/RootNavigator';
import type { Ports } from './ports/ports';
import { PortsContext } from './ports/ports-context';
import { startApp } from './state/start-app';
import type { AppStore } from './state/store';
import { DoubleTapGuard } from './ui/DoubleTapGuard';
import { PALETTES } from './ui/theme';
import { ColorsContext } from './ui/use-colors';

export function App({ ports, store }: { ports: Ports; store: AppStore }) {
  const isDark = useColorScheme() === 'dark';
  useEffect(() => startApp(store, ports), [store, ports]);

  return (
    <PortsContext value={ports}>
      <Provider store={store}>
        <ColorsContext value={isDark ? PALETTES.dark : PALETTES.light}>
          <SafeAreaProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <DoubleTapGuard>
              <AppLock>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootNavigator />
                </ErrorBoundary>
                <SaveFailureBanner />
              </AppLock>
            </DoubleTapGuard>
          </SafeAreaProvider>
        </ColorsContext>
      </Provider>
    </PortsContext>
  );
}
