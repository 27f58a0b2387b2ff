import { type Session, signUpRequestSchema } from '@tapsake/data/auth/schemas';
import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { useSession } from '@app/api/useSession';
import { BrandMark } from '@app/components/BrandMark';
import { Footnote } from '@app/components/Footnote';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { getIanaTimeZone } from '@app/features/account/getIanaTimeZone';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import type { ScreenProps } from '@app/navigation/RootStack';

import { FieldSection } from '../components/FieldSection';
import { FormIntro } from '../components/FormIntro';
import { SubmitSection } from '../components/SubmitSection';
import { LOGIN_EMAIL_FIELD_PROPS, NAME_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../fieldProps';
import { useRequestForm } from '../hooks/useRequestForm';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { api, setSession } = useSession();
  const { email } = route.params;
  const timeZone = getIanaTimeZone() ?? 'UTC';
  const form = useRequestForm({
    schema: signUpRequestSchema,
    defaultValues: { displayName: '', email, password: '', timeZone },
    sendRequest: (values) => api.post<Session>('/api/users', values),
    onSuccess: (session) => setSession(session),
    fieldErrors: [{ code: 'EMAIL_ALREADY_USED', name: 'email' }],
  });
  useDiscardGuard({ hasUnsavedChanges: form.isDirty, isSaving: form.isPending });

  return (
    <ScreenLayout title="">
      <ScrollContent>
        <FormIntro
          illustration={<BrandMark size={72} />}
          title="Create your account"
          message={`Your first ${FREE_TAG_LIMIT} tags are free to link.`}
        />
        <FieldSection
          form={form}
          fields={[
            { name: 'displayName', ...NAME_FIELD_PROPS },
            { name: 'email', ...LOGIN_EMAIL_FIELD_PROPS },
            { name: 'password', ...NEW_PASSWORD_FIELD_PROPS, label: 'Password' },
          ]}
        />
        <SubmitSection form={form} label="Create account" />
        <Footnote icon="lock" text="Finders don’t see your name or email." isCentered />
      </ScrollContent>
    </ScreenLayout>
  );
}
