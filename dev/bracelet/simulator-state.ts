import { DEFAULT_SETTINGS } from '../../core/facts/settings';
import type { StoredNight } from './night-memory';
import { toMinuteWindow, type RecorderSettings } from './night-recorder';

const CURRENT_FIRMWARE = '2.10.0';
export const OUTDATED_FIRMWARE = '1.9.4';

/** Plain JSON, so that it can be persisted. */
export interface SimulatorState {
  // The phone and the radio link.
  isPermissionGranted: boolean;
  isBluetoothOn: boolean;
  isInRange: boolean;
  mtu: number;

  // The bracelet.
  serial: string;
  firmware: string;
  batteryPct: number;
  isOnCharger: boolean;
  ownerKey: string | null;
  settings: RecorderSettings;
  /** In order of nightDate. */
  nights: StoredNight[];
}

export const INITIAL_SIMULATOR_STATE: SimulatorState = {
  isPermissionGranted: true,
  isBluetoothOn: true,
  isInRange: true,
  mtu: 185,
  serial: 'BR-00A1',
  firmware: CURRENT_FIRMWARE,
  batteryPct: 82,
  isOnCharger: true,
  ownerKey: null,
  settings: { utcOffsetMinutes: null, sleepWindow: toMinuteWindow(DEFAULT_SETTINGS.sleepWindow) },
  nights: [],
};

export interface SimulatorStore {
  getState(): SimulatorState;
  setState(changes: Partial<SimulatorState>): void;
  subscribe(listener: () => void): () => void;
}
