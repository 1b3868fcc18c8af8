import type { AuthProvider } from '../../../app/ports/auth-provider';
import type { Clock } from '../../../app/ports/clock';
import { ServiceError } from '../../../app/ports/service-error';
import type { StorageProvider } from '../../../app/ports/storage';
import type { SyncClient } from '../../../app/ports/sync-client';
import { interceptCalls } from './intercept-calls';
import { createLocalAuthProvider } from './local-auth-provider';
import { createLocalCodes, type SendMail } from './local-codes';
import { createLocalSessions } from './local-sessions';
import { createLocalSyncClient } from './local-sync-client';

interface LocalBackendOptions {
  storage: StorageProvider;
  clock: Pick<Clock, 'now'>;
  sendMail: SendMail;
  /** While it returns false, every call fails as it would in airplane mode. */
  isOnline(): boolean;
}

/** Accounts and sync on the device itself, for running without a database. */
export function createLocalBackend({ storage, clock, sendMail, isOnline }: LocalBackendOptions): {
  auth: AuthProvider;
  syncClient: SyncClient;
} {
  const sessions = createLocalSessions(storage, clock);
  const codes = createLocalCodes(storage, clock, sendMail);

  async function callIfOnline(call: () => Promise<unknown>): Promise<unknown> {
    if (!isOnline()) throw new ServiceError('unreachable');
    return call();
  }

  return {
    auth: interceptCalls(createLocalAuthProvider(storage, sessions, codes), callIfOnline),
    syncClient: interceptCalls(createLocalSyncClient(storage, sessions, clock), callIfOnline),
  };
}
