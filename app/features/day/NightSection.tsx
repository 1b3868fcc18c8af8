import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import { getSetting } from '../../../core/facts/settings';
import { capitalizeText, formatCount } from '../../../core/format/text';
import type { Baseline } from '../../../core/nights/baseline';
import { summarizeNight } from '../../../core/nights/night-summary';
import type { Day } from '../../../core/time/day';
import { MEASURED_PARAMETER_IDS, PARAMETERS } from '../../../core/units/parameters';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { Tile, TileGrid } from '../../ui/tiles';
import { InsufficientNightNotice } from './InsufficientNightNotice';
import { ParameterRow } from './ParameterRow';
import { SleepPhases } from './SleepPhases';

const BASELINE_SOURCES: Record<Baseline['source'], string> = {
  current_cycle: 'early in this cycle',
  previous_cycle: 'early in the cycle before',
  rolling: 'just before this one',
  provisional: 'from when you began, so it is provisional',
};

function describeBaseline(baseline: Baseline | null): string {
  if (!baseline)
    return 'There were too few earlier nights for a baseline to compare this one with.';
  return `Your baseline is the average of ${formatCount(baseline.nights.length, 'night')} ${BASELINE_SOURCES[baseline.source]}.`;
}

export function NightSection({ day }: { day: Day }) {
  const facts = useFacts();
  const isToday = day === useToday();
  const title = isToday ? 'Last night' : 'The night before';
  const summary = summarizeNight(facts, day);

  if (!summary) {
    return (
      <Section title={title}>
        <ListSection>
          <ListRow
            icon={Moon}
            label={isToday ? 'Not synced yet' : 'No readings'}
            description={
              isToday
                ? 'If you wore your bracelet, sync it from the Today tab.'
                : 'The bracelet wasn’t worn, or wasn’t synced. It keeps your last 10 nights.'
            }
          />
        </ListSection>
      </Section>
    );
  }

  const { night, insufficientReason, baseline, sleepScore, stressLevel } = summary;
  const unit = getSetting(facts, 'temperatureUnit');
  return (
    <Section title={title}>
      {insufficientReason && <InsufficientNightNotice night={night} reason={insufficientReason} />}
      <ListSection footnote={insufficientReason ? undefined : describeBaseline(baseline)}>
        {MEASURED_PARAMETER_IDS.map((parameter) => (
          <ParameterRow key={parameter} parameter={parameter} summary={summary} unit={unit}>
            {parameter === 'sleep' && <SleepPhases night={night} />}
          </ParameterRow>
        ))}
      </ListSection>
      <TileGrid>
        {sleepScore !== null && (
          <Tile
            icon={Moon}
            label={PARAMETERS.sleepQuality.label}
            value={String(sleepScore)}
            unit={PARAMETERS.sleepQuality.getUnit(unit)}
          />
        )}
        {stressLevel && (
          <Tile icon={Gauge} label={PARAMETERS.stress.label} value={capitalizeText(stressLevel)} />
        )}
      </TileGrid>
    </Section>
  );
}
