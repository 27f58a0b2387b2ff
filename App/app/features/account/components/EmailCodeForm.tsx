import { useQueryClient } from '@tanstack/react-query';

import type { User } from '@tapsake/data/account/schemas';
import { verifyEmailRequestSchema } from '@tapsake/data/auth/schemas';

import { CURRENT_USER_QUERY_KEY } from '@app/api/useCurrentUser';
import { AppButton } from '@app/components/AppButton';
import { FormField } from '@app/components/FormField';
import { ListSection } from '@app/components/ListSection';
import { ToneIcon } from '@app/components/ToneIcon';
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
        picture={<ToneIcon icon="email-outline" tone="primary" size={72} />}
        title="Check your email"
        message={`Enter the code that we sent to ${email}.`}
      />
      <ListSection>
        <FormField
          control={form.control}
          name="code"
          autoFocus
          {...CODE_FIELD_PROPS}
          {...form.submitKeyProps}
        />
      </ListSection>
      <SubmitSection form={form} label="Verify">
        <ResendCodeButton sendCode={resendCode} />
        <AppButton label="Use a different email" variant="text" onPress={onEditAddress} />
      </SubmitSection>
    </>
  );
}
