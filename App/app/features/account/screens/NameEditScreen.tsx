import { profileChangesSchema } from '@tapsake/data/account/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { FormLayout } from '@app/components/FormLayout';
import { FieldSection } from '@app/features/auth/components/FieldSection';
import { FormError } from '@app/features/auth/components/FormError';
import { NAME_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import type { ScreenProps } from '@app/navigation/RootStack';

import { useUpdateProfile } from '../hooks/useUpdateProfile';

export function NameEditScreen({ navigation }: ScreenProps<'NameEdit'>) {
  const { displayName } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useRequestForm({
    schema: profileChangesSchema,
    defaultValues: { displayName },
    sendRequest: updateProfile,
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormLayout
      title="Edit Name"
      hasUnsavedChanges={form.isDirty}
      isSaving={form.isPending}
      onSave={form.submitForm}
    >
      <FieldSection
        form={form}
        fields={[{ name: 'displayName', ...NAME_FIELD_PROPS, autoFocus: true }]}
        footer="Borrowers and colleagues see this name. Finders see it only if you share your contact details."
      />
      <FormError message={form.errorMessage} />
    </FormLayout>
  );
}
