import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { FactEdit } from '../../core/facts/fact';
import type { FactTable } from '../../core/facts/fact-table';
import { getActivePregnancy } from '../../core/pregnancy/pregnancy';
import {
  getPregnancyProgress,
  type PregnancyProgress,
} from '../../core/pregnancy/pregnancy-progress';
import type { Day } from '../../core/time/day';
import { saveEdits } from './facts/save-edits';
import type { RootState } from './root-reducer';
import { selectFacts, selectToday } from './selectors';
import type { AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFacts(): FactTable {
  return useAppSelector(selectFacts);
}

export function useToday(): Day {
  return useAppSelector(selectToday);
}

/** The callback returns false when nothing was saved; the failure is shown app-wide. */
export function useSaveEdits(): (edits: readonly FactEdit[]) => boolean {
  const dispatch = useAppDispatch();
  return useCallback((edits) => dispatch(saveEdits(edits)), [dispatch]);
}

/** Can become null under an open screen, when another phone ends the pregnancy. */
export function usePregnancy(): PregnancyProgress | null {
  const facts = useFacts();
  const today = useToday();
  return useMemo(() => {
    const pregnancy = getActivePregnancy(facts, today);
    return pregnancy && getPregnancyProgress(pregnancy, today);
  }, [facts, today]);
}
