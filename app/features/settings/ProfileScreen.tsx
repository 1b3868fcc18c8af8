import { createSettingEdit, getProfile } from '../../../core/facts/settings';
import { toDay, toIsoDate } from '../../../core/time/day';
import { BirthDateField } from '../../components/BirthDateField';
import { useAppSelector, useFacts, useSaveEdits } from '../../state/hooks';
import { selectEmail } from '../../state/selectors';
import { DetailScreen } from '../../ui/DetailScreen';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { SecondaryText } from '../../ui/Text';

export function ProfileScreen() {
  const saveEdits = useSaveEdits();
  const profile = getProfile(useFacts());
  const email = useAppSelector(selectEmail);
  return (
    <DetailScreen title="Profile" subtitle="Morrow asks for little, and never for your name.">
      <ListSection>
        <ListRow label="Email" value={email ?? undefined} />
      </ListSection>
      <Stack gap="sm">
        <BirthDateField
          value={profile && toDay(profile.dateOfBirth)}
          onChange={(day) =>
            saveEdits([createSettingEdit('profile', { dateOfBirth: toIsoDate(day) })])
          }
        />
        <SecondaryText>
          Advice on when to see a doctor about conceiving depends on age.
        </SecondaryText>
      </Stack>
    </DetailScreen>
  );
}
