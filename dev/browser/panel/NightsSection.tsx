import { useState } from 'react';
import { SLEEP_KIND_LABELS, type SleepKind } from '../../simulation/sleep';
import { skipNight, sleepNights } from '../../simulation/time-controls';
import { useObservable, useSimulation } from '../simulation-hooks';
import { PanelSection, type RunTask } from './controls';

const CYCLE_LENGTHS = [24, 26, 28, 30, 35, 50, 60, 70, 99];

export function NightsSection({ runTask }: { runTask: RunTask }) {
  const simulation = useSimulation();
  const { nights } = useObservable(simulation.state.bracelet);
  const physiology = useObservable(simulation.state.physiology);
  const [kind, setKind] = useState<SleepKind>('natural');

  function setCycleLength(value: string) {
    simulation.state.physiology.set({
      ...physiology,
      cycleLength: value ? Number(value) : undefined,
    });
  }

  return (
    <PanelSection title="Nights">
      <label className="panel-field">
        Sleep
        <select value={kind} onChange={(event) => setKind(event.target.value as SleepKind)}>
          {Object.entries(SLEEP_KIND_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label className="panel-field">
        Cycle
        <select
          value={physiology.cycleLength ?? ''}
          onChange={(event) => setCycleLength(event.target.value)}
        >
          <option value="">As long as she entered</option>
          {CYCLE_LENGTHS.map((length) => (
            <option key={length} value={length}>
              {length} days
            </option>
          ))}
        </select>
      </label>
      <div className="panel-buttons">
        <button onClick={() => runTask(() => sleepNights(simulation, 1, kind))}>
          Sleep a night
        </button>
        <button onClick={() => runTask(() => sleepNights(simulation, 7, kind))}>
          Sleep a week
        </button>
        <button onClick={() => runTask(() => skipNight(simulation))}>Skip a night</button>
      </div>
      <p className="panel-hint">The bracelet holds {nights.length} of 10 nights.</p>
    </PanelSection>
  );
}
