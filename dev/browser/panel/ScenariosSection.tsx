import { useSyncExternalStore } from 'react';
import { selectEmail } from '../../../app/state/selectors';
import { loadScenario } from '../../scenarios/load-scenario';
import { isScenarioEmail, SCENARIO_PASSWORD } from '../../scenarios/scenario-account';
import { SCENARIOS } from '../../scenarios/scenarios';
import { useSimulation } from '../simulation-hooks';
import { PanelSection, type RunTask } from './controls';

export function ScenariosSection({ runTask }: { runTask: RunTask }) {
  const simulation = useSimulation();
  const { store } = simulation;
  const email = useSyncExternalStore(store.subscribe, () => selectEmail(store.getState()));
  return (
    <PanelSection title="Scenarios">
      <div className="panel-buttons">
        {Object.entries(SCENARIOS).map(([name, scenario]) => (
          <button key={name} onClick={() => runTask(() => loadScenario(simulation, scenario))}>
            {scenario.label}
          </button>
        ))}
      </div>
      {email !== null && isScenarioEmail(email) && (
        <p className="panel-hint">
          This account is <strong>{email}</strong>, with the password{' '}
          <strong>{SCENARIO_PASSWORD}</strong>.
        </p>
      )}
    </PanelSection>
  );
}
