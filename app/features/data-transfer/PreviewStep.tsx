import FileCheck from 'lucide-react-native/icons/file-check';
import { useMemo, useState } from 'react';
import { formatDayRange } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/text';
import type { ImportContents } from '../../../core/import/collector';
import { isNewAccount, planImport } from '../../../core/import/plan-import';
import { summarizeEdits, type EditSummary } from '../../../core/import/summary';
import { getRangeLength } from '../../../core/time/day';
import { saveImport } from '../../state/facts/import-thunks';
import { useAppDispatch, useFacts } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection, SwitchRow } from '../../ui/list';
import { ContentsSummary } from './ContentsSummary';
import { SkippedList } from './SkippedList';
import { SOURCE_TEXT } from './source-text';

const LISTED_PERIOD_COUNT = 3;

interface PreviewStepProps {
  contents: ImportContents;
  onSaved: (entryCount: number) => void;
  onPickFile: () => void;
}

function describeAssumedFlow({ assumedFlowCount }: EditSummary): string | undefined {
  if (assumedFlowCount === 0) return undefined;
  return `The file doesn’t say how heavy the flow was on ${formatCount(assumedFlowCount, 'day')}, so Morrow shows medium.`;
}

export function PreviewStep({ contents, onSaved, onPickFile }: PreviewStepProps) {
  const dispatch = useAppDispatch();
  const facts = useFacts();
  const [restoresSettings, setRestoresSettings] = useState(() => isNewAccount(facts));
  const plan = useMemo(
    () => planImport(facts, contents, restoresSettings),
    [facts, contents, restoresSettings],
  );
  const summary = useMemo(() => summarizeEdits(plan.edits), [plan]);
  const sourceName = SOURCE_TEXT[contents.source].name;
  const latestPeriods = summary.periods.slice(-LISTED_PERIOD_COUNT).reverse();
  const hasEdits = plan.edits.length > 0;

  function confirmImport(): void {
    if (dispatch(saveImport(contents, restoresSettings))) onSaved(plan.edits.length);
  }

  return (
    <DetailScreen
      title="Preview"
      subtitle={
        summary.range ? `${sourceName} · ${formatDayRange(summary.range, 'withYear')}` : sourceName
      }
      footer={
        hasEdits ? (
          <Button label="Import" onPress={confirmImport} />
        ) : (
          <Button variant="secondary" label="Choose another file" onPress={onPickFile} />
        )
      }
    >
      {!hasEdits && (
        <EmptyState
          icon={FileCheck}
          title="Nothing new to add"
          body={
            plan.skipped.length > 0
              ? 'Everything in this file is listed below, with the reason.'
              : 'This file has no entries.'
          }
        />
      )}
      {plan.hasDifferentSettings && (
        <ListSection>
          <SwitchRow
            label="Restore my settings"
            description="Your goal, units, reminders and other setup answers become the ones in this file."
            isOn={restoresSettings}
            onChange={setRestoresSettings}
          />
        </ListSection>
      )}
      <ContentsSummary summary={summary} footnote={describeAssumedFlow(summary)} />
      {latestPeriods.length > 0 && (
        <ListSection title="Latest periods to be added">
          {latestPeriods.map((period) => (
            <ListRow
              key={period.first}
              label={formatDayRange(period, 'withYear')}
              value={formatCount(getRangeLength(period), 'day')}
            />
          ))}
        </ListSection>
      )}
      <SkippedList items={plan.skipped} />
    </DetailScreen>
  );
}
