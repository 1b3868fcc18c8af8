import { useObservable, useSimulation } from '../simulation-hooks';
import { PanelSection } from './controls';

export function NotificationsSection() {
  const { state, notifier } = useSimulation();
  const { displayed } = useObservable(state.notifier);
  return (
    <PanelSection title="Pushes">
      {displayed.length === 0 && (
        <p className="panel-hint">Reminders arrive here. Tap one to open it.</p>
      )}
      {displayed.toReversed().map((notification) => (
        <button
          key={notification.id}
          className="panel-message"
          onClick={() => notifier.tapNotification(notification)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </PanelSection>
  );
}
