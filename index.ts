// The phone entry: the app with the real adapter for every port.
import './adapters/polyfills';
import NetInfo from '@react-native-community/netinfo';
import { createElement } from 'react';
import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import * as Keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { createBleBracelet } from './adapters/bracelet/ble-bracelet';
import { createBluetoothPermission } from './adapters/bracelet/bluetooth-permission';
import { createSystemClock } from './adapters/clock/system-clock';
import { createNetInfoConnectivity } from './adapters/connectivity/netinfo-connectivity';
import { createHttpAuthProvider } from './adapters/http/auth-provider';
import { createHttpSyncClient } from './adapters/http/sync-client';
import { createPushNotifier } from './adapters/push/push-notifier';
import { createKeychainSecretStore } from './adapters/secrets/keychain-secret-store';
import { createMmkvStorage } from './adapters/storage/mmkv-storage';
import { getRandomValues } from './adapters/storage/random-values';
import { createSystemUiPorts } from './adapters/system-ui-ports';
import { name as appName } from './app.json';
import { App } from './app/App';
import type { Ports } from './app/ports/ports';
import { createAppStore } from './app/state/store';
import { PickerSheet } from './app/ui/PickerSheet';

/** Validated by metro.config.js and replaced with its value at build time. */
declare const process: { env: { MORROW_SERVER_URL: string } };

const http = { baseUrl: process.env.MORROW_SERVER_URL.replace(/\/+$/, ''), fetch };

const ports: Ports = {
  ...createSystemUiPorts(PickerSheet),
  auth: createHttpAuthProvider(http),
  bracelet: createBleBracelet({
    getManager: () => new BleManager(),
    permission: createBluetoothPermission(Platform, PermissionsAndroid),
  }),
  clock: createSystemClock(AppState),
  connectivity: createNetInfoConnectivity(NetInfo),
  notifier: createPushNotifier(),
  secrets: createKeychainSecretStore(Keychain),
  storage: createMmkvStorage({ createMMKV, getRandomValues }),
  syncClient: createHttpSyncClient(http),
};
const store = createAppStore(ports);

AppRegistry.registerComponent(appName, () => () => createElement(App, { ports, store }));
