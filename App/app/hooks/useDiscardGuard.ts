import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useBackButton } from './useBackButton';
import { useConfirmation } from './useConfirmation';

interface FormStatus {
  hasUnsavedChanges: boolean;
  isSaving?: boolean;
}

/**
 * Asks before Cancel, a swipe or the back button closes a screen with unsaved changes. While
 * `isSaving`, the screen may close itself but the user cannot, so a failed save keeps its input.
 */
export function useDiscardGuard({ hasUnsavedChanges, isSaving = false }: FormStatus): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();

  useBackButton(isFocused, () => isSaving);

  useEffect(() => {
    if (!isSaving) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isSaving]);

  usePreventRemove(hasUnsavedChanges && !isSaving, ({ data }) => {
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
