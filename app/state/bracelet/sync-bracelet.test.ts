import { createSettingEdit } from '../../../core/facts/settings';
import { summarizeNight } from '../../../core/nights/night-summary';
import { getNight } from '../../../core/nights/nights';
import { toDay } from '../../../core/time/day';
import { createBraceletSimulator } from '../../../dev/bracelet/bracelet-simulator';
import { OUTDATED_FIRMWARE } from '../../../dev/bracelet/simulator-state';
import { interceptNotifications, removeByte } from '../../../test/support/bluetooth';
import { createBraceletPhone } from '../../../test/support/bracelet-phone';
import { buildNight } from '../../../test/support/fact-builders';
import { createFaultyStorage } from '../../../test/support/faulty-storage';
import { createTestClock, MS_PER_HOUR, TEST_NOW } from '../../../test/support/test-clock';
import { selectFacts } from '../selectors';
import { signOut } from '../session/account-thunks';
import { unpairBracelet } from './pairing';
import { selectBraceletSync, selectPairedDevice } from './selectors';
import { syncBracelet } from './sync-bracelet';

const NIGHTS = [
  buildNight('2026-05-07'),
  buildNight('2026-05-08', { pulseBpm: 58.4 }),
  buildNight('2026-05-09'),
];

let simulator;
let phone;

async function setUpPairedPhone(simulatorOptions = {}, portOverrides = {}) {
  simulator = createBraceletSimulator(simulatorOptions);
  NIGHTS.forEach(simulator.addNight);
  phone = await createBraceletPhone(simulator, portOverrides);
  phone.pairBracelet();
  await jest.advanceTimersByTimeAsync(1_000);
}

