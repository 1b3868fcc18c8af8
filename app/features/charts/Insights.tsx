import Hourglass from 'lucide-react-native/icons/hourglass';
import { useMemo } from 'react';
import { getSetting } from '../../../core/facts/settings';
import { listInsights } from '../../../core/insights/insights';
import { MEDIUM_STRESS_DROP_PERCENT } from '../../../core/nights/stress';
import type { ParameterId } from '../../../core/units/parameters';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { describeInsight } from './describe-insight';

const PARAMETER_EXPLANATIONS: Record<ParameterId, string> = {
  temperature:
    'Your wrist is cooler than a thermometer reading. What matters is the change from your own baseline.',
  pulse: 'Resting pulse is how fast your heart beats while you sleep.',
  hrv: 'Heart rate variability (HRV) is how much the time between heartbeats varies. It tends to be higher when you are rested.',
  breathing: 'Breathing rate is the number of breaths you take in a minute of sleep.',
  sleep: 'Sleep is your deep, light and REM sleep added together.',
  movement: 'Movement runs from 0, lying still, to 100, very restless.',
  heatLoss:
    'Heat loss is an index of how much warmth leaves your skin. Compare it only with your own nights.',
  perfusion:
    'Perfusion is an index of blood flow in your skin. Compare it only with your own nights.',
  bioImpedance:
    'Bio impedance is your skin’s electrical resistance, which changes with water and sweat.',
  sleepQuality:
    'Sleep quality combines how long you slept with how much of it was deep or REM sleep.',
  stress: `Stress is how far your heart rate variability (HRV) fell below your baseline. Under ${MEDIUM_STRESS_DROP_PERCENT.min}% is low and over ${MEDIUM_STRESS_DROP_PERCENT.max}% is high. HRV often dips after ovulation, so a rise then need not mean stress.`,
};

export function Insights({ parameter }: { parameter: ParameterId }) {
  const facts = useFacts();
  const today = useToday();
  const unit = getSetting(facts, 'temperatureUnit');
  const insights = useMemo(() => listInsights(facts, parameter, today), [facts, parameter, today]);

  return (
    <Section title="Your patterns">
      <ListSection footnote={PARAMETER_EXPLANATIONS[parameter]}>
        {insights.map((insight) => {
          const { icon, finding, evidence } = describeInsight(insight, parameter, unit);
          return <ListRow key={insight.code} icon={icon} label={finding} description={evidence} />;
        })}
        {insights.length === 0 && (
          <ListRow
            icon={Hourglass}
            label="Too early to say"
            description="Your first pattern appears after about two weeks of nights."
          />
        )}
      </ListSection>
    </Section>
  );
}
