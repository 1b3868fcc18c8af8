import { createBraceletSimulator } from '../../../dev/bracelet/bracelet-simulator';
import { createBraceletPhone } from '../../../test/support/bracelet-phone';
import { buildNight } from '../../../test/support/fact-builders';
import { TEST_NOW } from '../../../test/support/test-clock';
import { pairBracelet, startScan, stopScan, unpairBracelet } from './pairing';
import { selectPairedDevice, selectPairing } from './selectors';
import { syncBracelet } from './sync-bracelet';

let simulator;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  simulator = createBraceletSimulator({ state: { batteryPct: 64, firmware: '2.4.1' } });
  phone = await createBraceletPhone(simulator);
});
afterEach(() => jest.useRealTimers());

describe('startScan', () => {
  test('lists a bracelet once, even when started twice', async () => {
    phone.dispatch(startScan());
    phone.dispatch(startScan());
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.select(selectPairing).discovered).toEqual([{ serial: 'BR-00A1', batteryPct: 64 }]);
  });

  test('reports a denied permission', async () => {
    simulator.setState({ isPermissionGranted: false });
    phone.dispatch(startScan());
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.select(selectPairing)).toMatchObject({
      status: 'idle',
      failure: 'permission_denied',
    });
  });

  test('reports no failure once stopped', async () => {
    simulator.setState({ isInRange: false });
    phone.dispatch(startScan());
    phone.dispatch(stopScan());
    await jest.advanceTimersByTimeAsync(15_000);
    expect(phone.select(selectPairing)).toMatchObject({ status: 'idle', failure: null });
  });
});

describe('pairBracelet', () => {
  test('stores the device', async () => {
    expect(await phone.pairBracelet()).toBe(true);
    expect(phone.getValue('device', 'BR-00A1')).toEqual({
      firmware: '2.4.1',
      batteryPct: 64,
      pairedAt: TEST_NOW,
      lastSyncAt: null,
    });
  });

  test('sets the UTC offset, so that her first night gets its local date', async () => {
    phone.ports.clock.update({ timeZone: 'Pacific/Auckland' });
    await phone.pairBracelet();
    expect(simulator.getState().settings.utcOffsetMinutes).toBe(720);
  });

  test('pairs once on a double tap', async () => {
    expect(await Promise.all([phone.pairBracelet(), phone.pairBracelet()])).toEqual([true, false]);
  });

  test('replaces the previous bracelet', async () => {
    await phone.pairBracelet();
    simulator.setState({ serial: 'BR-00B2', ownerKey: null });
    await phone.pairBracelet();
    expect(phone.select(selectPairedDevice).serial).toBe('BR-00B2');
    expect(phone.getValue('device', 'BR-00A1')).toBeNull();
  });

  test('keeps the previous bracelet when the new one is not found', async () => {
    await phone.pairBracelet();
    phone.dispatch(pairBracelet('BR-00B2'));
    await jest.advanceTimersByTimeAsync(15_000);
    expect(phone.select(selectPairing).failure).toBe('not_found');
    expect(phone.select(selectPairedDevice).serial).toBe('BR-00A1');
  });
});

describe('unpairBracelet', () => {
  beforeEach(async () => {
    simulator.addNight(buildNight('2026-05-10'));
    await phone.pairBracelet();
    await phone.dispatch(syncBracelet());
    phone.dispatch(unpairBracelet());
  });

  test('removes the device and keeps its nights', () => {
    expect(phone.select(selectPairedDevice)).toBeNull();
    expect(phone.listNights()).toHaveLength(1);
  });

  test('duplicates no night when the bracelet is paired again', async () => {
    await phone.pairBracelet();
    await phone.dispatch(syncBracelet());
    expect(phone.listNights()).toHaveLength(1);
  });
});
