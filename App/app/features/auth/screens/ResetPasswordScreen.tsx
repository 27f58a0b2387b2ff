import { resetPasswordRequestSchema, type Session } from '@tapsake/data/auth/schemas';

import { useSession } from '@app/api/useSession';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToneIcon } from '@app/components/ToneIcon';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

import { FieldSection } from '../components/FieldSection';
import { FormIntro } from '../components/FormIntro';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SubmitSection } from '../components/SubmitSection';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../fieldProps';
import { useRequestForm } from '../hooks/useRequestForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { api, setSession } = useSession();
  const showToast = useToast();
  const { email } = route.params;
  const form = useRequestForm({
    schema: resetPasswordRequestSchema,
    defaultValues: { email, code: '', newPassword: '' },
    sendRequest: (values) => api.post<Session>('/api/password-resets', values),
    onSuccess(session) {
      setSession(session);
      showToast({ tone: 'success', title: 'Password changed' });
    },
    fieldErrors: [{ code: 'INVALID_CODE', name: 'code' }],
  });

  return (
    <ScreenLayout title="">
      <ScrollContent>
        <FormIntro
          illustration={<ToneIcon icon="email-outline" tone="primary" size={72} />}
          title="Check your email"
          message={`If ${email} has an account, we’ve sent it a code.`}
        />
        <FieldSection
          form={form}
          fields={[
            { name: 'code', ...CODE_FIELD_PROPS, autoFocus: true },
            { name: 'newPassword', ...NEW_PASSWORD_FIELD_PROPS },
          ]}
          footer="This signs you out on every other phone."
        />
        <SubmitSection form={form} label="Reset password">
          <ResendCodeButton sendCode={() => api.post('/api/password-reset-codes', { email })} />
        </SubmitSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
