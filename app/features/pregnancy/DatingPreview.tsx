import { resolveDating, type PregnancyDating } from '../../../core/pregnancy/pregnancy-edits';
import { getPregnancyProgress } from '../../../core/pregnancy/pregnancy-progress';
import { useToday } from '../../state/hooks';
import { Section } from '../../ui/Section';
import { ProgressCard } from './ProgressCard';

export function DatingPreview({ dating }: { dating: PregnancyDating }) {
  const today = useToday();
  const pregnancy = { id: 'preview', ...resolveDating(dating), endDay: null, outcome: null };
  return (
    <Section title="That makes today">
      <ProgressCard pregnancy={getPregnancyProgress(pregnancy, today)} />
    </Section>
  );
}
