import { createContext } from 'react';

/** True while the lock screen covers the app. A native modal would show above it, so it must hide. */
export const IsAppLockedContext = createContext(false);
