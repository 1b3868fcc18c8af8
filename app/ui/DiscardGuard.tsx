import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a screen with unsaved changes is left, by any back button or gesture. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      body="What you entered here has not been saved."
      confirm={{
        label: 'Discard',
        variant: 'danger',
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
