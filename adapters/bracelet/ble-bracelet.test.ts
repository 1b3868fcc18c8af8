import { Buffer } from 'buffer';
import { createBleError, createBleManagerStandIn } from '../../dev/bracelet/ble-manager-stand-in';
import { createBraceletSimulator } from '../../dev/bracelet/bracelet-simulator';
import {
  interceptNotifications,
  removeByte,
  TARGET,
  trackPromise,
} from '../../test/support/bluetooth';
import { buildNight } from '../../test/support/fact-builders';
import { createBleBracelet } from './ble-bracelet';
import { FIRMWARE_CHARACTERISTIC } from './protocol/gatt-profile';

const NIGHT = buildNight('2026-03-01', { pulseBpm: 58.4 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Pairs, then passes every later notification through `mapFrame`. */
async function openInterceptedConnection(mapFrame, mtu = 185) {
  let isOpen = false;
  const decorateManager = interceptNotifications((frame) => (isOpen ? mapFrame(frame) : [frame]));
  const simulator = createBraceletSimulator({ state: { mtu }, decorateManager });
  simulator.addNight(NIGHT);
  const connection = await simulator.bracelet.pair(TARGET);
  isOpen = true;
  return connection;
}

async function pairWithOverrides(createOverrides) {
  const decorateManager = (manager) => ({ ...manager, ...createOverrides(manager) });
  const outcome = trackPromise(createBraceletSimulator({ decorateManager }).bracelet.pair(TARGET));
  await jest.runAllTimersAsync();
  return outcome;
}

function pairWithFirmwareRead(readFirmware) {
  return pairWithOverrides((manager) => ({
    readCharacteristicForDevice: async (peripheralId, serviceUuid, uuid) =>
      uuid === FIRMWARE_CHARACTERISTIC.uuid
        ? { value: Buffer.from(await readFirmware()).toString('base64') }
        : manager.readCharacteristicForDevice(peripheralId, serviceUuid, uuid),
  }));
}

describe('a transfer', () => {
  test('joins 20-byte frames into one record', async () => {
    const frameLengths = [];
    const connection = await openInterceptedConnection((frame) => {
      frameLengths.push(frame.length);
      return [frame];
    }, 23);
    expect(await connection.getNight('2026-03-01')).toEqual(NIGHT);
    expect(Math.max(...frameLengths)).toBe(20);
  });

  test('fetches a record again when a lost byte turns 58.4 into 8.4', async () => {
    let transmissionCount = 0;
    const connection = await openInterceptedConnection((frame) => {
      if (!frame.includes('58.4')) return [frame];
      transmissionCount += 1;
      return [transmissionCount === 1 ? removeByte(frame, frame.indexOf('58.4')) : frame];
    });
    expect(await connection.getNight('2026-03-01')).toEqual(NIGHT);
    expect(transmissionCount).toBe(2);
  });

  test('fails after three corrupt responses', async () => {
    let transmissionCount = 0;
    const connection = await openInterceptedConnection((frame) => {
      transmissionCount += 1;
      return [removeByte(frame, 10)];
    }, 517);
    await expect(connection.getNight('2026-03-01')).rejects.toMatchObject({
      code: 'invalid_response',
    });
    expect(transmissionCount).toBe(3);
  });

  test('times out after 15 s without a response', async () => {
    const connection = await openInterceptedConnection(() => []);
    const outcome = trackPromise(connection.listNights());
    await jest.advanceTimersByTimeAsync(14_999);
    expect(outcome.status).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(outcome.code).toBe('timeout');
  });

  test('continues after the request id wraps around', async () => {
    const connection = await openInterceptedConnection((frame) => [frame]);
    for (let index = 0; index < 256; index++) await connection.listNights();
    expect(await connection.getNight('2026-03-01')).toEqual(NIGHT);
  });
});

describe('opening a connection', () => {
  test('repeats the handshake until notifications are enabled', async () => {
    const enabledAt = Date.now() + 2_000;
    const outcome = await pairWithOverrides(
      interceptNotifications((frame) => (Date.now() < enabledAt ? [] : [frame])),
    );
    expect(outcome.status).toBe('fulfilled');
  });

  test('waits 45 s for an answer to the bonding dialog', async () => {
    const outcome = await pairWithFirmwareRead(
      () => new Promise((resolve) => setTimeout(resolve, 45_000, '2.4.1')),
    );
    expect(outcome.status).toBe('fulfilled');
  });

  test('reports a declined bonding dialog as not_found', async () => {
    const outcome = await pairWithFirmwareRead(() =>
      Promise.reject(createBleError('DeviceDisconnected')),
    );
    expect(outcome.code).toBe('not_found');
  });

  test('strips padding from the firmware version', async () => {
    const outcome = await pairWithFirmwareRead(() => '2.4.1\0\0');
    expect(outcome.value.info.firmware).toBe('2.4.1');
  });

  test.each([
    ['PoweredOn', { status: 'fulfilled' }],
    ['Unauthorized', { code: 'permission_denied' }],
    ['Unsupported', { code: 'bluetooth_unsupported' }],
  ])('waits through the Unknown state for %s', async (state, expected) => {
    const outcome = await pairWithOverrides(() => ({
      onStateChange(listener) {
        setTimeout(listener, 0, 'Unknown');
        setTimeout(listener, 30_000, state);
        return { remove() {} };
      },
    }));
    expect(outcome).toMatchObject(expected);
  });

  test('reports disabled location services', async () => {
    const outcome = await pairWithOverrides(() => ({
      startDeviceScan: () => Promise.reject(createBleError('LocationServicesDisabled')),
    }));
    expect(outcome.code).toBe('location_off');
  });
});

describe('permission dialogs', () => {
  test('are not shown when canRequestPermission is false', async () => {
    const permission = { isGranted: async () => false, requestGrant: jest.fn() };
    const manager = createBleManagerStandIn(createBraceletSimulator(), 0);
    const bracelet = createBleBracelet({ getManager: () => manager, permission });
    await expect(bracelet.connect(TARGET, { canRequestPermission: false })).rejects.toThrow();
    expect(permission.requestGrant).not.toHaveBeenCalled();
  });

  test('are not triggered by creating the adapter', () => {
    const getManager = jest.fn();
    createBleBracelet({ getManager, permission: {} });
    expect(getManager).not.toHaveBeenCalled();
  });
});
