import {
  type EmailChangeCodeRequest,
  emailChangeCodeRequestSchema,
} from '@tapsake/data/auth/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { ToneIcon } from '@app/components/ToneIcon';
import { FieldSection } from '@app/features/auth/components/FieldSection';
import { FormIntro } from '@app/features/auth/components/FormIntro';
import { SubmitSection } from '@app/features/auth/components/SubmitSection';
import { NEW_EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';

const PENDING_REQUESTS_NOTICE =
  'Answer any open transfers and invitations first. They stay with your current address.';

interface Props {
  defaultValues: EmailChangeCodeRequest;
  sendCode: (request: EmailChangeCodeRequest) => Promise<unknown>;
  onCodeSent: (request: EmailChangeCodeRequest) => void;
}

export function NewEmailForm({ defaultValues, sendCode, onCodeSent }: Props) {
  const user = useCurrentUser();
  const form = useRequestForm({
    schema: emailChangeCodeRequestSchema,
    defaultValues,
    sendRequest: sendCode,
    onSuccess: (_result, request) => onCodeSent(request),
    fieldErrors: [
      { code: 'EMAIL_ALREADY_USED', name: 'email' },
      { code: 'INCORRECT_PASSWORD', name: 'password' },
    ],
  });
  useDiscardGuard({ hasUnsavedChanges: form.isDirty });

  return (
    <>
      <FormIntro
        illustration={<ToneIcon icon="email-edit-outline" tone="primary" size={72} />}
        title="Enter your new email"
        message={`Once you confirm it with a code, it replaces ${user.email}.`}
      />
      <FieldSection
        form={form}
        fields={[
          { name: 'email', ...NEW_EMAIL_FIELD_PROPS, autoFocus: true },
          { name: 'password', ...PASSWORD_FIELD_PROPS },
        ]}
        footer={user.isEmailVerified ? PENDING_REQUESTS_NOTICE : undefined}
      />
      <SubmitSection form={form} label="Send code" />
    </>
  );
}
