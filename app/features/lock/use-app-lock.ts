import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../ports/ports-context';
import type { Unsubscribe } from '../../ports/subscription';
import { useAppSelector } from '../../state/hooks';
import { selectPhase, selectPreferences } from '../../state/selectors';

/** `prompt_due` is locked too: the system prompt opens once the app is in the foreground. */
type LockState = 'prompt_due' | 'locked' | 'unlocked';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// At launch the state can still be "unknown", which must not delay the prompt.
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useAppLock(): { isLocked: boolean; unlockApp: () => void } {
  const { deviceAuthenticator } = usePorts();
  const { isAppLockOn } = useAppSelector(selectPreferences);
  const phase = useAppSelector(selectPhase);
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const [lockState, setLockState] = useState<LockState>('prompt_due');
  const isPromptOpen = useRef(false);

  // Signing in and turning the lock on both authenticate her, so neither needs a second prompt.
  const isSettingKnown = phase !== 'starting' && phase !== 'storage_error';
  if (isSettingKnown && !isAppLockOn && lockState !== 'unlocked') setLockState('unlocked');

  const authenticateUser = useCallback(async () => {
    if (isPromptOpen.current) return;
    isPromptOpen.current = true;
    setLockState('locked');
    try {
      // Without a passcode no prompt can succeed, and removing the passcode required entering it.
      const isAuthenticated =
        !(await deviceAuthenticator.isAvailable()) ||
        (await deviceAuthenticator.authenticate('Unlock Morrow'));
      if (isAuthenticated) setLockState('unlocked');
    } finally {
      isPromptOpen.current = false;
    }
  }, [deviceAuthenticator]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      // Android's passcode prompt is an activity of its own, which backgrounds the app.
      if (status === 'background' && !isPromptOpen.current) setLockState('prompt_due');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isAppLockOn && isInForeground && lockState === 'prompt_due') void authenticateUser();
  }, [isAppLockOn, isInForeground, lockState, authenticateUser]);

  return {
    isLocked: isAppLockOn && lockState !== 'unlocked',
    unlockApp: () => void authenticateUser(),
  };
}
