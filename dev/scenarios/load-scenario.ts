import { pairBracelet } from '../../app/state/bracelet/pairing';
import { saveEdits } from '../../app/state/facts/save-edits';
import { selectSaveFailure } from '../../app/state/selectors';
import { startApp } from '../../app/state/start-app';
import { syncWithServer } from '../../app/state/sync/sync-account';
import { INITIAL_SIMULATOR_STATE } from '../bracelet/simulator-state';
import type { Simulation } from '../simulation/simulation';
import { DEFAULT_PHYSIOLOGY } from '../simulation/simulation-state';
import { WAKE_TIME } from '../simulation/sleep';
import { getToday, moveToTime } from '../simulation/time-controls';
import { INITIAL_NOTIFIER_STATE } from '../stand-ins/simulated-notifier';
import { createHistoryEdits, type History } from './history';
import { createScenarioAccount, endCurrentSession } from './scenario-account';
import type { Scenario } from './scenarios';

async function saveHistory(simulation: Simulation, history: History): Promise<void> {
  const { store, ports } = simulation;
  if (!(await store.dispatch(pairBracelet(INITIAL_SIMULATOR_STATE.serial)))) {
    throw new Error('Pairing the simulated bracelet failed');
  }
  const edits = createHistoryEdits(history, getToday(simulation), ports.clock.getTimeZone());
  if (!store.dispatch(saveEdits(edits))) {
    throw new Error(`Saving the history failed with "${selectSaveFailure(store.getState())}"`);
  }
  if (!(await store.dispatch(syncWithServer()))) throw new Error('Uploading the history failed');
}

async function applyScenario(simulation: Simulation, scenario: Scenario): Promise<void> {
  const { state, bracelet } = simulation;
  const { history, advanceTo } = scenario;
  state.isOnline.set(true);
  await endCurrentSession(simulation);
  bracelet.setState(INITIAL_SIMULATOR_STATE);
  state.notifier.set(INITIAL_NOTIFIER_STATE);
  state.physiology.set(DEFAULT_PHYSIOLOGY);
  if (!history) return;

  const today = getToday(simulation);
  state.notifier.set({ ...INITIAL_NOTIFIER_STATE, permission: 'granted' });
  state.physiology.set({ noiseScale: history.noiseScale });
  await moveToTime(simulation, today, WAKE_TIME);
  await createScenarioAccount(simulation);
  await saveHistory(simulation, history);
  if (advanceTo) await moveToTime(simulation, today, advanceTo);
}

/** Resets the phone and the bracelet, then signs in to a new account that holds the history. */
export async function loadScenario(simulation: Simulation, scenario: Scenario): Promise<void> {
  simulation.isLoadingScenario.set(true);
  const stopApp = startApp(simulation.store, simulation.ports);
  try {
    await applyScenario(simulation, scenario);
  } finally {
    stopApp();
    simulation.isLoadingScenario.set(false);
  }
}
