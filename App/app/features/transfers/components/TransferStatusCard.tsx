import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useToast } from '@app/hooks/useToast';
import { joinDetails } from '@app/utils/formatText';

import { describeExpiry } from '../describeExpiry';
import { usePendingTransfer } from '../hooks/usePendingTransfer';

export function TransferStatusCard({ item }: { item: Item }) {
  const api = useApi();
  const showToast = useToast();
  const transfer = usePendingTransfer(item);
  const cancelMutation = useApiMutation({
    mutationFn: (transferId: string) => api.post(`/api/transfers/${transferId}/cancel`),
    onSuccess: () => showToast({ tone: 'success', title: 'Transfer cancelled' }),
  });
  if (!transfer) return null;

  return (
    <StatusCard
      leading={<ToneIcon icon="swap-horizontal" tone="info" />}
      title="Transfer pending"
      detail={joinDetails(`To ${transfer.toEmail}`, describeExpiry(transfer.expiresAt))}
    >
      <AppButton
        label="Cancel transfer"
        variant="tonal"
        isPending={cancelMutation.isPending}
        onPress={() => cancelMutation.mutate(transfer.id)}
      />
    </StatusCard>
  );
}
