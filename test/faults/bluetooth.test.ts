import { Buffer } from 'buffer';
import { selectBraceletSync } from '../../app/state/bracelet/selectors';
import { syncBracelet } from '../../app/state/bracelet/sync-bracelet';
import { toDay } from '../../core/time/day';
import { createBraceletSimulator } from '../../dev/bracelet/bracelet-simulator';
import { simulateNight } from '../../dev/bracelet/simulate-night';
import { createRandom } from '../../dev/random';
import { interceptNotifications, removeByte } from '../support/bluetooth';
import { createBraceletPhone } from '../support/bracelet-phone';
import { SEED, selectSize } from './fault-scale';

/** For each of the three MTUs. */
const FUZZED_FRAME_COUNT = selectSize(150, 3_400);

const NIGHTS = Array.from({ length: selectSize(2, 10) }, (_, index) =>
  simulateNight({
    seed: SEED,
    serial: 'BR-00A1',
    day: toDay('2026-05-01') + index,
    timeZone: 'Europe/London',
    hormonalState: { kind: 'cycle', cycleDay: 10 + index, ovulationCycleDay: 15, cycleLength: 29 },
  }),
);

/** Each returns the frames that arrive in place of `frame`. */
const MUTATIONS = {
  flipBit: (frame, drawIndex) => {
    const mutated = Buffer.from(frame);
    mutated[drawIndex(frame.length)] ^= 1 << drawIndex(8);
    return [mutated];
  },
  removeByte: (frame, drawIndex) => [removeByte(frame, drawIndex(frame.length))],
  repeatByte: (frame, drawIndex) => {
    const index = drawIndex(frame.length);
    return [Buffer.concat([frame.subarray(0, index + 1), frame.subarray(index)])];
  },
  truncateFrame: (frame, drawIndex) => [frame.subarray(0, drawIndex(frame.length))],
  randomizeFrame: (frame, drawIndex) => [
    frame.map((byte, index) => (index === 0 ? byte : drawIndex(256))),
  ],
  duplicateFrame: (frame) => [frame, frame],
  dropFrame: () => [],
};

function passFrame(frame) {
  return [frame];
}

function interceptBothDirections(mapFrame) {
  return (manager) => ({
    ...interceptNotifications(mapFrame)(manager),
    async writeCharacteristicWithResponseForDevice(peripheralId, serviceUuid, uuid, value) {
      for (const frame of mapFrame(Buffer.from(value, 'base64'))) {
        const parameters = [peripheralId, serviceUuid, uuid, frame.toString('base64')];
        await manager.writeCharacteristicWithResponseForDevice(...parameters);
      }
    },
  });
}

/** Syncs a new phone with `injectFault` applied to every frame, then again without it. */
async function syncThenRetry(mtu, injectFault) {
  let mapFrame = passFrame;
  const decorateManager = interceptBothDirections((frame) => mapFrame(frame, simulator));
  const simulator = createBraceletSimulator({ state: { mtu }, decorateManager });
  NIGHTS.forEach(simulator.addNight);
  const phone = await createBraceletPhone(simulator);
  await phone.pairBracelet();
  // Only Bluetooth timers remain, so running every timer ends the sync.
  phone.stopApp();

  async function runSync() {
    phone.dispatch(syncBracelet());
    await jest.runAllTimersAsync();
    return { ...phone.select(selectBraceletSync), nights: phone.listNights() };
  }

  mapFrame = injectFault;
  const faultySync = await runSync();
  mapFrame = passFrame;
  simulator.setState({ isInRange: true });
  return { faultySync, retry: await runSync() };
}

function expectIntactNights({ faultySync, retry }) {
  expect(NIGHTS).toEqual(expect.arrayContaining(faultySync.nights));
  expect(faultySync.status).toBe(
    faultySync.nights.length === NIGHTS.length ? 'succeeded' : 'failed',
  );
  expect(retry).toEqual({
    status: 'succeeded',
    savedCount: NIGHTS.length - faultySync.nights.length,
    nights: NIGHTS,
  });
}

async function countFrames(mtu) {
  const countFrame = jest.fn(passFrame);
  await syncThenRetry(mtu, countFrame);
  return countFrame.mock.calls.length;
}

async function cutAtEveryFrame(mtu, stateAfterCut) {
  const results = [];
  const frameCount = await countFrames(mtu);
  for (let cutIndex = 0; cutIndex < frameCount; cutIndex++) {
    let frameIndex = 0;
    const result = await syncThenRetry(mtu, (frame, simulator) => {
      if (frameIndex++ < cutIndex) return [frame];
      simulator.setState(stateAfterCut);
      return [];
    });
    results.push(result);
  }
  return results;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([23, 185, 517])('at MTU %i', (mtu) => {
  test.each([
    ['disconnected', { isInRange: false }],
    ['timeout', {}],
  ])('stores no wrong night when any frame ends the sync as %s', async (failure, stateAfterCut) => {
    for (const result of await cutAtEveryFrame(mtu, stateAfterCut)) {
      expect(result.faultySync.failure).toBe(failure);
      expectIntactNights(result);
    }
  });

  test('keeps each night that arrived before the cut', async () => {
    const results = await cutAtEveryFrame(mtu, { isInRange: false });
    const storedCounts = new Set(results.map(({ faultySync }) => faultySync.nights.length));
    expect([...storedCounts]).toEqual([...NIGHTS.keys()]);
  });

  test(`stores no wrong night across ${FUZZED_FRAME_COUNT} fuzzed frames`, async () => {
    const { drawIndex } = createRandom(SEED * 1000 + mtu);
    const mutations = Object.values(MUTATIONS);
    // Scaled to the frame size, so that most syncs get past the handshake at every MTU.
    const meanFaultInterval = Math.max(3, Math.round(800 / mtu));
    let fuzzedCount = 0;

    function fuzzFrame(frame) {
      if (drawIndex(meanFaultInterval) > 0) return [frame];
      fuzzedCount += 1;
      return mutations[drawIndex(mutations.length)](frame, drawIndex);
    }

    while (fuzzedCount < FUZZED_FRAME_COUNT)
      expectIntactNights(await syncThenRetry(mtu, fuzzFrame));
  });
});
