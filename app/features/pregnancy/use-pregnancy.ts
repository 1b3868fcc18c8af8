import { useMemo } from 'react';
import { getActivePregnancy } from '../../../core/pregnancy/pregnancy';
import {
  getPregnancyProgress,
  type PregnancyProgress,
} from '../../../core/pregnancy/pregnancy-progress';
import { useFacts, useToday } from '../../state/hooks';

/** Can become null under an open screen, when another phone ends the pregnancy. */
export function usePregnancy(): PregnancyProgress | null {
  const facts = useFacts();
  const today = useToday();
  return useMemo(() => {
    const pregnancy = getActivePregnancy(facts, today);
    return pregnancy && getPregnancyProgress(pregnancy, today);
  }, [facts, today]);
}
