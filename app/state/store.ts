import { configureStore } from '@reduxjs/toolkit';
import type { Ports } from '../ports/ports';
import type { ThunkContext } from './app-thunk';
import { createSessionStore } from './persistence/session-store';
import { rootReducer } from './root-reducer';
import { clockChanged, readClock } from './time/time-slice';

export function createAppStore(ports: Ports) {
  const context: ThunkContext = {
    ports,
    sessionStore: createSessionStore(ports.secrets),
    account: null,
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every fact on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The state is health data.
    devTools: false,
  });
  store.dispatch(clockChanged(readClock(ports.clock)));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
