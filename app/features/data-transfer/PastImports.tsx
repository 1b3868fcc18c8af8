import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { formatDay } from '../../../core/format/dates';
import { listPastImports, type PastImport } from '../../../core/import/batches';
import { getLocalDay } from '../../../core/time/zone';
import { undoImport } from '../../state/facts/import-thunks';
import { useAppDispatch, useAppSelector, useFacts } from '../../state/hooks';
import { selectTimeZone } from '../../state/selectors';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow, ListSection } from '../../ui/list';
import { formatEntryCount, SOURCE_TEXT } from './source-text';

function describeUndo({ source, entryCount }: PastImport): string {
  const settings = source === 'backup' ? ' and puts back any settings it replaced' : '';
  return `This removes the ${formatEntryCount(entryCount)} it added${settings}. Anything you have entered or changed yourself stays.`;
}

export function PastImports() {
  const dispatch = useAppDispatch();
  const facts = useFacts();
  const timeZone = useAppSelector(selectTimeZone);
  const pastImports = useMemo(() => listPastImports(facts), [facts]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = pastImports.find(({ id }) => id === selectedId);
  if (pastImports.length === 0) return null;

  function confirmUndo(importId: string): void {
    setSelectedId(null);
    dispatch(undoImport(importId));
  }

  return (
    <>
      <ListSection title="Past imports">
        {pastImports.map(({ id, source, entryCount, importedAt }) => (
          <ListRow
            key={id}
            icon={Undo2}
            label={SOURCE_TEXT[source].name}
            value="Undo"
            description={`${formatEntryCount(entryCount)} · ${formatDay(getLocalDay(importedAt, timeZone), 'withYear')}`}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListSection>
      {selected && (
        <ConfirmSheet
          title="Undo this import?"
          body={describeUndo(selected)}
          confirm={{
            label: 'Undo import',
            variant: 'danger',
            onPress: () => confirmUndo(selected.id),
          }}
          onCancel={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
