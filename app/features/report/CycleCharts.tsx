import { useMemo, useState } from 'react';
import type { CycleSpan } from '../../../core/cycles/cycle';
import type { ParameterId } from '../../../core/units/parameters';
import { useFacts, useToday } from '../../state/hooks';
import { buildCycleChartView } from '../../ui/chart/cycle-chart-view';
import { ParameterChart } from '../../ui/chart/ParameterChart';
import { ParameterPicker } from '../../ui/chart/ParameterPicker';
import { Section } from '../../ui/Section';

export function CycleCharts({ span }: { span: CycleSpan }) {
  const facts = useFacts();
  const today = useToday();
  const [parameter, setParameter] = useState<ParameterId>('temperature');
  const view = useMemo(
    () => buildCycleChartView(facts, span, parameter, today),
    [facts, span, parameter, today],
  );
  return (
    <Section title="Through the cycle">
      <ParameterPicker value={parameter} onChange={setParameter} />
      <ParameterChart view={view} />
    </Section>
  );
}
