import type { LoanTemplate } from '@tapsake/data/loans/lendingTools';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { ListRow } from '@app/components/ListRow';
import { RemovableRow } from '@app/components/RemovableRow';
import { UserAvatar } from '@app/components/UserAvatar';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { formatQuantity } from '@app/utils/formatCounts';

export function LoanTemplateRow({ template }: { template: LoanTemplate }) {
  const { id, borrowerName, durationDays } = template;
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const deleteMutation = useApiMutation({
    mutationFn: () => api.delete(`/api/loan-templates/${id}`),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this template?',
      message: `Your loans to ${borrowerName} stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  const row = (
    <ListRow
      title={borrowerName}
      detail={`Due after ${formatQuantity(durationDays, 'day')}`}
      leading={<UserAvatar name={borrowerName} />}
      isPending={deleteMutation.isPending}
    />
  );
  if (deleteMutation.isPending) return row;

  return (
    <RemovableRow
      label={`Delete the template for ${borrowerName}`}
      onRemove={() => void confirmDeletion()}
    >
      {row}
    </RemovableRow>
  );
}
