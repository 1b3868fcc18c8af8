import { selectPhase } from '../../app/state/selectors';
import {
  createNotifeeLibrary,
  createNotificationSystem,
} from '../../test/support/notification-libraries';
import { onDeviceAccountService } from '../simulation/account-service';
import { createSimulation } from '../simulation/simulation';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { listDevMenuItems } from './dev-menu';
import { createNotifeeNotifier } from './notifee-notifier';

let notifee, simulation;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-05-12T12:00Z'), advanceTimers: true });
  notifee = createNotifeeLibrary(createNotificationSystem());
  simulation = createSimulation({
    accountService: onDeviceAccountService,
    platformPorts: {
      storage: createMemoryStorage(),
      notifier: createNotifeeNotifier(notifee, { now: () => simulation.ports.clock.now() }),
    },
  });
});

afterEach(() => jest.useRealTimers());

function selectMenuItem(title) {
  return listDevMenuItems(simulation)
    .find((item) => item.title === title)
    .runAction();
}

test('the period scenario signs in and displays its confirmation through Notifee', async () => {
  await selectMenuItem('Scenario: Period due');
  await jest.advanceTimersByTimeAsync(0);
  expect(selectPhase(simulation.store.getState())).toBe('ready');
  expect([...notifee.displayed.values()]).toMatchObject([{ data: { type: 'period_confirm' } }]);
});

test('a toggle reports its new state', async () => {
  expect(await selectMenuItem('Toggle: Bluetooth off')).toBe('On');
  expect(simulation.bracelet.getState().isBluetoothOn).toBe(false);
  expect(await selectMenuItem('Toggle: Bluetooth off')).toBe('Off');
});
