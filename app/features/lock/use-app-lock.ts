import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { usePorts } from '../../ports/ports-context';
import { useAppSelector } from '../../state/hooks';
import { selectPhase, selectPreferences } from '../../state/selectors';

/** `prompt_due` is locked too: the system prompt opens once the app is in the foreground. */
type LockState = 'prompt_due' | 'locked' | 'unlocked';

export function useAppLock(): { isLocked: boolean; unlockApp: () => void } {
  const { deviceAuthenticator, lifecycle } = usePorts();
  const { isAppLockOn } = useAppSelector(selectPreferences);
  const phase = useAppSelector(selectPhase);
  const appStatus = useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
  // At launch the status can still be "unknown", which must not delay the prompt.
  const isInForeground = appStatus !== 'background' && appStatus !== 'inactive';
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
    return lifecycle.subscribe((status) => {
      // Android's passcode prompt is an activity of its own, which backgrounds the app.
      if (status === 'background' && !isPromptOpen.current) setLockState('prompt_due');
    });
  }, [lifecycle]);

  useEffect(() => {
    if (isAppLockOn && isInForeground && lockState === 'prompt_due') void authenticateUser();
  }, [isAppLockOn, isInForeground, lockState, authenticateUser]);

  return {
    isLocked: isAppLockOn && lockState !== 'unlocked',
    unlockApp: () => void authenticateUser(),
  };
}
