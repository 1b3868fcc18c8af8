import { createSystemLifecycle } from '../../adapters/lifecycle/system-lifecycle';

function createEventSource() {
  const listeners = new Set();
  return {
    addEventListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event) => [...listeners].map((listener) => listener(event)),
  };
}

/** The real adapter over stand-ins for AppState and BackHandler. */
export function createTestLifecycle() {
  const appState = { ...createEventSource(), currentState: 'active' };
  const backHandler = { ...createEventSource(), exitApp: () => setStatus('background') };

  function setStatus(status) {
    appState.currentState = status;
    appState.emitEvent(status);
  }

  return {
    ...createSystemLifecycle(appState, backHandler),
    setStatus,
    /** Returns whether a handler kept the press from the navigator. */
    pressBack: () => backHandler.emitEvent().includes(true),
  };
}
