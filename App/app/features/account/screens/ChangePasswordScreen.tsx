import { changePasswordRequestSchema } from '@tapsake/data/auth/schemas';

import { useApi } from '@app/api/useApi';
import { FormLayout } from '@app/components/FormLayout';
import { FieldSection } from '@app/features/auth/components/FieldSection';
import { FormError } from '@app/features/auth/components/FormError';
import { NEW_PASSWORD_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const api = useApi();
  const showToast = useToast();
  const form = useRequestForm({
    schema: changePasswordRequestSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    sendRequest: (values) => api.put('/api/account/password', values),
    onSuccess() {
      navigation.goBack();
      showToast({ tone: 'success', title: 'Password changed' });
    },
    fieldErrors: [{ code: 'INCORRECT_PASSWORD', name: 'currentPassword' }],
  });

  return (
    <FormLayout
      title="Password"
      hasUnsavedChanges={form.isDirty}
      isSaving={form.isPending}
      onSave={form.submitForm}
    >
      <FieldSection
        form={form}
        fields={[
          {
            name: 'currentPassword',
            ...PASSWORD_FIELD_PROPS,
            label: 'Current password',
            autoFocus: true,
          },
          { name: 'newPassword', ...NEW_PASSWORD_FIELD_PROPS },
        ]}
        footer="You stay signed in here, and are signed out on every other phone."
      />
      <FormError message={form.errorMessage} />
    </FormLayout>
  );
}
