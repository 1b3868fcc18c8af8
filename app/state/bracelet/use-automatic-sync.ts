import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../hooks';
import { syncBracelet } from './sync-bracelet';

/** Syncs on mount and whenever the app returns to the foreground. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const startSync = () => void dispatch(syncBracelet({ isAutomatic: true }));
    startSync();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') startSync();
    });
    return () => subscription.remove();
  }, [dispatch]);
}
