import { useState } from 'react';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormLayout } from '@app/components/FormLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { DueDateField } from '../form/DueDateField';

export function DueDateEditScreen({ route, navigation }: ScreenProps<'DueDateEdit'>) {
  const { loanId, dueAt: storedDueAt } = route.params;
  const api = useApi();
  const [dueAt, setDueAt] = useState(storedDueAt);
  const saveMutation = useApiMutation({
    mutationFn: () => api.patch(`/api/loans/${loanId}`, { dueAt }),
  });

  return (
    <FormLayout
      title="Due Date"
      hasUnsavedChanges={dueAt !== storedDueAt}
      isSaving={saveMutation.isPending}
      onSave={() => saveMutation.mutate(undefined, { onSuccess: () => navigation.goBack() })}
    >
      <DueDateField value={dueAt} onChange={setDueAt} />
    </FormLayout>
  );
}
