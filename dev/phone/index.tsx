// The phone dev entry: the system's own views, with a simulated bracelet, clock and account service.
import '../../adapters/polyfills';
import notifee from '@notifee/react-native';
import { useSyncExternalStore } from 'react';
import { ActivityIndicator, Alert, AppRegistry, DevSettings, StyleSheet } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createMmkvStorage } from '../../adapters/storage/mmkv-storage';
import { getRandomValues } from '../../adapters/storage/random-values';
import { createSystemUiPorts } from '../../adapters/system-ui-ports';
import { name as appName } from '../../app.json';
import { App } from '../../app/App';
import { PickerSheet } from '../../app/ui/PickerSheet';
import { isScenarioEmail } from '../scenarios/scenario-account';
import { onDeviceAccountService } from '../simulation/account-service';
import { createSimulation, type Simulation } from '../simulation/simulation';
import type { SystemDialog } from '../stand-ins/system-dialog';
import { listDevMenuItems } from './dev-menu';
import { createNotifeeNotifier } from './notifee-notifier';

function showDialog({ title, message, confirmLabel, cancelLabel }: SystemDialog): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, onPress: () => resolve(true) },
    ]),
  );
}

const simulation: Simulation = createSimulation({
  accountService: onDeviceAccountService,
  showDialog,
  platformPorts: {
    ...createSystemUiPorts(PickerSheet),
    notifier: createNotifeeNotifier(notifee, { now: () => simulation.ports.clock.now() }),
    storage: createMmkvStorage({
      // Both entries run in the same debug build, and must not open each other's stores.
      createMMKV: (options) => createMMKV({ ...options, id: `simulated-${options.id}` }),
      getRandomValues,
    }),
  },
});

for (const { title, runAction } of listDevMenuItems(simulation)) {
  DevSettings.addMenuItem(title, async () => Alert.alert(title, await runAction().catch(String)));
}

simulation.state.mails.subscribe((mails) => {
  const mail = mails.at(-1);
  if (mail && !isScenarioEmail(mail.to)) Alert.alert(mail.subject, mail.text);
});

function SimulatedApp() {
  const { ports, store, isLoadingScenario } = simulation;
  const isLoading = useSyncExternalStore(isLoadingScenario.subscribe, isLoadingScenario.get);
  if (isLoading) return <ActivityIndicator size="large" style={StyleSheet.absoluteFill} />;
  return <App ports={ports} store={store} />;
}

AppRegistry.registerComponent(appName, () => SimulatedApp);
