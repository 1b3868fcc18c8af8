import type { AppStateStatic, BackHandlerStatic } from 'react-native';
import type { Lifecycle } from '../../app/ports/lifecycle';

/** `backHandler` is null on a platform without a back button. */
export function createSystemLifecycle(
  appState: AppStateStatic,
  backHandler: BackHandlerStatic | null,
): Lifecycle {
  return {
    getStatus: () => appState.currentState,

    subscribe(listener) {
      const subscription = appState.addEventListener('change', listener);
      return () => subscription.remove();
    },

    exitOnBackPress() {
      const subscription = backHandler?.addEventListener('hardwareBackPress', () => {
        backHandler.exitApp();
        return true;
      });
      return () => subscription?.remove();
    },
  };
}