async function runSync(options) {
  phone.dispatch(syncBracelet(options));
  await jest.advanceTimersByTimeAsync(15_000);
  return phone.select(selectBraceletSync);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('syncBracelet', () => {
  beforeEach(() => setUpPairedPhone());

  test('stores every night', async () => {
    expect(await runSync()).toEqual({ status: 'succeeded', savedCount: 3 });
    expect(phone.listNights()).toEqual(NIGHTS);
  });

  test('updates the sync time and battery level', async () => {
    simulator.setState({ batteryPct: 9 });
    await runSync();
    expect(phone.select(selectPairedDevice)).toMatchObject({ lastSyncAt: TEST_NOW, batteryPct: 9 });
  });

  test('fetches no night that is already stored', async () => {
    await runSync();
    expect(await runSync()).toEqual({ status: 'succeeded', savedCount: 0 });
  });

  test.each([
    ['validHours', { validHours: 3.2 }],
    ['sleepMinutes', { sleepMinutes: 400 }],
  ])('fetches a night again once its %s has grown', async (_, partialValues) => {
    simulator.addNight(buildNight('2026-05-09', partialValues));
    await runSync();
    simulator.addNight(NIGHTS[2]);
    await runSync();
    expect(phone.listNights()).toEqual(NIGHTS);
  });

  test("sends the phone's UTC offset", async () => {
    phone.ports.clock.update({ timeZone: 'America/St_Johns' });
    await runSync();
    expect(simulator.getState().settings.utcOffsetMinutes).toBe(-150);
  });

  test('connects once on a double tap', async () => {
    const connect = jest.spyOn(simulator.bracelet, 'connect');
    await Promise.all([phone.dispatch(syncBracelet()), phone.dispatch(syncBracelet())]);
    expect(connect).toHaveBeenCalledTimes(1);
  });

  test('fetches nothing from outdated firmware', async () => {
    simulator.setState({ firmware: OUTDATED_FIRMWARE });
    expect(await runSync()).toMatchObject({ failure: 'firmware_outdated' });
    expect(phone.listNights()).toEqual([]);
  });

  test('records outdated firmware without advancing the sync time', async () => {
    simulator.setState({ firmware: OUTDATED_FIRMWARE });
    await runSync();
    expect(phone.select(selectPairedDevice)).toMatchObject({
      isFirmwareOutdated: true,
      lastSyncAt: null,
    });
  });

  test('fails without a paired bracelet', async () => {
    phone.dispatch(unpairBracelet());
    expect(await runSync()).toMatchObject({ failure: 'not_paired' });
  });
});

describe('a sleep from 08:30 to 15:30', () => {
  const day = toDay('2026-05-06');
  const getInsufficientReason = () =>
    summarizeNight(phone.select(selectFacts), day).insufficientReason;

  beforeEach(async () => {
    await setUpPairedPhone();
    const measurements = { sleepMinutes: 400 };
    simulator.addSleep({
      start: '2026-05-06T08:30:00+01:00',
      end: '2026-05-06T15:30:00+01:00',
      measurements,
    });
    await runSync();
  });

  test('is insufficient because of the default sleep window', () => {
    expect(getInsufficientReason()).toHaveProperty('suggestedWindow');
  });

  test('is valid once the suggested window is synced', async () => {
    phone.saveEdits(createSettingEdit('sleepWindow', getInsufficientReason().suggestedWindow));
    await runSync();
    expect(getNight(phone.select(selectFacts), day)).toMatchObject({
      quality: 'valid',
      validHours: 7,
    });
  });
});

describe('an automatic sync that fails', () => {
  beforeEach(async () => {
    await setUpPairedPhone();
    simulator.setState({ isInRange: false });
  });

  test('shows no failure', async () => {
    expect(await runSync({ isAutomatic: true })).toEqual({ status: 'idle' });
  });

  test('shows its failure when she tapped during it', async () => {
    phone.dispatch(syncBracelet({ isAutomatic: true }));
    expect(await runSync()).toMatchObject({ failure: 'not_found' });
  });

  test('does not hide a failure that was already shown', async () => {
    await runSync();
    expect(await runSync({ isAutomatic: true })).toMatchObject({ failure: 'not_found' });
  });
});

describe('a sync that is interrupted after its first night', () => {
  beforeEach(async () => {
    await setUpPairedPhone({ frameDelayMs: 10 });
    phone.dispatch(syncBracelet());
    const isRunning = () => phone.select(selectBraceletSync).status === 'running';
    while (isRunning() && phone.listNights().length === 0) await jest.advanceTimersByTimeAsync(10);
  });

  test('has reported its progress', () => {
    expect(phone.select(selectBraceletSync)).toMatchObject({
      stage: 'transferring',
      savedCount: 1,
      totalCount: 3,
    });
  });

  test('does not restore a device that she unpaired', async () => {
    phone.dispatch(unpairBracelet());
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.select(selectPairedDevice)).toBeNull();
  });

  test('writes no night to the account that signs in next', async () => {
    await phone.dispatch(signOut());
    await phone.signInToNewAccount();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.listNights()).toEqual([]);
  });
});

test('keeps the other nights when one is corrupt on every attempt', async () => {
  const decorateManager = interceptNotifications((frame) => [
    frame.includes('58.4') ? removeByte(frame, frame.indexOf('58.4')) : frame,
  ]);
  await setUpPairedPhone({ decorateManager });
  expect(await runSync()).toEqual({ status: 'failed', failure: 'invalid_response', savedCount: 2 });
  expect(phone.listNights()).toEqual([NIGHTS[0], NIGHTS[2]]);
});

test('reports a night that could not be saved', async () => {
  const storage = createFaultyStorage();
  await setUpPairedPhone({}, { storage });
  storage.remainingWriteCount = 0;
  expect(await runSync()).toEqual({ status: 'failed', failure: 'save_failed', savedCount: 0 });
});

test('a wrong phone clock does not shift lastSyncAt, from which reminders count', async () => {
  const clock = createTestClock(TEST_NOW - 48 * MS_PER_HOUR);
  const skewedPhone = await createBraceletPhone(createBraceletSimulator(), { clock });
  await skewedPhone.pairBracelet();
  await skewedPhone.dispatch(syncBracelet());
  expect(skewedPhone.getValue('device', 'BR-00A1').lastSyncAt).toBe(TEST_NOW);
});
