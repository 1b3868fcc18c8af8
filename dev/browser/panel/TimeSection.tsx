import type { DurationLike } from 'luxon';
import { useState, type FormEvent } from 'react';
import { toDay } from '../../../core/time/day';
import { moveToInstant, moveToTime } from '../../simulation/time-controls';
import { useObservable, useSimulatedTime, useSimulation } from '../simulation-hooks';
import { PanelSection, type RunTask } from './controls';

const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export function TimeSection({ runTask }: { runTask: RunTask }) {
  const simulation = useSimulation();
  const time = useSimulatedTime();
  const clock = useObservable(simulation.state.clock);
  const [typedDateTime, setTypedDateTime] = useState<string | null>(null);
  const dateTime = typedDateTime ?? time.toFormat("yyyy-MM-dd'T'HH:mm");

  function advanceBy(duration: DurationLike) {
    runTask(() => moveToInstant(simulation, time.plus(duration).toMillis()));
  }

  function submitDateTime(event: FormEvent) {
    event.preventDefault();
    const [date = '', timeOfDay = ''] = dateTime.split('T');
    setTypedDateTime(null);
    runTask(() => moveToTime(simulation, toDay(date), timeOfDay));
  }

  return (
    <PanelSection title="Date and zone">
      <form className="panel-form" onSubmit={submitDateTime}>
        <input
          type="datetime-local"
          aria-label="Date and time"
          required
          min="2000-01-01T00:00"
          max="2089-12-31T23:59"
          value={dateTime}
          onChange={(event) => setTypedDateTime(event.target.value)}
        />
        <button>Set</button>
      </form>
      <select
        aria-label="Time zone"
        value={clock.timeZone}
        onChange={(event) => simulation.state.clock.set({ ...clock, timeZone: event.target.value })}
      >
        {[...new Set([...TIME_ZONES, clock.timeZone])].map((timeZone) => (
          <option key={timeZone}>{timeZone}</option>
        ))}
      </select>
      <div className="panel-buttons">
        <button onClick={() => advanceBy({ hours: 1 })}>+1 hour</button>
        <button onClick={() => advanceBy({ days: 1 })}>+1 day</button>
        <button onClick={() => runTask(() => moveToInstant(simulation, Date.now()))}>
          Real time
        </button>
      </div>
    </PanelSection>
  );
}
