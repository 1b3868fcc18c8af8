import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createSettingEdit } from '../../../core/facts/settings';
import { createBraceletSimulator } from '../../../dev/bracelet/bracelet-simulator';
import { createBraceletPhone } from '../../../test/support/bracelet-phone';
import { buildNight } from '../../../test/support/fact-builders';
import { PortsContext } from '../../ports/ports-context';
import { selectBraceletSync } from './selectors';
import { syncBracelet } from './sync-bracelet';
import { INTERRUPTION_COOLDOWN_MS, useAutomaticSync } from './use-automatic-sync';

let simulator;
let phone;

const waitForSync = () =>
  phone.waitUntil((state) => selectBraceletSync(state).status !== 'running');

beforeEach(async () => {
  simulator = createBraceletSimulator();
  simulator.addNight(buildNight('2026-05-09'));
  phone = await createBraceletPhone(simulator);
  await phone.pairBracelet();

  renderHook(useAutomaticSync, {
    wrapper: ({ children }) => (
      <PortsContext value={phone.ports}>
        <Provider store={phone.getStore()}>{children}</Provider>
      </PortsContext>
    ),
  });
  await waitForSync();
});

async function returnWithNewNight() {
  simulator.addNight(buildNight('2026-05-10'));
  phone.ports.lifecycle.setStatus('active');
  await waitForSync();
}

test('syncs at launch', () => {
  expect(phone.listNights()).toHaveLength(1);
});

test('syncs on a return to the foreground', async () => {
  phone.ports.lifecycle.setStatus('background');
  await returnWithNewNight();
  expect(phone.listNights()).toHaveLength(2);
});

test('sends a new sleep window at once', async () => {
  const sleepWindow = { start: '04:00', end: '20:00' };
  act(() => void phone.saveEdits(createSettingEdit('sleepWindow', sleepWindow)));
  await waitForSync();
  expect(simulator.getState().settings.sleepWindow).toEqual({ startMinute: 240, endMinute: 1200 });
});

test('sends a sleep window that is saved during a transfer', async () => {
  simulator.addNight(buildNight('2026-05-10'));
  const sync = phone.dispatch(syncBracelet());
  await phone.waitUntil((state) => selectBraceletSync(state).stage === 'transferring');
  act(
    () => void phone.saveEdits(createSettingEdit('sleepWindow', { start: '04:00', end: '20:00' })),
  );
  await sync;
  expect(simulator.getState().settings.sleepWindow).toEqual({ startMinute: 240, endMinute: 1200 });
});

describe.each(['inactive', 'background'])('after the %s state interrupts a sync', (status) => {
  beforeEach(async () => {
    const sync = phone.dispatch(syncBracelet());
    phone.ports.lifecycle.setStatus(status);
    await sync;
  });

  test('does not sync on an immediate return', async () => {
    await returnWithNewNight();
    expect(phone.listNights()).toHaveLength(1);
  });

  test('syncs on a return after the cooldown', async () => {
    const { clock } = phone.ports;
    clock.update({ now: clock.now() + INTERRUPTION_COOLDOWN_MS });
    await returnWithNewNight();
    expect(phone.listNights()).toHaveLength(2);
  });
});
