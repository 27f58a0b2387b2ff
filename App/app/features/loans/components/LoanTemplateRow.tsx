import type { LoanTemplate } from '@tapsake/data/loans/lendingTools';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { GlyphButton } from '@app/components/GlyphButton';
import { ListRow } from '@app/components/ListRow';
import { UserAvatar } from '@app/components/UserAvatar';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useTheme } from '@app/theme/useTheme';
import { formatQuantity } from '@app/utils/formatCounts';

export function LoanTemplateRow({ template }: { template: LoanTemplate }) {
  const { id, borrowerName, durationDays } = template;
  const api = useApi();
  const { colors } = useTheme();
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

  return (
    <ListRow
      title={borrowerName}
      detail={`Due after ${formatQuantity(durationDays, 'day')}`}
      leading={<UserAvatar name={borrowerName} />}
      trailing={
        <GlyphButton
          icon="trash-can-outline"
          label={`Delete the template for ${borrowerName}`}
          color={colors.textSecondary}
          isDisabled={deleteMutation.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    />
  );
}
