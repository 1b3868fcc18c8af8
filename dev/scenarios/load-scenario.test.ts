import { syncBracelet } from '../../app/state/bracelet/sync-bracelet';
import { selectFacts, selectPhase } from '../../app/state/selectors';
import { startApp } from '../../app/state/start-app';
import { deriveDailyStatus } from '../../core/status/daily-status';
import { createHeadlessSimulation } from '../simulation/headless-simulation';
import { getToday, sleepNights } from '../simulation/time-controls';
import { loadScenario } from './load-scenario';
import { SCENARIOS } from './scenarios';

let stopApp;

// A simulation's clock timers never end, and real ones would keep Jest from exiting.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

async function openScenario(name, date = '2026-05-12') {
  const simulation = createHeadlessSimulation(date);
  await loadScenario(simulation, SCENARIOS[name]);
  stopApp = startApp(simulation.store, simulation.ports);
  return simulation;
}

function getStatus(simulation) {
  return deriveDailyStatus(selectFacts(simulation.store.getState()), getToday(simulation));
}

// The noise of a night depends on its date.
describe.each(['2026-03-29', '2027-01-08', '2031-10-02'])('on %s', (date) => {
  test('the window-opening scenario becomes fertile after one night', async () => {
    const simulation = await openScenario('window-opening', date);
    expect(getStatus(simulation).outlook.fertility).toBe('not_fertile');

    await sleepNights(simulation, 1);
    await simulation.store.dispatch(syncBracelet());

    expect(getStatus(simulation).outlook.fertility).toBe('fertile');
  });

  test('the period-due scenario displays the confirmation reminder', async () => {
    const { state } = await openScenario('period-due', date);

    expect(state.notifier.get().displayed).toMatchObject([{ data: { type: 'period_confirm' } }]);
  });
});

test('the new-user scenario signs out and resets the bracelet', async () => {
  const simulation = await openScenario('pregnant');
  await sleepNights(simulation, 2);

  await loadScenario(simulation, SCENARIOS['new-user']);

  expect(selectPhase(simulation.store.getState())).toBe('signed_out');
  expect(simulation.bracelet.getState()).toMatchObject({ ownerKey: null, nights: [] });
});
