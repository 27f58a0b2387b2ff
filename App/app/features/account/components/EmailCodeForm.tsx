import { useQueryClient } from '@tanstack/react-query';

import type { User } from '@tapsake/data/account/schemas';
import { verifyEmailRequestSchema } from '@tapsake/data/auth/schemas';

import { CURRENT_USER_QUERY_KEY } from '@app/api/useCurrentUser';
import { AppButton } from '@app/components/AppButton';
import { ToneIcon } from '@app/components/ToneIcon';
import { FieldSection } from '@app/features/auth/components/FieldSection';
import { FormIntro } from '@app/features/auth/components/FormIntro';
import { ResendCodeButton } from '@app/features/auth/components/ResendCodeButton';
import { SubmitSection } from '@app/features/auth/components/SubmitSection';
import { CODE_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

interface Props {
  email: string;
  successTitle: string;
  submitCode: (code: string) => Promise<User>;
  resendCode: () => Promise<unknown>;
  onEditAddress: () => void;
}

/** Asks for the code that was sent to `email`, and closes the screen once it is accepted. */
export function EmailCodeForm({
  email,
  successTitle,
  submitCode,
  resendCode,
  onEditAddress,
}: Props) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useRequestForm({
    schema: verifyEmailRequestSchema,
    defaultValues: { code: '' },
    sendRequest: ({ code }) => submitCode(code),
    onSuccess(user) {
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      navigation.goBack();
      showToast({ tone: 'success', title: successTitle });
    },
    fieldErrors: [{ code: 'INVALID_CODE', name: 'code' }],
  });

  return (
    <>
      <FormIntro
        illustration={<ToneIcon icon="email-outline" tone="primary" size={72} />}
        title="Check your email"
        message={`Enter the code that we sent to ${email}.`}
      />
      <FieldSection form={form} fields={[{ name: 'code', ...CODE_FIELD_PROPS, autoFocus: true }]} />
      <SubmitSection form={form} label="Verify">
        <ResendCodeButton sendCode={resendCode} />
        <AppButton label="Use a different email" variant="text" onPress={onEditAddress} />
      </SubmitSection>
    </>
  );
}
