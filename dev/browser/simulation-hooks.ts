import { DateTime } from 'luxon';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Observable } from '../observable';
import type { Simulation } from '../simulation/simulation';

const MS_PER_MINUTE = 60_000;

export const SimulationContext = createContext<Simulation | null>(null);

export function useSimulation(): Simulation {
  const simulation = useContext(SimulationContext);
  if (!simulation) throw new Error('useSimulation must be called inside SimulationContext');
  return simulation;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Returns the simulated local time, to the minute. */
export function useSimulatedTime(): DateTime {
  const { ports, state } = useSimulation();
  const { timeZone } = useObservable(state.clock);
  const getMinute = () => Math.floor(ports.clock.now() / MS_PER_MINUTE);
  const minute = useSyncExternalStore(ports.clock.subscribe, getMinute);
  return DateTime.fromMillis(minute * MS_PER_MINUTE, { zone: timeZone });
}
