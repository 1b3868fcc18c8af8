import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MIN_CYCLE_LENGTH } from '../../../core/cycles/cycle-spans';
import { getFlowRole, isPeriodDay, type FlowRole } from '../../../core/periods/flow-role';
import { createPeriodOverrideEdits } from '../../../core/periods/period-edits';
import { getActivePregnancy } from '../../../core/pregnancy/pregnancy';
import type { Day } from '../../../core/time/day';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/layout';
import { SecondaryText, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const ROLE_EXPLANATIONS: Record<FlowRole, string> = {
  period_start: 'This is the first day of a period, so a cycle starts here.',
  period: 'This day counts as part of your period.',
  spotting: 'Spotting doesn’t start a new cycle.',
  marked_not_period: 'You said this bleeding was not a period, so it starts no cycle.',
  too_soon: `This began under ${MIN_CYCLE_LENGTH} days after your last period did, so it counts as spotting.`,
  after_pregnancy: 'Bleeding soon after a pregnancy is often not a period, so it starts no cycle.',
  pregnancy: 'Bleeding during a pregnancy starts no cycle.',
};

/** Says how the rules read the bleeding on `day`, and lets her overrule them. */
export function FlowRoleNotice({ day }: { day: Day }) {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const role = getFlowRole(facts, day);
  if (!role) return null;

  const pregnancy = getActivePregnancy(facts, today);
  if (role === 'pregnancy' && pregnancy && day >= pregnancy.lastPeriodDay) {
    return (
      <Banner
        tone="warning"
        title="Tell your midwife or doctor today"
        body="Bleeding in pregnancy has many causes and should always be checked. If it is heavy, or you have pain or feel faint, get urgent help."
        actions={[
          { label: 'See warning signs', onPress: () => navigation.navigate('WarningSigns') },
        ]}
      />
    );
  }

  const isPeriod = isPeriodDay(facts, day);
  return (
    <Stack gap="none" align="flex-start">
      <SecondaryText aria-live="polite">{ROLE_EXPLANATIONS[role]}</SecondaryText>
      {role !== 'pregnancy' && (
        <Touchable
          style={styles.link}
          onPress={() =>
            saveEdits(createPeriodOverrideEdits(facts, day, isPeriod ? 'not_period' : 'period'))
          }
        >
          <Text variant="label" color="accent">
            {isPeriod ? 'This was not a period' : 'This was a period'}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center', marginVertical: -SPACE.sm } });
