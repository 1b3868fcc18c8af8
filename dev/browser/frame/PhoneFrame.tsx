import { App } from '../../../app/App';
import { useObservable, useSimulation } from '../simulation-hooks';
import type { DialogHost } from './dialog-host';
import { StatusBar } from './StatusBar';
import { SystemSheet } from './SystemSheet';

export function PhoneFrame({ dialogs }: { dialogs: DialogHost }) {
  const { ports, store, isLoadingScenario } = useSimulation();
  const isLoading = useObservable(isLoadingScenario);
  const dialog = useObservable(dialogs.openDialog);
  return (
    <main className="phone">
      <StatusBar />
      <div className="phone-app">
        {isLoading ? (
          <p className="phone-loading">Loading the scenario…</p>
        ) : (
          <App ports={ports} store={store} />
        )}
      </div>
      <div className="home-bar" />
      {dialog && (
        <SystemSheet
          title={dialog.title}
          confirmLabel={dialog.confirmLabel}
          cancelLabel={dialog.cancelLabel}
          onConfirm={() => dialog.close(true)}
          onCancel={() => dialog.close(false)}
        >
          <p>{dialog.message}</p>
        </SystemSheet>
      )}
    </main>
  );
}
