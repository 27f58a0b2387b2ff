import { useState } from 'react';

import type { EmailChangeCodeRequest } from '@tapsake/data/auth/schemas';

import { useApi } from '@app/api/useApi';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';

import { EmailCodeForm } from '../components/EmailCodeForm';
import { NewEmailForm } from '../components/NewEmailForm';

/** Both steps share one route, which keeps the password out of the navigation state. */
export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const api = useApi();
  const [step, setStep] = useState<'address' | 'code'>('address');
  const [codeRequest, setCodeRequest] = useState({ email: '', password: '' });

  function sendCode(request: EmailChangeCodeRequest) {
    return api.post('/api/account/email-change-code', request);
  }

  function showCodeStep(request: EmailChangeCodeRequest) {
    setCodeRequest(request);
    setStep('code');
  }

  return (
    <ScreenLayout
      title="Change Email"
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
        {step === 'address' ? (
          <NewEmailForm defaultValues={codeRequest} sendCode={sendCode} onCodeSent={showCodeStep} />
        ) : (
          <EmailCodeForm
            email={codeRequest.email}
            successTitle="Email changed"
            submitCode={(code) => api.put('/api/account/email', { email: codeRequest.email, code })}
            resendCode={() => sendCode(codeRequest)}
            onEditAddress={() => setStep('address')}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
