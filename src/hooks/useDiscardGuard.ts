import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before Cancel, the back button or the back gesture closes a screen that `hasChanges`.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean, message: string): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
