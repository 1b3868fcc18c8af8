import type { AuthProvider } from './auth-provider';
import type { Bracelet } from './bracelet';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DeviceAuthenticator } from './device-authenticator';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { NativeViews } from './native-views';
import type { Notifier } from './notifier';
import type { SecretStore } from './secret-store';
import type { StorageProvider } from './storage';
import type { SyncClient } from './sync-client';
import type { SystemSettings } from './system-settings';

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export interface Ports {
  auth: AuthProvider;
  bracelet: Bracelet;
  clock: Clock;
  connectivity: Connectivity;
  deviceAuthenticator: DeviceAuthenticator;
  files: Files;
  lifecycle: Lifecycle;
  nativeViews: NativeViews;
  notifier: Notifier;
  secrets: SecretStore;
  storage: StorageProvider;
  syncClient: SyncClient;
  systemSettings: SystemSettings;
}
