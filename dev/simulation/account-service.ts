import type { Clock } from '../../app/ports/clock';
import type { Ports } from '../../app/ports/ports';
import type { StorageProvider } from '../../app/ports/storage';
import { createLocalBackend } from '../stand-ins/local-backend/local-backend';
import type { SimulatedNotifier } from '../stand-ins/simulated-notifier';
import type { SimulationState } from './simulation-state';

/** Where accounts are stored: the real server, or the device itself. */
export interface AccountService {
  /** When false, the phone schedules its own reminders. */
  isRemote: boolean;
  connect(context: AccountServiceContext): AccountConnection;
}

export interface AccountServiceContext {
  state: SimulationState;
  storage: StorageProvider;
  clock: Clock;
  notifier: SimulatedNotifier;
}

export interface AccountConnection extends Pick<Ports, 'auth' | 'syncClient'> {
  /** Moves the server's clock, and resolves when it has sent whatever became due. */
  setClockOffset?(clockOffsetMs: number): Promise<void>;
}

export const onDeviceAccountService: AccountService = {
  isRemote: false,
  connect: ({ state, storage, clock }) =>
    createLocalBackend({
      storage,
      clock,
      isOnline: state.isOnline.get,
      sendMail: (mail) => state.mails.set([...state.mails.get(), mail]),
    }),
};
