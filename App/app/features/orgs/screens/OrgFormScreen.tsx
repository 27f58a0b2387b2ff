import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { type Org, type OrgFields, orgFieldsSchema } from '@tapsake/data/orgs/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import { FormError } from '@app/features/auth/components/FormError';
import type { ScreenProps } from '@app/navigation/RootStack';
import { getLocalTimeZone } from '@app/utils/formatDates';

import { TimeZoneSection } from '../components/TimeZoneSection';
import { useOrgSelection } from '../hooks/useOrgSelection';

// Only the server validates `timeZone`, because Hermes on iOS rejects some valid names.
const orgFormSchema = orgFieldsSchema.extend({ timeZone: z.string() });

/** Edits `org`, or creates an organization without it. */
export function OrgFormScreen({ route, navigation }: ScreenProps<'OrgForm'>) {
  const { org } = route.params;
  const api = useApi();
  const { selectOrg } = useOrgSelection();
  const [newOrgId] = useState(() => generateUuid());
  const { control, handleSubmit, formState, setError } = useForm<OrgFields>({
    resolver: zodResolver(orgFormSchema),
    defaultValues: { name: org?.name ?? '', timeZone: org?.timeZone ?? getLocalTimeZone() },
  });

  const saveMutation = useApiMutation({
    mutationFn: (fields: OrgFields) =>
      org
        ? api.patch<Org>(`/api/orgs/${org.id}`, fields)
        : api.post<Org>('/api/orgs', { id: newOrgId, ...fields }),
    onSuccess: selectOrg,
    onError: (error) => setError('root', { message: getErrorMessage(error) }),
  });
  const saveOrg = handleSubmit((fields) =>
    saveMutation.mutate(fields, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormLayout
      title="Organization"
      saveLabel={org ? 'Save' : 'Create'}
      hasUnsavedChanges={formState.isDirty}
      isSaving={saveMutation.isPending}
      onSave={() => void saveOrg()}
    >
      <FormError message={formState.errors.root?.message} />
      <ListSection>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Your company or team"
          autoCapitalize="words"
          autoComplete="organization"
          autoFocus={!org}
        />
      </ListSection>
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneSection timeZone={field.value} onChange={field.onChange} />}
      />
    </FormLayout>
  );
}
