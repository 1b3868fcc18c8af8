import { useState } from 'react';
import { ConditionsSection } from './ConditionsSection';
import type { RunTask } from './controls';
import { InboxSection } from './InboxSection';
import { NightsSection } from './NightsSection';
import { NotificationsSection } from './NotificationsSection';
import './panel.css';
import { ScenariosSection } from './ScenariosSection';
import { TimeSection } from './TimeSection';

export function ControlPanel({ hasServer }: { hasServer: boolean }) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runTask: RunTask = (task) => {
    setIsBusy(true);
    setErrorMessage(null);
    task()
      .catch((error: Error) => setErrorMessage(error.message))
      .finally(() => setIsBusy(false));
  };

  return (
    <aside className="panel" aria-label="Simulator" aria-busy={isBusy}>
      <h1>Simulator</h1>
      <p className="panel-hint">
        {hasServer
          ? 'Connected to the real server and PostgreSQL.'
          : 'On-device accounts: everything stays in this browser. Set DATABASE_URL to run the real server.'}
      </p>
      {errorMessage && (
        <p className="panel-error" role="alert">
          {errorMessage}
        </p>
      )}
      <fieldset className="panel-sections" disabled={isBusy}>
        <div>
          <ScenariosSection runTask={runTask} />
          <NightsSection runTask={runTask} />
          <TimeSection runTask={runTask} />
        </div>
        <div>
          <ConditionsSection />
          <NotificationsSection />
          <InboxSection />
        </div>
      </fieldset>
    </aside>
  );
}
