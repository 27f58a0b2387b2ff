import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { User } from '@tapsake/data/account/schemas';
import { verifyEmailRequestSchema } from '@tapsake/data/auth/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { CURRENT_USER_QUERY_KEY, useCurrentUser } from '@app/api/useCurrentUser';
import { FormField } from '@app/components/FormField';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToneIcon } from '@app/components/ToneIcon';
import { FormIntro } from '@app/features/auth/components/FormIntro';
import { ResendCodeButton } from '@app/features/auth/components/ResendCodeButton';
import { SubmitSection } from '@app/features/auth/components/SubmitSection';
import { CODE_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

const CODE_PATH = '/api/account/verification-code';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const api = useApi();
  const { email } = useCurrentUser();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useRequestForm({
    schema: verifyEmailRequestSchema,
    defaultValues: { code: '' },
    sendRequest: (values) => api.post<User>('/api/account/verification', values),
    onSuccess(user) {
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      navigation.goBack();
      showToast({ tone: 'success', title: 'Email verified' });
    },
    fieldError: { code: 'INVALID_CODE', name: 'code' },
  });

  const { mutate: ensureCodeIsSent } = useApiMutation({ mutationFn: () => api.put(CODE_PATH) });
  useEffect(() => ensureCodeIsSent(), [ensureCodeIsSent]);

  return (
    <ScreenLayout
      title="Verify Email"
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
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
          <ResendCodeButton sendCode={() => api.post(CODE_PATH)} />
        </SubmitSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
