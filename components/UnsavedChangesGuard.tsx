import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

/** Asks before the back button, the back gesture or Android's back key leaves the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
