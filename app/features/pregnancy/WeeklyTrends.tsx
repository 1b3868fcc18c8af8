import { useMemo, useState } from 'react';
import { hasEnoughValues } from '../../../core/charts/chart-data';
import { buildWeeklyChart } from '../../../core/charts/weekly-chart';
import { getSetting } from '../../../core/facts/settings';
import type { Pregnancy } from '../../../core/pregnancy/pregnancy';
import type { ParameterId } from '../../../core/units/parameters';
import { useFacts, useToday } from '../../state/hooks';
import { Card } from '../../ui/Card';
import type { ChartView, XAxis } from '../../ui/chart/chart-view';
import { ParameterChart } from '../../ui/chart/ParameterChart';
import { ParameterPicker } from '../../ui/chart/ParameterPicker';
import { Section } from '../../ui/Section';
import { SecondaryText, Text } from '../../ui/Text';

const WEEK_AXIS: XAxis = {
  title: 'Week',
  formatTick: String,
  describePoint: (week) => `Week ${week} average`,
};

const TYPICAL_COURSES: Partial<Record<ParameterId, string>> = {
  temperature: 'Skin temperature often peaks in the first trimester and then eases.',
  pulse: 'Resting pulse usually climbs until about 32 weeks.',
  hrv: 'Heart rate variability usually falls until the last couple of months.',
  breathing: 'Breathing rate changes only a little in pregnancy.',
  sleep: 'Sleep is often longer early on and shorter towards the end.',
};

export function WeeklyTrends({ pregnancy }: { pregnancy: Pregnancy }) {
  const facts = useFacts();
  const today = useToday();
  const [parameter, setParameter] = useState<ParameterId>('pulse');
  const view = useMemo(
    (): ChartView => ({
      parameter,
      unit: getSetting(facts, 'temperatureUnit'),
      chart: buildWeeklyChart(facts, pregnancy, parameter, today),
      xAxis: WEEK_AXIS,
      seriesLabels: ['Weekly average'],
    }),
    [facts, pregnancy, parameter, today],
  );
  const notes = [
    TYPICAL_COURSES[parameter],
    view.chart.baseline !== null && 'The baseline is your month before pregnancy.',
    'These readings describe you, and cannot show how your baby is.',
  ];

  return (
    <Section title="Your trends by week">
      <ParameterPicker value={parameter} onChange={setParameter} />
      {hasEnoughValues(view.chart) ? (
        <ParameterChart view={view} />
      ) : (
        <Card>
          <Text>
            Your trend appears once you have worn your bracelet in two different weeks of this
            pregnancy.
          </Text>
        </Card>
      )}
      <SecondaryText>{notes.filter(Boolean).join(' ')}</SecondaryText>
    </Section>
  );
}
