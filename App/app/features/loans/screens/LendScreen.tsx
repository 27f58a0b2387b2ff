import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import type { Item } from '@tapsake/data/items/schemas';
import type { LoanTemplate } from '@tapsake/data/loans/lendingTools';
import { updateLoanRequestSchema } from '@tapsake/data/loans/schemas';

import { FormLayout } from '@app/components/FormLayout';
import { ItemLoader } from '@app/features/items/components/ItemLoader';
import { ItemSummaryCard } from '@app/features/items/components/ItemSummaryCard';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { getLocalCalendarDate } from '@app/utils/formatDates';

import { borrowerChoiceSchema, EMPTY_BORROWER_CHOICE } from '../form/borrowerChoice';
import { BorrowerField } from '../form/BorrowerField';
import { DEFAULT_DURATION_DAYS, DueDateField } from '../form/DueDateField';
import { TemplatePicker } from '../form/TemplatePicker';
import { useLendMutation } from '../hooks/useLendMutation';

const TITLE = 'Lend';
const lendFormSchema = updateLoanRequestSchema.extend({ borrower: borrowerChoiceSchema });

function LendForm({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const lendMutation = useLendMutation(item.id);
  const [loanId] = useState(() => generateUuid());
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(lendFormSchema),
    defaultValues: {
      borrower: EMPTY_BORROWER_CHOICE,
      dueAt: getLocalCalendarDate(DEFAULT_DURATION_DAYS),
    },
  });

  const saveLoan = handleSubmit(({ borrower, dueAt }) =>
    lendMutation.mutate(
      { id: loanId, ...borrower, dueAt },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  function applyTemplate({ borrowerUserId, borrowerName, durationDays }: LoanTemplate) {
    const account = borrowerUserId ? { id: borrowerUserId, displayName: borrowerName } : null;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('borrower', { text: borrowerName, account }, options);
    setValue('dueAt', getLocalCalendarDate(durationDays), options);
  }

  return (
    <FormLayout
      title={TITLE}
      hasUnsavedChanges={formState.isDirty}
      isSaving={lendMutation.isPending}
      onSave={() => void saveLoan()}
    >
      <ItemSummaryCard item={item} />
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
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
      <TemplatePicker orgId={item.orgId} onPick={applyTemplate} />
    </FormLayout>
  );
}

export function LendScreen({ route }: ScreenProps<'Lend'>) {
  return (
    <ItemLoader itemId={route.params.itemId} title={TITLE}>
      {(item) => <LendForm item={item} />}
    </ItemLoader>
  );
}
