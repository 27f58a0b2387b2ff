import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { emailSchema } from '@tapsake/data/fields';
import type { Item } from '@tapsake/data/items/schemas';
import { TRANSFER_ERRORS } from '@tapsake/data/transfers/errors';
import { isTransferToSelf } from '@tapsake/data/transfers/isTransferToSelf';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import { RECIPIENT_EMAIL_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { ItemLoader } from '@app/features/items/components/ItemLoader';
import { ItemSummaryCard } from '@app/features/items/components/ItemSummaryCard';
import type { ScreenProps } from '@app/navigation/RootStack';

import { TransferConfirmation } from '../components/TransferConfirmation';

const TITLE = 'Transfer';

function useRecipientForm(item: Item) {
  const user = useCurrentUser();
  const toEmail = emailSchema.refine(
    (email) => !isTransferToSelf(item, user, email),
    TRANSFER_ERRORS.TRANSFER_TO_SELF.message,
  );
  return useForm({ resolver: zodResolver(z.object({ toEmail })), defaultValues: { toEmail: '' } });
}

/** Asks for the recipient's address, and then for confirmation. */
function TransferSteps({ item }: { item: Item }) {
  const { control, handleSubmit, formState } = useRecipientForm(item);
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const submitEmail = handleSubmit(({ toEmail }) => setSubmittedEmail(toEmail));

  if (submittedEmail) {
    return (
      <TransferConfirmation
        item={item}
        toEmail={submittedEmail}
        onBack={() => setSubmittedEmail(null)}
      />
    );
  }
  return (
    <FormLayout
      title={TITLE}
      saveLabel="Next"
      hasUnsavedChanges={formState.isDirty}
      isSaving={false}
      onSave={() => void submitEmail()}
    >
      <ItemSummaryCard item={item} />
      <ListSection
        title="Who’s the new owner?"
        footer="Nothing moves until they accept. If they don’t have an account yet, we’ll email them an invitation."
      >
        <FormField
          {...RECIPIENT_EMAIL_FIELD_PROPS}
          control={control}
          name="toEmail"
          label="Recipient’s email"
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => void submitEmail()}
        />
      </ListSection>
    </FormLayout>
  );
}

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  return (
    <ItemLoader itemId={route.params.itemId} title={TITLE}>
      {(item) => <TransferSteps item={item} />}
    </ItemLoader>
  );
}
