import { resetCodeRequestSchema } from '@tapsake/data/auth/schemas';

import { useApi } from '@app/api/useApi';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToneIcon } from '@app/components/ToneIcon';
import type { ScreenProps } from '@app/navigation/RootStack';

import { FieldSection } from '../components/FieldSection';
import { FormIntro } from '../components/FormIntro';
import { SubmitSection } from '../components/SubmitSection';
import { LOGIN_EMAIL_FIELD_PROPS } from '../fieldProps';
import { useRequestForm } from '../hooks/useRequestForm';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const api = useApi();
  const form = useRequestForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: route.params.email },
    sendRequest: (values) => api.post('/api/password-reset-codes', values),
    onSuccess: (_result, { email }) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <ScreenLayout title="">
      <ScrollContent>
        <FormIntro
          illustration={<ToneIcon icon="lock-reset" tone="primary" size={72} />}
          title="Forgot password?"
          message="We’ll email you a code, so that you can choose a new one."
        />
        <FieldSection
          form={form}
          fields={[{ name: 'email', ...LOGIN_EMAIL_FIELD_PROPS, autoFocus: true }]}
        />
        <SubmitSection form={form} label="Send code" />
      </ScrollContent>
    </ScreenLayout>
  );
}
