import Sunrise from 'lucide-react-native/icons/sunrise';
import { findPredictionChange } from '../../../core/fertility/prediction-change';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { deriveTrackingState } from '../../../core/status/daily-status';
import {
  describePredictionChange,
  describeReason,
  FERTILITY_LABELS,
} from '../../content/status-text';
import { useFacts, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { buildCycleChartView } from '../../ui/chart/cycle-chart-view';
import { ParameterChart } from '../../ui/chart/ParameterChart';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { SecondaryText } from '../../ui/Text';
import { ConfidenceCard } from './ConfidenceCard';
import { EvidenceNights } from './EvidenceNights';

export function StatusDetailScreen() {
  const facts = useFacts();
  const today = useToday();
  const tracking = deriveTrackingState(facts, today);

  // Another phone can change the goal or the cycle while this screen is open.
  if (tracking.mode !== 'cycle') {
    return (
      <DetailScreen>
        <EmptyState icon={Sunrise} title="There is no fertility status today" />
      </DetailScreen>
    );
  }

  const { outlook } = tracking;
  const change = findPredictionChange(facts, today);
  return (
    <DetailScreen
      title={`Why “${FERTILITY_LABELS[outlook.fertility]}”?`}
      subtitle={describeReason(outlook.reason, today)}
    >
      {change && <Banner title="Since yesterday" body={describePredictionChange(change)} />}
      {outlook.ovulation && (
        <Section title="How sure is this?">
          <ConfidenceCard forecast={outlook.ovulation} cycleStart={outlook.cycle.start} />
        </Section>
      )}
      <Section title="The nights behind it">
        <EvidenceNights reason={outlook.reason} />
      </Section>
      <Section title="Temperature this cycle">
        <ParameterChart view={buildCycleChartView(facts, outlook.cycle, 'temperature', today)} />
      </Section>
      <SecondaryText>{MEDICAL_NOTE}</SecondaryText>
    </DetailScreen>
  );
}
