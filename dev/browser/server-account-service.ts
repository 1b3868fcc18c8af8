import { createHttpAuthProvider } from '../../adapters/http/auth-provider';
import { createHttpSyncClient } from '../../adapters/http/sync-client';
import { API_PREFIX, CONTROL_PREFIX, type BackendState } from '../backend/backend-state';
import { waitForResult } from '../observable';
import type { AccountService, AccountServiceContext } from '../simulation/account-service';
import { createSimulatedFetch } from '../stand-ins/simulated-connectivity';

async function postControl(path: string, body: object): Promise<Response> {
  const response = await fetch(CONTROL_PREFIX + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} failed with status ${response.status}`);
  return response;
}

/** Copies the backend's mails, clock offset and pushes into this page's state. */
function subscribeToBackend({ state, notifier }: AccountServiceContext): void {
  async function claimPushes(): Promise<void> {
    const { pushToken } = state.notifier.get();
    if (pushToken === null || !state.isOnline.get()) return;
    const response = await postControl('/claim-pushes', { pushToken });
    const pushes: BackendState['pushes'] = await response.json();
    pushes.forEach(notifier.displayNotification);
  }

  new EventSource(`${CONTROL_PREFIX}/events`).addEventListener('message', (event) => {
    const { clockOffsetMs, mails, pushes }: BackendState = JSON.parse(event.data);
    const clock = state.clock.get();
    state.mails.set(mails);
    // A restarted backend takes the page's clock; otherwise every page takes the backend's.
    if (clockOffsetMs === null) {
      void postControl('/initial-clock', { clockOffsetMs: clock.offsetMs });
    } else if (clockOffsetMs !== clock.offsetMs) {
      state.clock.set({ ...clock, offsetMs: clockOffsetMs });
    }
    if (pushes.some(({ to }) => to === state.notifier.get().pushToken)) void claimPushes();
  });
  state.isOnline.subscribe(() => void claimPushes());
}

export const serverAccountService: AccountService = {
  isRemote: true,
  connect(context) {
    subscribeToBackend(context);
    const { clock, isOnline } = context.state;
    const http = { baseUrl: API_PREFIX, fetch: createSimulatedFetch(isOnline) };
    return {
      auth: createHttpAuthProvider(http),
      syncClient: createHttpSyncClient(http),
      async setClockOffset(clockOffsetMs) {
        // The event stream can lag behind the response, and would then restore an earlier offset.
        await Promise.all([
          waitForResult(clock, 'the clock event', ({ offsetMs }) => offsetMs === clockOffsetMs),
          postControl('/clock', { clockOffsetMs }),
        ]);
      },
    };
  },
};
