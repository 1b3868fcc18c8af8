import { createSyncScheduler } from './sync-scheduler';

const MS_PER_HOUR = 3_600_000;

let sync, scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  sync = jest.fn().mockResolvedValue(false);
  scheduler = createSyncScheduler(sync);
});

afterEach(() => jest.useRealTimers());

async function syncImmediately() {
  scheduler.syncImmediately();
  await jest.advanceTimersByTimeAsync(0);
}

async function measureRetryDelays(retryCount) {
  const delaysMs = [];
  while (delaysMs.length < retryCount) {
    const startTime = Date.now();
    await jest.runOnlyPendingTimersAsync();
    delaysMs.push(Date.now() - startTime);
  }
  return delaysMs;
}

test('the retry delay doubles from 2 seconds to 1 hour, less up to 25% of jitter', async () => {
  await syncImmediately();
  const delaysMs = await measureRetryDelays(13);
  const ceilingsSeconds = [2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048, 3600, 3600];
  ceilingsSeconds.forEach((ceilingSeconds, index) => {
    expect(delaysMs[index]).toBeLessThanOrEqual(ceilingSeconds * 1000);
    expect(delaysMs[index]).toBeGreaterThanOrEqual(ceilingSeconds * 750);
  });
});

test('syncImmediately resets the backoff', async () => {
  await syncImmediately();
  await measureRetryDelays(10);
  await syncImmediately();
  expect((await measureRetryDelays(1))[0]).toBeLessThanOrEqual(2000);
});

test('requestSync waits for a scheduled retry', async () => {
  await syncImmediately();
  scheduler.requestSync();
  expect(sync).toHaveBeenCalledTimes(1);
});

test('requests during a sync cause one more sync', async () => {
  sync.mockResolvedValue(true);
  scheduler.requestSync();
  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);
  expect(sync).toHaveBeenCalledTimes(2);
});

test('a successful sync repeats after an hour', async () => {
  sync.mockResolvedValue(true);
  await syncImmediately();
  expect(await measureRetryDelays(1)).toEqual([MS_PER_HOUR]);
});

test('stopping during a sync leaves no timer', async () => {
  scheduler.syncImmediately();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});
