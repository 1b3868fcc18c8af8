import { useEffect } from 'react';
import { usePorts } from '../../ports/ports-context';
import { useAppSelector, useAppStore } from '../hooks';
import { selectBraceletSync, selectSleepWindow } from './selectors';
import { syncBracelet } from './sync-bracelet';

/**
 * The system's bonding dialog takes the app out of the foreground during a sync. Without this
 * cooldown, declining it would start another sync, which would open the dialog again.
 */
export const INTERRUPTION_COOLDOWN_MS = 60_000;

/**
 * Syncs on mount, on a return to the foreground, and when the sleep window changes, because the
 * bracelet must recount its nights.
 */
export function useAutomaticSync(): void {
  const store = useAppStore();
  const { clock, lifecycle } = usePorts();
  const { start, end } = useAppSelector(selectSleepWindow);
  useEffect(() => {
    let cooldownEnd = 0;
    const startSync = () => void store.dispatch(syncBracelet({ isAutomatic: true }));
    startSync();
    return lifecycle.subscribe((status) => {
      if (status === 'active') {
        if (clock.now() >= cooldownEnd) startSync();
      } else if (selectBraceletSync(store.getState()).status === 'running') {
        cooldownEnd = clock.now() + INTERRUPTION_COOLDOWN_MS;
      }
    });
  }, [store, clock, lifecycle, start, end]);
}
