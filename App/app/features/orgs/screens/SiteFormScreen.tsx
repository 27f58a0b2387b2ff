import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import { type SiteFields, siteFieldsSchema } from '@tapsake/data/orgs/schemas';
import { siteKindSchema } from '@tapsake/data/orgs/sites';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { FormError } from '@app/features/auth/components/FormError';
import { useConfirmation } from '@app/hooks/useConfirmation';
import type { ScreenProps } from '@app/navigation/RootStack';

import { SITE_KIND_STYLES } from '../siteKindStyles';

function SiteKindSection({ control }: { control: Control<SiteFields> }) {
  const { field } = useController({ control, name: 'kind' });
  return (
    <ListSection label="Kind" leadingWidth={30}>
      {siteKindSchema.options.map((kind) => {
        const { label, icon, color } = SITE_KIND_STYLES[kind];
        return (
          <ListRow
            key={kind}
            title={label}
            leading={<IconTile icon={icon} color={color} />}
            selection={{ role: 'radio', isSelected: kind === field.value }}
            onPress={() => field.onChange(kind)}
          />
        );
      })}
    </ListSection>
  );
}

/** Edits `site`, or creates a site without it. */
export function SiteFormScreen({ route, navigation }: ScreenProps<'SiteForm'>) {
  const { orgId, site } = route.params;
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const [siteId] = useState(() => site?.id ?? generateUuid());
  const { control, handleSubmit, formState, setError } = useForm<SiteFields>({
    resolver: zodResolver(siteFieldsSchema),
    defaultValues: { name: site?.name ?? '', kind: site?.kind ?? 'site' },
  });
  const sitesPath = `/api/orgs/${orgId}/sites`;
  const closeForm = () => navigation.goBack();

  const saveMutation = useApiMutation({
    mutationFn: (fields: SiteFields) =>
      site
        ? api.patch(`${sitesPath}/${siteId}`, fields)
        : api.post(sitesPath, { id: siteId, ...fields }),
    onError(error) {
      const name = hasErrorCode(error, 'SITE_NAME_ALREADY_USED') ? 'name' : 'root';
      setError(name, { message: getErrorMessage(error) });
    },
  });
  const saveSite = handleSubmit((fields) => saveMutation.mutate(fields, { onSuccess: closeForm }));

  const deleteMutation = useApiMutation({ mutationFn: () => api.delete(`${sitesPath}/${siteId}`) });

  async function confirmDeletion(siteName: string) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${siteName}?`,
      message: 'Its items stay in the organization, without a site.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: closeForm });
  }

  return (
    <FormLayout
      title={site ? 'Edit Site' : 'New Site'}
      hasUnsavedChanges={formState.isDirty && !deleteMutation.isPending}
      isSaving={saveMutation.isPending}
      onSave={() => void saveSite()}
    >
      <FormError message={formState.errors.root?.message} />
      <ListSection>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Van 2 or Main yard"
          autoFocus={!site}
        />
      </ListSection>
      <SiteKindSection control={control} />
      {site && (
        <ListSection>
          <ListRow
            title="Delete site"
            titleColor="error"
            isPending={deleteMutation.isPending}
            onPress={() => void confirmDeletion(site.name)}
          />
        </ListSection>
      )}
    </FormLayout>
  );
}
