import { createBraceletSimulator } from '../../dev/bracelet/bracelet-simulator';
import { TARGET, trackPromise } from '../support/bluetooth';
import { buildNight } from '../support/fact-builders';

const OTHER_TARGET = { ...TARGET, ownerId: 'second-subject' };
const OPTIONS = { canRequestPermission: true };
const RADIO_FAILURES = [
  ['permission_denied', { isPermissionGranted: false }],
  ['bluetooth_off', { isBluetoothOn: false }],
  ['not_found', { isInRange: false }],
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([23, 185, 517])('Bracelet at MTU %i', (mtu) => {
  let simulator;
  let bracelet;

  beforeEach(() => {
    simulator = createBraceletSimulator({ state: { mtu, batteryPct: 64, firmware: '2.4.1' } });
    bracelet = simulator.bracelet;
  });

  async function pairAndClose(target = TARGET) {
    const connection = await bracelet.pair(target);
    await connection.close();
  }

  async function collectScanEvents() {
    const events = [];
    const stopScan = bracelet.scan(
      (discovered) => events.push(discovered),
      (error) => events.push(error.code),
    );
    await jest.runAllTimersAsync();
    return { events, stopScan };
  }

  describe('scan', () => {
    test('reports the serial and battery level', async () => {
      const { events } = await collectScanEvents();
      expect(events).toEqual([{ serial: 'BR-00A1', batteryPct: 64 }]);
    });

    test('reports a bracelet once, however often it advertises', async () => {
      const { events } = await collectScanEvents();
      simulator.setState({ batteryPct: 65 });
      expect(events).toHaveLength(1);
    });

    test('reports nothing after it is stopped', async () => {
      const { events, stopScan } = await collectScanEvents();
      stopScan();
      simulator.setState({ serial: 'BR-00B2' });
      expect(events).toHaveLength(1);
    });

    test('reports nothing when it is stopped before the radio is ready', async () => {
      const listener = jest.fn();
      bracelet.scan(listener, listener)();
      await jest.runAllTimersAsync();
      expect(listener).not.toHaveBeenCalled();
    });

    test('omits an owned bracelet that is off its charger', async () => {
      await pairAndClose();
      simulator.setState({ isOnCharger: false });
      expect((await collectScanEvents()).events).toEqual(['not_found']);
    });

    test('continues while a connection is opened and closed', async () => {
      const { events } = await collectScanEvents();
      const pairing = pairAndClose();
      await jest.advanceTimersByTimeAsync(0);
      simulator.setState({ batteryPct: 65 });
      await pairing;
      simulator.setState({ serial: 'BR-00B2' });
      expect(events.map(({ serial }) => serial)).toEqual(['BR-00A1', 'BR-00B2']);
    });

    test.each(RADIO_FAILURES)('fails with %s', async (code, state) => {
      simulator.setState(state);
      expect((await collectScanEvents()).events).toEqual([code]);
    });
  });

  describe('pair', () => {
    test('reads the firmware version and battery level', async () => {
      const { info } = await bracelet.pair(TARGET);
      expect(info).toEqual({ serial: 'BR-00A1', firmware: '2.4.1', batteryPct: 64 });
    });

    test('keeps nights recorded before the first pairing', async () => {
      simulator.addNight(buildNight('2026-03-01'));
      const connection = await bracelet.pair(TARGET);
      expect(await connection.listNights()).toHaveLength(1);
    });

    test('keeps the nights when the owner pairs again', async () => {
      await pairAndClose();
      simulator.addNight(buildNight('2026-03-01'));
      const connection = await bracelet.pair(TARGET);
      expect(await connection.listNights()).toHaveLength(1);
    });

    test("erases the previous owner's nights", async () => {
      await pairAndClose();
      simulator.addNight(buildNight('2026-03-01'));
      const connection = await bracelet.pair(OTHER_TARGET);
      expect(await connection.listNights()).toEqual([]);
    });

    test.each(RADIO_FAILURES)('fails with %s', async (code, state) => {
      simulator.setState(state);
      const outcome = trackPromise(bracelet.pair(TARGET));
      await jest.runAllTimersAsync();
      expect(outcome).toEqual({ status: 'rejected', code });
    });
  });

  describe('connect', () => {
    beforeEach(() => pairAndClose());

    test("finds the owner's bracelet from a new phone, outside pairing mode", async () => {
      const state = JSON.parse(JSON.stringify({ ...simulator.getState(), isOnCharger: false }));
      const newPhone = createBraceletSimulator({ state });
      const { info } = await newPhone.bracelet.connect(TARGET, OPTIONS);
      expect(info.serial).toBe('BR-00A1');
    });

    test("does not recognise another account's bracelet outside pairing mode", async () => {
      simulator.setState({ isOnCharger: false });
      const outcome = trackPromise(bracelet.connect(OTHER_TARGET, OPTIONS));
      await jest.runAllTimersAsync();
      expect(outcome.code).toBe('not_found');
    });

    test("is refused by another account's bracelet in pairing mode", async () => {
      await expect(bracelet.connect(OTHER_TARGET, OPTIONS)).rejects.toMatchObject({
        code: 'not_owner',
      });
    });

    test('succeeds after a refused handshake', async () => {
      await expect(bracelet.connect(OTHER_TARGET, OPTIONS)).rejects.toThrow();
      await expect(bracelet.connect(TARGET, OPTIONS)).resolves.toHaveProperty('info');
    });

    test('waits until an open connection closes', async () => {
      const first = await bracelet.connect(TARGET, OPTIONS);
      const second = trackPromise(bracelet.connect(TARGET, OPTIONS));
      await jest.runAllTimersAsync();
      expect(second.status).toBe('pending');
      await first.close();
      await jest.runAllTimersAsync();
      expect(second.status).toBe('fulfilled');
    });
  });

  describe('a connection', () => {
    let connection;

    beforeEach(async () => {
      connection = await bracelet.pair(TARGET);
    });

    test('lists nights oldest first, with their sizes', async () => {
      simulator.addNight(buildNight('2026-03-02', { validHours: 3.2, sleepMinutes: 180 }));
      simulator.addNight(buildNight('2026-03-01', { validHours: 7.55, sleepMinutes: 430 }));
      expect(await connection.listNights()).toEqual([
        { nightDate: '2026-03-01', validHours: 7.55, sleepMinutes: 430 },
        { nightDate: '2026-03-02', validHours: 3.2, sleepMinutes: 180 },
      ]);
    });

    test('returns a whole record', async () => {
      simulator.addNight(buildNight('2026-03-01'));
      expect(await connection.getNight('2026-03-01')).toEqual(buildNight('2026-03-01'));
    });

    test('omits a physically impossible measurement', async () => {
      simulator.addNight(buildNight('2026-03-01', { pulseBpm: 0 }));
      expect(await connection.getNight('2026-03-01')).not.toHaveProperty('pulseBpm');
    });

    test('leaves a fetched night on the bracelet', async () => {
      simulator.addNight(buildNight('2026-03-01'));
      await connection.getNight('2026-03-01');
      expect(await connection.listNights()).toHaveLength(1);
    });

    test('refuses a record that fails validation', async () => {
      simulator.addNight(buildNight('2026-03-01', { validHours: 30 }));
      await expect(connection.getNight('2026-03-01')).rejects.toMatchObject({
        code: 'invalid_response',
      });
    });

    test('fails for a date that the bracelet does not hold', async () => {
      await expect(connection.getNight('2026-03-01')).rejects.toMatchObject({
        code: 'invalid_response',
      });
    });

    test.each([
      ['disconnected', { isInRange: false }],
      ['bluetooth_off', { isBluetoothOn: false }],
    ])('fails with %s once the link is lost', async (code, state) => {
      simulator.setState(state);
      await expect(connection.listNights()).rejects.toMatchObject({ code });
    });

    test('can be closed after the link is lost', async () => {
      simulator.setState({ isInRange: false });
      await expect(connection.close()).resolves.toBeUndefined();
    });

    test('leaves no timer running once closed', async () => {
      await connection.listNights();
      await connection.close();
      expect(jest.getTimerCount()).toBe(0);
    });
  });
});
