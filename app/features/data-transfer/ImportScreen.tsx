import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection } from '../../ui/list';
import { DateOrderStep } from './DateOrderStep';
import { PastImports } from './PastImports';
import { PreviewStep } from './PreviewStep';
import { formatEntryCount, SOURCE_TEXT } from './source-text';
import { useImportFile } from './use-import-file';

function SavedStep({ savedCount, onReview }: { savedCount: number; onReview: () => void }) {
  const navigation = useNavigation();
  return (
    <DetailScreen
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          <Button variant="plain" label="Undo or import more" onPress={onReview} />
        </>
      }
    >
      <EmptyState
        icon={Check}
        title="Your history is in"
        body={`Morrow added ${formatEntryCount(savedCount)} and updated your calendar and forecast. You can undo this at any time.`}
      />
    </DetailScreen>
  );
}

export function ImportScreen() {
  const { state, pickFile, readFile, clearFile } = useImportFile();
  const [savedCount, setSavedCount] = useState<number | null>(null);
  // The system's back gesture returns to the first step instead of leaving the screen.
  usePreventRemove(state.status === 'ambiguous' || state.status === 'read', clearFile);

  function showSavedStep(count: number): void {
    clearFile();
    setSavedCount(count);
  }

  if (savedCount !== null) {
    return <SavedStep savedCount={savedCount} onReview={() => setSavedCount(null)} />;
  }
  if (state.status === 'ambiguous') {
    return (
      <DateOrderStep question={state.question} onAnswer={(order) => readFile(state.file, order)} />
    );
  }
  if (state.status === 'read') {
    return <PreviewStep contents={state.contents} onSaved={showSavedStep} onPickFile={pickFile} />;
  }
  return (
    <DetailScreen
      // Remounting resets the scroll position, so that a failure is in view.
      key={String(state.status === 'failed')}
      title="Import your history"
      subtitle="Past cycles make your first forecast your own. You’ll see a preview first, and nothing you have logged is overwritten."
      footer={
        <Button
          icon={FolderOpen}
          label="Choose a file"
          isLoading={state.status === 'reading'}
          onPress={pickFile}
        />
      }
    >
      {state.status === 'failed' && (
        <Banner tone="error" title={state.error.title} body={state.error.advice} />
      )}
      <PastImports />
      <ListSection
        title="Files that Morrow reads"
        footnote="The file is read on your phone and is never uploaded. What you import is backed up like your other entries."
      >
        {Object.values(SOURCE_TEXT).map(({ name, instructions }) => (
          <ListRow key={name} label={name} description={instructions} />
        ))}
      </ListSection>
    </DetailScreen>
  );
}
