import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  type CreateLoanTemplateRequest,
  durationDaysSchema,
} from '@tapsake/data/loans/lendingTools';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import type { ScreenProps } from '@app/navigation/RootStack';

import { borrowerChoiceSchema, EMPTY_BORROWER_CHOICE } from '../form/borrowerChoice';
import { BorrowerField } from '../form/BorrowerField';
import { DEFAULT_DURATION_DAYS } from '../form/DueDateField';

const templateFormSchema = z.object({
  borrower: borrowerChoiceSchema,
  durationDays: z.string().transform(Number).pipe(durationDaysSchema),
});

export function NewLoanTemplateScreen({ route, navigation }: ScreenProps<'NewLoanTemplate'>) {
  const { orgId } = route.params;
  const api = useApi();
  const [templateId] = useState(() => generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: { borrower: EMPTY_BORROWER_CHOICE, durationDays: String(DEFAULT_DURATION_DAYS) },
  });

  const saveMutation = useApiMutation({
    mutationFn: (request: CreateLoanTemplateRequest) => api.post('/api/loan-templates', request),
  });
  const saveTemplate = handleSubmit(({ borrower, durationDays }) =>
    saveMutation.mutate(
      { id: templateId, orgId, ...borrower, durationDays },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  return (
    <FormLayout
      title="New Template"
      hasUnsavedChanges={formState.isDirty}
      isSaving={saveMutation.isPending}
      onSave={() => void saveTemplate()}
    >
      <Controller
        control={control}
        name="borrower"
        render={({ field, fieldState }) => (
          <BorrowerField
            value={field.value}
            errorMessage={fieldState.error?.message}
            inputRef={field.ref}
            onChange={field.onChange}
          />
        )}
      />
      <ListSection title="For how long?" footer="The due date is counted from the day you lend.">
        <FormField control={control} name="durationDays" label="Days" inputMode="numeric" />
      </ListSection>
    </FormLayout>
  );
}
