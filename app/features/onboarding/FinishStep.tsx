import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { useAppDispatch, useSaveEdits, useToday } from '../../state/hooks';
import { enableNotifications } from '../../state/notifications/enable-notifications';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow, ListSection, SwitchRow } from '../../ui/list';
import { createOnboardingEdits, type OnboardingAnswers } from './onboarding-answers';
import { StepScreen } from './StepScreen';

export function FinishStep({ answers }: { answers: OnboardingAnswers }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [areRemindersOn, setAreRemindersOn] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const reminderPurpose =
    answers.goal === 'pregnant' ? 'To sync.' : 'To sync and to confirm your period.';

  async function finishOnboarding() {
    setIsSaving(true);
    // Before the save, so that this system prompt closes before pairing opens the Bluetooth one.
    if (areRemindersOn) await dispatch(enableNotifications());
    saveEdits(createOnboardingEdits(answers, today));
    setIsSaving(false);
  }

  return (
    <StepScreen
      stepNumber={4}
      title="Before you begin"
      footer={<Button label="I understand" isLoading={isSaving} onPress={finishOnboarding} />}
    >
      <Banner title="Medical note" body={MEDICAL_NOTE} />
      <ListSection>
        <ListRow
          icon={Moon}
          label="Wear it every night"
          description="A night counts from four hours of sleep. Open Morrow in the morning to sync."
        />
        <ListRow
          icon={ShieldCheck}
          label="Your data stays yours"
          description="Export it or erase it from Settings whenever you like."
        />
        <SwitchRow
          icon={Bell}
          label="Reminders"
          description={`${reminderPurpose} They say nothing private on your lock screen.`}
          isOn={areRemindersOn}
          onChange={setAreRemindersOn}
        />
      </ListSection>
    </StepScreen>
  );
}
