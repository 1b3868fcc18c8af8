import { createBleBracelet } from '../../adapters/bracelet/ble-bracelet';
import type { BleCentral } from '../../adapters/bracelet/ble-central';
import type { Bracelet } from '../../app/ports/bracelet';
import { createObservable, updateFields } from '../observable';
import { createBleManagerStandIn } from './ble-manager-stand-in';
import { putNight, recordSleep } from './night-memory';
import type { RecordedValues, Sleep } from './night-recorder';
import {
  INITIAL_SIMULATOR_STATE,
  type SimulatorState,
  type SimulatorStore,
} from './simulator-state';

/** Wraps the stand-in BleManager, to observe its traffic or inject faults. */
export type DecorateManager = (manager: BleCentral) => BleCentral;

interface SimulatorOptions {
  state?: Partial<SimulatorState>;
  /** The latency of each radio operation. */
  frameDelayMs?: number;
  decorateManager?: DecorateManager;
}

export interface BraceletSimulator extends SimulatorStore {
  /** The real adapter, exchanging real protocol bytes with the simulated firmware. */
  bracelet: Bracelet;
  /** Stores exactly these values, replacing any night with the same date. */
  addNight(record: RecordedValues): void;
  /** Dates and counts the sleep under the bracelet's current UTC offset and sleep window. */
  addSleep(sleep: Sleep): void;
}

export function createBraceletSimulator({
  state,
  frameDelayMs = 0,
  decorateManager = (manager) => manager,
}: SimulatorOptions = {}): BraceletSimulator {
  const observable = createObservable({ ...INITIAL_SIMULATOR_STATE, ...state });
  const store: SimulatorStore = {
    getState: observable.get,
    setState: (changes) => updateFields(observable, changes),
    subscribe: observable.subscribe,
  };
  const manager = decorateManager(createBleManagerStandIn(store, frameDelayMs));
  const isGranted = async () => store.getState().isPermissionGranted;

  return {
    ...store,
    bracelet: createBleBracelet({
      getManager: () => manager,
      permission: { isGranted, requestGrant: isGranted },
    }),
    addNight(record) {
      store.setState({ nights: putNight(store.getState().nights, { record, sleeps: [] }) });
    },
    addSleep(sleep) {
      const { nights, settings } = store.getState();
      store.setState({ nights: recordSleep(nights, sleep, settings) });
    },
  };
}
