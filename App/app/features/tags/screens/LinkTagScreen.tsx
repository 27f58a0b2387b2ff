import { useState } from 'react';

import { hasPermission } from '@tapsake/data/orgs/permissions';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { FormLayout } from '@app/components/FormLayout';
import { ItemFormFields } from '@app/features/items/form/ItemFormFields';
import { useItemForm } from '@app/features/items/form/useItemForm';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ChipSection } from '../components/ChipSection';
import { OwnerRow } from '../components/OwnerRow';
import { useCreateItemMutation } from '../linking/useCreateItemMutation';
import { useTagTasks } from '../linking/useTagTasks';

export function LinkTagScreen({ route: { params }, navigation }: ScreenProps<'LinkTag'>) {
  const user = useCurrentUser();
  const { data: orgs = [] } = useOrgsQuery();
  const managedOrgs = orgs.filter((org) => hasPermission(org.role, 'manageItems'));
  const [tag, setTag] = useState(params.tag);
  const [orgId, setOrgId] = useState(params.orgId ?? null);
  const { control, handleSubmit, setValue, formState } = useItemForm({ siteId: params.siteId });
  const { runIdentifyTask } = useTagTasks();
  const createMutation = useCreateItemMutation(tag, orgId);

  function changeOwner(newOrgId: string | null) {
    if (newOrgId !== orgId) setValue('siteId', null);
    // The form of a personal item has no field for the asset number.
    if (newOrgId === null) setValue('assetNumber', null);
    setOrgId(newOrgId);
  }

  async function scanTag() {
    const scannedTag = await runIdentifyTask({ orgId });
    if (scannedTag) setTag(scannedTag);
  }

  const saveItem = handleSubmit((values) =>
    createMutation.mutate(values, {
      onSuccess(item) {
        if (item) navigation.replace('ItemDetail', { itemId: item.id });
      },
    }),
  );

  return (
    <FormLayout
      title="Link Tag"
      hasUnsavedChanges={formState.isDirty}
      isSaving={createMutation.isPending}
      onSave={() => void saveItem()}
    >
      <ItemFormFields
        control={control}
        orgId={orgId}
        ownerRow={
          managedOrgs.length > 0 && (
            <OwnerRow orgs={managedOrgs} orgId={orgId} onChange={changeOwner} />
          )
        }
      />
      <ChipSection
        tag={tag}
        isContactShared={user.shareContact && orgId === null}
        onScan={() => void scanTag()}
      />
    </FormLayout>
  );
}
