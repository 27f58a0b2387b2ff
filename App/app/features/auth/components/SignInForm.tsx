import { StyleSheet, View } from 'react-native';

import { type Session, signInRequestSchema } from '@tapsake/data/auth/schemas';

import { useSession } from '@app/api/useSession';
import { AppButton } from '@app/components/AppButton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { LOGIN_EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '../fieldProps';
import { useRequestForm } from '../hooks/useRequestForm';
import { FieldSection } from './FieldSection';
import { SubmitSection } from './SubmitSection';

export function SignInForm() {
  const { api, setSession } = useSession();
  const navigation = useAppNavigation();
  const form = useRequestForm({
    schema: signInRequestSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: (values) => api.post<Session>('/api/sessions', values),
    onSuccess: (session) => setSession(session),
  });

  function openScreen(name: 'ForgotPassword' | 'SignUp') {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <>
      <FieldSection
        form={form}
        fields={[
          { name: 'email', ...LOGIN_EMAIL_FIELD_PROPS },
          { name: 'password', ...PASSWORD_FIELD_PROPS },
        ]}
      />
      <SubmitSection form={form} label="Sign in">
        <View style={styles.links}>
          <AppButton
            label="Forgot password?"
            variant="text"
            isCompact
            style={styles.link}
            onPress={() => openScreen('ForgotPassword')}
          />
          <AppButton
            label="Create account"
            variant="text"
            isCompact
            style={styles.link}
            onPress={() => openScreen('SignUp')}
          />
        </View>
      </SubmitSection>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
