import { useEffect } from 'react';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';

import { EmailCodeForm } from '../components/EmailCodeForm';

const CODE_PATH = '/api/account/verification-code';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const api = useApi();
  const { email } = useCurrentUser();

  const { mutate: ensureCodeIsSent } = useApiMutation({ mutationFn: () => api.put(CODE_PATH) });
  useEffect(() => ensureCodeIsSent(), [ensureCodeIsSent]);

  return (
    <ScreenLayout
      title="Verify Email"
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
        <EmailCodeForm
          email={email}
          successTitle="Email verified"
          submitCode={(code) => api.post('/api/account/verification', { code })}
          resendCode={() => api.post(CODE_PATH)}
          onEditAddress={() => navigation.replace('ChangeEmail')}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
