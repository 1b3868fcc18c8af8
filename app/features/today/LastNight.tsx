import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { NIGHT_EXCLUSION_LABELS } from '../../../core/format/labels';
import type { NightSummary } from '../../../core/nights/night-summary';
import { MIN_VALID_HOURS } from '../../../core/nights/nights';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { SecondaryText } from '../../ui/Text';
import { NightTiles } from './NightTiles';

export function LastNight({ summary }: { summary: NightSummary | null }) {
  const navigation = useNavigation();
  if (!summary) {
    return (
      <Section title="Last night">
        <ListSection>
          <ListRow
            icon={Moon}
            label="Nothing from last night yet"
            description="If you wore your bracelet, sync to bring it in."
          />
        </ListSection>
      </Section>
    );
  }

  const { night, insufficientReason } = summary;
  const openDay = () => navigation.navigate('DayDetail', { day: night.day });
  return (
    <Section title="Last night" action={{ label: 'See all', onPress: openDay }}>
      {insufficientReason ? (
        <ListSection>
          <ListRow
            icon={Moon}
            label="This night doesn’t count"
            description={
              insufficientReason.code === 'outside_sleep_window'
                ? 'Too much of your sleep fell outside your sleep window.'
                : `Your bracelet measured less than the ${MIN_VALID_HOURS} hours that it needs.`
            }
            onPress={openDay}
          />
        </ListSection>
      ) : (
        <NightTiles summary={summary} />
      )}
      {night.exclusion && (
        <SecondaryText>
          {`Left out of your forecast: ${NIGHT_EXCLUSION_LABELS[night.exclusion].toLowerCase()}.`}
        </SecondaryText>
      )}
    </Section>
  );
}
