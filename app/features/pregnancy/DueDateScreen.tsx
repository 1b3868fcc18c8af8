import { useState } from 'react';
import {
  createRedatePregnancyEdits,
  type PregnancyDating,
} from '../../../core/pregnancy/pregnancy-edits';
import { PregnancyDateFields } from '../../components/PregnancyDateFields';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, usePregnancy, useSaveEdits } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { DatingPreview } from './DatingPreview';
import { PregnancyOffScreen } from './PregnancyOffScreen';

export function DueDateScreen({ navigation }: MainScreenProps<'DueDate'>) {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  const pregnancy = usePregnancy();
  const [editedDating, setEditedDating] = useState<PregnancyDating | null>(null);
  if (!pregnancy) return <PregnancyOffScreen />;

  const dating = editedDating ?? { dueDay: pregnancy.dueDay };

  function saveDating() {
    if (saveEdits(createRedatePregnancyEdits(facts, dating))) navigation.goBack();
  }

  return (
    <DetailScreen
      title="Your due date"
      subtitle="If a scan or your clinic gave you a date, use that one. Your weeks and articles follow it."
      footer={<Button label="Save" onPress={saveDating} />}
    >
      <PregnancyDateFields value={dating} onChange={setEditedDating} />
      <DatingPreview dating={dating} />
    </DetailScreen>
  );
}
