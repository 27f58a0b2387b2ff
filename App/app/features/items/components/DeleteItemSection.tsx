import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { findHolderName } from '@app/features/audits/replica/buildItemLine';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function DeleteItemSection({ item }: { item: Item }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deleteMutation = useApiMutation({
    mutationFn: () => api.delete(`/api/items/${item.id}`),
    onSuccess: () => showToast({ tone: 'success', title: 'Item deleted' }),
  });

  async function confirmDeletion() {
    const holderName = findHolderName(item);
    const warning = holderName ? `${holderName} still has it. ` : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.name}?`,
      message: `${warning}Its photo, scan history and records are deleted for good. You can reuse its tag.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ListSection>
      <ListRow
        title="Delete item"
        titleColor="error"
        isPending={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
    </ListSection>
  );
}
