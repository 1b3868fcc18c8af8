import type { AppStateStatus } from 'react-native';
import type { Unsubscribe } from './subscription';

/** Whether the app is in the foreground, and how it leaves. */
export interface Lifecycle {
  getStatus(): AppStateStatus;
  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe;
  /** Until unsubscribed, Android's back button exits the app instead of navigating. */
  exitOnBackPress(): Unsubscribe;
}
