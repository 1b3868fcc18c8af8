import { SystemZone } from 'luxon';
import type { StorageProvider } from '../../app/ports/storage';
import { INITIAL_SIMULATOR_STATE } from '../bracelet/simulator-state';
import type { Mail } from '../inbox/mail';
import type { ClockSettings } from '../stand-ins/simulated-clock';
import { INITIAL_NOTIFIER_STATE } from '../stand-ins/simulated-notifier';
import { createPersistedObservable } from '../observable';

interface PhysiologySettings {
  noiseScale: number;
  /** The true length of her cycle, when it differs from the length that she typed. */
  cycleLength?: number;
}

export const DEFAULT_PHYSIOLOGY: PhysiologySettings = { noiseScale: 1 };

export type SimulationState = ReturnType<typeof openSimulationState>;

/** Everything outside the app that must survive a reload. */
export function openSimulationState(storage: StorageProvider) {
  const store = storage.openStore('simulation');
  const systemClock: ClockSettings = { offsetMs: 0, timeZone: SystemZone.instance.name };
  return {
    clock: createPersistedObservable(store, 'clock', systemClock),
    isOnline: createPersistedObservable(store, 'isOnline', true),
    mails: createPersistedObservable<Mail[]>(store, 'mails', []),
    notifier: createPersistedObservable(store, 'notifier', INITIAL_NOTIFIER_STATE),
    bracelet: createPersistedObservable(store, 'bracelet', INITIAL_SIMULATOR_STATE),
    physiology: createPersistedObservable(store, 'physiology', DEFAULT_PHYSIOLOGY),
  };
}
