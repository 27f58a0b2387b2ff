import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import type { Item } from '@tapsake/data/items/schemas';
import type { LoanTemplate } from '@tapsake/data/loans/lendingTools';
import { updateLoanRequestSchema } from '@tapsake/data/loans/schemas';

import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import { ItemLoader } from '@app/features/items/components/ItemLoader';
import { ItemRow } from '@app/features/items/components/ItemRow';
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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lendFormSchema),
    defaultValues: {
      borrower: EMPTY_BORROWER_CHOICE,
      dueAt: getLocalCalendarDate(DEFAULT_DURATION_DAYS),
    },
  });
  const { field: borrowerField } = useController({ control, name: 'borrower' });
  const { field: dueAtField } = useController({ control, name: 'dueAt' });

  const saveLoan = handleSubmit(({ borrower, dueAt }) =>
    lendMutation.mutate(
      { id: loanId, ...borrower, dueAt },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  function applyTemplate({ borrowerUserId, borrowerName, durationDays }: LoanTemplate) {
    const account = borrowerUserId ? { id: borrowerUserId, displayName: borrowerName } : null;
    borrowerField.onChange({ text: borrowerName, account });
    dueAtField.onChange(getLocalCalendarDate(durationDays));
  }

  return (
    <FormLayout
      title={TITLE}
      hasUnsavedChanges={formState.isDirty}
      isSaving={lendMutation.isPending}
      onSave={() => void saveLoan()}
    >
      <ListSection>
        <ItemRow item={item} onPress={undefined} />
      </ListSection>
      <BorrowerField
        value={borrowerField.value}
        errorMessage={formState.errors.borrower?.message}
        onChange={borrowerField.onChange}
      />
      <DueDateField value={dueAtField.value} onChange={dueAtField.onChange} />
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
