const FIRST_RETRY_DELAY_MS = 2000;

/** Also the interval after a success, at which rejected facts are retried. */
const MAX_DELAY_MS = 3_600_000;

interface SyncScheduler {
  /** Syncs now and resets the backoff. */
  syncImmediately(): void;
  /** Syncs now unless a retry is already scheduled. */
  requestSync(): void;
  stop(): void;
}

/** The jitter spreads out the phones that an outage made fail together. */
function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.75 + Math.random() / 4);
}

/** Runs one `sync` at a time. `sync` resolves to whether it succeeded. */
export function createSyncScheduler(sync: () => Promise<boolean>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  async function runSync(): Promise<void> {
    isRerunRequested = true;
    if (isRunning) return;
    isRunning = true;
    clearTimeout(timer);
    while (isRerunRequested && !isStopped) {
      isRerunRequested = false;
      const hasSucceeded = await sync();
      failureCount = hasSucceeded ? 0 : failureCount + 1;
    }
    isRunning = false;
    if (isStopped) return;
    timer = setTimeout(runSync, failureCount === 0 ? MAX_DELAY_MS : getRetryDelayMs(failureCount));
  }

  return {
    syncImmediately() {
      failureCount = 0;
      void runSync();
    },
    requestSync() {
      if (failureCount === 0 || isRunning) void runSync();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
