import { useState } from 'react';
import { getOpenCycleSpan } from '../../../core/cycles/cycle-spans';
import type { FactEdit } from '../../../core/facts/fact';
import type { FactTable } from '../../../core/facts/fact-table';
import { formatDay } from '../../../core/format/dates';
import {
  createResumePregnancyEdits,
  findOverlappingPregnancy,
} from '../../../core/pregnancy/ended-pregnancy';
import {
  createStartPregnancyEdits,
  resolveDating,
  type PregnancyDating,
} from '../../../core/pregnancy/pregnancy-edits';
import { PREGNANCY_LENGTH_DAYS } from '../../../core/pregnancy/pregnancy-progress';
import type { Day } from '../../../core/time/day';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailScreen } from '../../ui/DetailScreen';
import { PregnancyDateFields } from '../onboarding/PregnancyDateFields';
import { DatingPreview } from './DatingPreview';

function suggestDating(facts: FactTable, today: Day): PregnancyDating | null {
  const span = getOpenCycleSpan(facts, today);
  return span && today - span.start <= PREGNANCY_LENGTH_DAYS ? { lastPeriodDay: span.start } : null;
}

export function StartPregnancyScreen({ navigation }: MainScreenProps<'StartPregnancy'>) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [dating, setDating] = useState(() => suggestDating(facts, today));
  const [isConfirmingResume, setIsConfirmingResume] = useState(false);
  const overlapping =
    dating && findOverlappingPregnancy(facts, resolveDating(dating).lastPeriodDay);

  function saveAndOpenToday(edits: FactEdit[]) {
    setIsConfirmingResume(false);
    if (saveEdits(edits)) navigation.popTo('Tabs', { screen: 'Today' });
  }

  function startPregnancy() {
    if (overlapping) setIsConfirmingResume(true);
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
      {isConfirmingResume && overlapping && (
        <ConfirmSheet
          title="Is this the same pregnancy?"
          body={`These dates overlap one that you marked as ended on ${formatDay(overlapping.endDay, 'withYear')}. If this is a new pregnancy and you had no period in between, enter your best guess at a due date for now.`}
          confirm={{
            label: 'Continue that pregnancy',
            onPress: () => saveAndOpenToday(createResumePregnancyEdits(facts, overlapping)),
          }}
          cancelLabel="Change the date"
          onCancel={() => setIsConfirmingResume(false)}
        />
      )}
    </DetailScreen>
  );
}
