import { formatDay } from '../../core/format/dates';
import { loadScenario } from '../scenarios/load-scenario';
import { SCENARIOS, type Scenario } from '../scenarios/scenarios';
import {
  BRACELET_CONDITIONS,
  isConditionActive,
  setCondition,
} from '../simulation/bracelet-conditions';
import type { Simulation } from '../simulation/simulation';
import { getToday, skipNight, sleepNights } from '../simulation/time-controls';

interface DevMenuItem {
  title: string;
  /** Resolves to a description of the new state, because the menu cannot show it. */
  runAction(): Promise<string>;
}

function describeSwitch(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}

export function listDevMenuItems(simulation: Simulation): DevMenuItem[] {
  const { bracelet, ports, state } = simulation;
  const describeToday = () => `It is now ${formatDay(getToday(simulation), 'long')}.`;

  async function toggleAirplaneMode(): Promise<string> {
    state.isOnline.set(!state.isOnline.get());
    return describeSwitch(!state.isOnline.get());
  }

  async function openScenario(scenario: Scenario): Promise<string> {
    // A history has reminders on, and on a phone only the system can grant their permission.
    if (scenario.history) await ports.notifier.requestPermission();
    await loadScenario(simulation, scenario);
    return describeToday();
  }

  return [
    { title: 'Sleep a night', runAction: () => sleepNights(simulation, 1).then(describeToday) },
    { title: 'Sleep a week', runAction: () => sleepNights(simulation, 7).then(describeToday) },
    { title: 'Skip a night', runAction: () => skipNight(simulation).then(describeToday) },
    { title: 'Toggle: Airplane mode', runAction: toggleAirplaneMode },
    ...BRACELET_CONDITIONS.map((condition) => ({
      title: `Toggle: ${condition.label}`,
      async runAction() {
        const isActive = !isConditionActive(bracelet.getState(), condition);
        setCondition(bracelet, condition, isActive);
        return describeSwitch(isActive);
      },
    })),
    ...Object.values(SCENARIOS).map((scenario) => ({
      title: `Scenario: ${scenario.label}`,
      runAction: () => openScenario(scenario),
    })),
  ];
}
