import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from './useConfirmation';

/** Asks before Cancel, a swipe or the back button closes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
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
