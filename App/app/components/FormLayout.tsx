import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useDiscardGuard } from '@app/hooks/useDiscardGuard';

import { ScreenLayout } from './ScreenLayout';
import { ScrollContent } from './ScrollContent';

interface Props {
  title: string;
  saveLabel?: string;
  hasUnsavedChanges: boolean;
  /** While true, the user cannot close the form, and it closes itself without a question. */
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A modal form with Cancel, Save and a question before unsaved changes are discarded. */
export function FormLayout({
  title,
  saveLabel = 'Save',
  hasUnsavedChanges,
  isSaving,
  onSave,
  children,
}: Props) {
  const navigation = useNavigation();
  useDiscardGuard({ hasUnsavedChanges, isSaving });

  return (
    <ScreenLayout
      title={title}
      leftAction={{ label: 'Cancel', isDisabled: isSaving, onPress: () => navigation.goBack() }}
      rightAction={{ label: saveLabel, isEmphasized: true, isPending: isSaving, onPress: onSave }}
    >
      <ScrollContent>{children}</ScrollContent>
    </ScreenLayout>
  );
}
