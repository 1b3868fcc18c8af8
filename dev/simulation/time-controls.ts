import { selectFacts } from '../../app/state/selectors';
import { syncWithServer } from '../../app/state/sync/sync-account';
import { listReminders } from '../../core/reminders/list-reminders';
import { listDays, type Day } from '../../core/time/day';
import { getInstantAt, getLocalDay, type Instant, type TimeOfDay } from '../../core/time/zone';
import { updateFields } from '../observable';
import { getHormonalState } from './hormonal-state';
import type { Simulation } from './simulation';
import { createSleep, getWakeTime, WAKE_TIME, type SleepKind } from './sleep';

export function getToday({ ports: { clock } }: Simulation): Day {
  return getLocalDay(clock.now(), clock.getTimeZone());
}

/** Moves the server's clock and the phone's together. */
export async function moveToInstant(simulation: Simulation, instant: Instant): Promise<void> {
  const { store, accounts, state, ports } = simulation;
  // An upload in flight would have finished long before the new time.
  await store.dispatch(syncWithServer());
  // The server drops a reminder that is long overdue, so its clock stops at each one on the way.
  for (const { sendAt } of listReminders(selectFacts(store.getState()), ports.clock.now())) {
    if (sendAt < instant) await accounts.setClockOffset?.(sendAt - Date.now());
  }
  const offsetMs = instant - Date.now();
  await accounts.setClockOffset?.(offsetMs);
  updateFields(state.clock, { offsetMs });
}

export function moveToTime(simulation: Simulation, day: Day, time: TimeOfDay): Promise<void> {
  return moveToInstant(simulation, getInstantAt(day, time, simulation.ports.clock.getTimeZone()));
}

/** Records `nightCount` sleeps on the bracelet, and moves to when she wakes from the last. */
export function sleepNights(
  simulation: Simulation,
  nightCount: number,
  kind: SleepKind = 'natural',
): Promise<void> {
  const today = getToday(simulation);
  const facts = selectFacts(simulation.store.getState());
  const timeZone = simulation.ports.clock.getTimeZone();
  const { noiseScale, cycleLength } = simulation.state.physiology.get();
  for (const day of listDays({ first: today + 1, last: today + nightCount })) {
    const hormonalState = getHormonalState(facts, day, cycleLength);
    simulation.bracelet.addSleep(createSleep(kind, { day, timeZone, hormonalState, noiseScale }));
  }
  return moveToTime(simulation, today + nightCount, getWakeTime(kind));
}

/** Moves to tomorrow morning with nothing recorded. */
export function skipNight(simulation: Simulation): Promise<void> {
  return moveToTime(simulation, getToday(simulation) + 1, WAKE_TIME);
}
