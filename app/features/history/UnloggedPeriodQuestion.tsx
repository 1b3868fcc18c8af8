import { useNavigation } from '@react-navigation/native';
import { createCycleExclusionEdits } from '../../../core/cycles/cycle-edits';
import { findUnloggedPeriodQuestion } from '../../../core/notices/cycle-notices';
import { createDismissalEdits } from '../../../core/notices/notice';
import type { Day } from '../../../core/time/day';
import { describeNotice } from '../../content/notice-text';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';

export function UnloggedPeriodQuestion({ cycleStart }: { cycleStart: Day }) {
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const notice = findUnloggedPeriodQuestion(useFacts(), cycleStart, useToday());
  if (!notice) return null;
  return (
    <Banner
      {...describeNotice(notice)}
      actions={[
        {
          label: 'Add a period',
          onPress: () => navigation.navigate('LogPeriod', { day: notice.likelyStart }),
        },
        {
          label: 'Leave out of averages',
          onPress: () => saveEdits(createCycleExclusionEdits(cycleStart, true)),
        },
      ]}
      onDismiss={() => saveEdits(createDismissalEdits(notice))}
    />
  );
}
