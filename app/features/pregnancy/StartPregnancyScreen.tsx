import { useState } from 'react';
import type { FactEdit } from '../../../core/facts/fact';
import { formatDay } from '../../../core/format/dates';
import { findOverlappingPregnancy } from '../../../core/pregnancy/ended-pregnancy';
import {
  createResumePregnancyEdits,
  createStartPregnancyEdits,
  resolveDating,
  suggestDating,
} from '../../../core/pregnancy/pregnancy-edits';
import { PregnancyDateFields } from '../../components/PregnancyDateFields';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailScreen } from '../../ui/DetailScreen';
import { DatingPreview } from './DatingPreview';

export function StartPregnancyScreen({ navigation }: MainScreenProps<'StartPregnancy'>) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [dating, setDating] = useState(() => suggestDating(facts, today));
  const [isConfirmingResume, setIsConfirmingResume] = useState(false);
  const overlappingPregnancy =
    dating && findOverlappingPregnancy(facts, resolveDating(dating).lastPeriodDay);

  function saveAndOpenToday(edits: FactEdit[]) {
    setIsConfirmingResume(false);
    if (saveEdits(edits)) navigation.popTo('Tabs', { screen: 'Today' });
  }

  function startPregnancy() {
    if (overlappingPregnancy) setIsConfirmingResume(true);
    else if (dating) saveAndOpenToday(createStartPregnancyEdits(dating));
  }

  return (
    <DetailScreen
      title="Pregnancy mode"
      subtitle="Follow your weeks and trends. Fertile days and period questions stop, and your past cycles are kept."
      footer={<Button label="Start pregnancy mode" isDisabled={!dating} onPress={startPregnancy} />}
    >
      <PregnancyDateFields value={dating} onChange={setDating} />
      {dating && <DatingPreview dating={dating} />}
      {isConfirmingResume && overlappingPregnancy && (
        <ConfirmSheet
          title="Is this the same pregnancy?"
          body={`These dates overlap one that you marked as ended on ${formatDay(overlappingPregnancy.endDay, 'withYear')}. If this is a new pregnancy and you had no period in between, enter your best guess at a due date for now.`}
          confirm={{
            label: 'Continue that pregnancy',
            onPress: () => saveAndOpenToday(createResumePregnancyEdits(overlappingPregnancy)),
          }}
          cancelLabel="Change the date"
          onCancel={() => setIsConfirmingResume(false)}
        />
      )}
    </DetailScreen>
  );
}
