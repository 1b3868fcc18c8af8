import type { Ports } from '../../app/ports/ports';
import { createAppStore, type AppStore } from '../../app/state/store';
import {
  createBraceletSimulator,
  type BraceletSimulator,
  type DecorateManager,
} from '../bracelet/bracelet-simulator';
import { createSecretStoreStandIn } from '../stand-ins/secret-store';
import { createSimulatedAuthenticator } from '../stand-ins/simulated-authenticator';
import { createSimulatedClock } from '../stand-ins/simulated-clock';
import { createSimulatedConnectivity } from '../stand-ins/simulated-connectivity';
import { createSimulatedNotifier, type SimulatedNotifier } from '../stand-ins/simulated-notifier';
import { createSimulatedSystemSettings } from '../stand-ins/simulated-system-settings';
import type { ShowSystemDialog } from '../stand-ins/system-dialog';
import type { AccountConnection, AccountService } from './account-service';
import { createObservable, updateFields, type Observable } from '../observable';
import { openSimulationState, type SimulationState } from './simulation-state';

const CLOCK_TICK_INTERVAL_MS = 30_000;
const BRACELET_FRAME_DELAY_MS = 15;

/** The app's store and ports, with the handles that control its stand-ins. It uses no DOM. */
export interface Simulation {
  ports: Ports;
  store: AppStore;
  state: SimulationState;
  bracelet: BraceletSimulator;
  notifier: SimulatedNotifier;
  accounts: AccountConnection;
  /** While true, the entry must unmount the app, so that it then opens as on a launch. */
  isLoadingScenario: Observable<boolean>;
  stopClockTicks(): void;
}

interface SimulationOptions {
  /** The platform's own ports. Each replaces the stand-in of the same name. */
  platformPorts: Pick<Ports, 'storage' | 'files' | 'lifecycle' | 'nativeViews'> & Partial<Ports>;
  accountService: AccountService;
  showDialog: ShowSystemDialog;
  decorateManager?: DecorateManager;
}

export function createSimulation(options: SimulationOptions): Simulation {
  const { platformPorts, accountService, showDialog, decorateManager } = options;
  const { storage } = platformPorts;
  const state = openSimulationState(storage);
  const clock = createSimulatedClock(state.clock);
  const notifier = createSimulatedNotifier({
    state: state.notifier,
    clock,
    showDialog,
    hasLocalSchedule: !accountService.isRemote,
  });
  const accounts = accountService.connect({ state, storage, clock, notifier });
  const bracelet = createBraceletSimulator({
    state: state.bracelet.get(),
    frameDelayMs: BRACELET_FRAME_DELAY_MS,
    decorateManager,
  });
  bracelet.subscribe(() => state.bracelet.set(bracelet.getState()));

  const tickClock = () => state.clock.set(state.clock.get());
  const tickTimer = setInterval(tickClock, CLOCK_TICK_INTERVAL_MS);

  function grantPermissions(): void {
    bracelet.setState({ isPermissionGranted: true });
    updateFields(state.notifier, { permission: 'granted' });
    // A phone's clock notifies on a return to the foreground, when the app rereads permissions.
    tickClock();
  }

  const ports: Ports = {
    auth: accounts.auth,
    bracelet: bracelet.bracelet,
    clock,
    connectivity: createSimulatedConnectivity(state.isOnline),
    deviceAuthenticator: createSimulatedAuthenticator(showDialog),
    notifier,
    secrets: createSecretStoreStandIn(storage),
    syncClient: accounts.syncClient,
    systemSettings: createSimulatedSystemSettings(showDialog, grantPermissions),
    ...platformPorts,
  };
  return {
    ports,
    store: createAppStore(ports),
    state,
    bracelet,
    notifier,
    accounts,
    isLoadingScenario: createObservable(false),
    stopClockTicks: () => clearInterval(tickTimer),
  };
}
