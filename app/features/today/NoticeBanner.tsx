import { useNavigation } from '@react-navigation/native';
import { createDismissalEdits, type Notice } from '../../../core/notices/notice';
import { listNotices } from '../../../core/notices/notices';
import { describeNotice } from '../../content/notice-text';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import type { ButtonProps } from '../../ui/Button';
import { Text } from '../../ui/Text';

/** Shows only the highest-priority notice, to keep Today simple. */
export function NoticeBanner() {
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const [firstNotice] = listNotices(useFacts(), useToday());

  function listActions(notice: Notice): ButtonProps[] {
    switch (notice.code) {
      case 'positive_pregnancy_test':
        return [
          { label: 'Start pregnancy mode', onPress: () => navigation.navigate('StartPregnancy') },
        ];
      case 'missing_periods':
      case 'no_recent_period':
        return [{ label: 'Add a period', onPress: () => navigation.navigate('LogPeriod') }];
      case 'unlogged_period':
        return [
          {
            label: 'Add a period',
            onPress: () => navigation.navigate('LogPeriod', { day: notice.likelyStart }),
          },
        ];
      case 'sleep_window':
        return [{ label: 'Move sleep window', onPress: () => navigation.navigate('SleepWindow') }];
      case 'unusual_cycle_lengths':
      case 'trying_duration':
        return [
          { label: 'Make a summary', onPress: () => navigation.navigate('ClinicianSummary') },
        ];
      case 'pregnancy_test_due':
      case 'long_bleed':
        return [];
    }
  }

  if (!firstNotice) return null;
  return (
    <Banner
      {...describeNotice(firstNotice)}
      actions={listActions(firstNotice)}
      onDismiss={() => saveEdits(createDismissalEdits(firstNotice))}
    >
      {firstNotice.source !== undefined && (
        <Text variant="caption" color="textMuted">{`Source: ${firstNotice.source}`}</Text>
      )}
    </Banner>
  );
}
