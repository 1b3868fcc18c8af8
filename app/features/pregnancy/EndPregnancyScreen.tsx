import { useState } from 'react';
import {
  createDeletePregnancyEdits,
  createEndPregnancyEdits,
  type PregnancyEnding,
} from '../../../core/pregnancy/pregnancy-edits';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, usePregnancy, useSaveEdits } from '../../state/hooks';
import { EndPregnancyForm } from './EndPregnancyForm';
import { PregnancyEndedScreen } from './PregnancyEndedScreen';
import { PregnancyOffScreen } from './PregnancyOffScreen';

export function EndPregnancyScreen({ navigation, route }: MainScreenProps<'EndPregnancy'>) {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  const pregnancy = usePregnancy();
  const [savedEnding, setSavedEnding] = useState<PregnancyEnding | null>(null);
  const openToday = () => navigation.popTo('Tabs', { screen: 'Today' });

  function endPregnancy(ending: PregnancyEnding) {
    if (saveEdits(createEndPregnancyEdits(facts, ending))) setSavedEnding(ending);
  }

  function deletePregnancy() {
    if (saveEdits(createDeletePregnancyEdits(facts))) openToday();
  }

  if (savedEnding) return <PregnancyEndedScreen ending={savedEnding} onDone={openToday} />;
  if (!pregnancy) return <PregnancyOffScreen />;
  return (
    <EndPregnancyForm
      pregnancy={pregnancy}
      initialGoal={route.params?.goal ?? 'paused'}
      onEnd={endPregnancy}
      onDelete={deletePregnancy}
    />
  );
}
