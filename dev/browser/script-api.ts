import { selectBraceletSync } from '../../app/state/bracelet/selectors';
import { selectFacts } from '../../app/state/selectors';
import type { FactKind } from '../../core/facts/fact';
import { listFacts } from '../../core/facts/fact-table';
import { toDay, type IsoDate } from '../../core/time/day';
import type { TimeOfDay } from '../../core/time/zone';
import { loadScenario } from '../scenarios/load-scenario';
import { SCENARIOS, type Scenario, type ScenarioName } from '../scenarios/scenarios';
import type { Simulation } from '../simulation/simulation';
import type { SleepKind } from '../simulation/sleep';
import { moveToInstant, moveToTime, sleepNights } from '../simulation/time-controls';
import { setTextScale } from './text-scale';

/** The panel's actions with any arguments, for the console, tests and benchmarks. */
export function createScriptApi(simulation: Simulation) {
  return {
    loadScenario: (scenario: Scenario | ScenarioName) =>
      loadScenario(simulation, typeof scenario === 'string' ? SCENARIOS[scenario] : scenario),
    moveToTime: (date: IsoDate, time: TimeOfDay) => moveToTime(simulation, toDay(date), time),
    sleepNights: (nightCount: number, kind?: SleepKind) =>
      sleepNights(simulation, nightCount, kind),
    waitForServer: () => moveToInstant(simulation, simulation.ports.clock.now()),
    setTextScale,
    hasBraceletSynced: () => selectBraceletSync(simulation.store.getState()).status === 'succeeded',
    listFacts: (kind: FactKind) => listFacts(selectFacts(simulation.store.getState()), kind),
  };
}

declare global {
  interface Window {
    simulator: ReturnType<typeof createScriptApi>;
  }
}
