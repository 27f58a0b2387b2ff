import type { Item, ItemFields } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { Footnote } from '@app/components/Footnote';
import { FormLayout } from '@app/components/FormLayout';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { ItemLoader } from '../components/ItemLoader';
import { ItemFormFields } from '../form/ItemFormFields';
import { type ItemFormValues, useItemForm } from '../form/useItemForm';

const TITLE = 'Edit Item';

function ItemEditForm({ item }: { item: Item }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useItemForm(item);
  const { isDirty, dirtyFields } = formState;

  const saveMutation = useApiMutation({
    async mutationFn({ photo, ...fields }: ItemFormValues) {
      const path = `/api/items/${item.id}`;
      // Only edited fields are sent, so that another manager's changes to the others are kept.
      const changes = Object.entries(fields).filter(
        ([name]) => dirtyFields[name as keyof ItemFields],
      );
      if (changes.length > 0) await api.patch(path, Object.fromEntries(changes));
      if (photo === null && dirtyFields.photo) await api.delete(`${path}/photo`);
      if (photo && typeof photo !== 'string')
        await api.uploadFile(`${path}/photo`, { method: 'PUT', file: photo });
    },
  });
  const saveItem = handleSubmit((values) =>
    saveMutation.mutate(values, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormLayout
      title={TITLE}
      hasUnsavedChanges={isDirty}
      isSaving={saveMutation.isPending}
      onSave={() => void saveItem()}
    >
      <ItemFormFields control={control} orgId={item.orgId} />
      <Footnote icon="eye-outline" text="Finders see the photo, name and public note." />
    </FormLayout>
  );
}

export function ItemEditScreen({ route }: ScreenProps<'ItemEdit'>) {
  return (
    <ItemLoader itemId={route.params.itemId} title={TITLE}>
      {(item) => <ItemEditForm item={item} />}
    </ItemLoader>
  );
}
