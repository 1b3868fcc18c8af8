import { getFactDay, type Fact } from '../../../core/facts/fact';
import { formatDay } from '../../../core/format/dates';
import { DATED_KIND_LABELS } from '../../../core/format/labels';
import type { RejectedFact } from '../../state/sync/sync-slice';

export const REJECTION_REASONS: Record<RejectedFact['code'], string> = {
  invalid_record: 'The server couldn’t read it. Check for an update to Morrow.',
  future_observation: 'Its date is in the future. Check your phone’s date and time.',
  quota_exceeded: 'Your account is full. Export your data to keep a copy.',
};

export function describeFact(fact: Fact): string {
  const label = DATED_KIND_LABELS[fact.kind];
  return label ? `${label}, ${formatDay(getFactDay(fact), 'withYear')}` : 'An account detail';
}
