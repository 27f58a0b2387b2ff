import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { formatDayAndTime } from '@app/utils/formatDates';

import { useItemLostMutation } from '../hooks/useItemLostMutation';

export function LostStatusCard({ item }: { item: Item }) {
  const lostMutation = useItemLostMutation(item.id);
  if (!item.lostSince) return null;
  return (
    <StatusCard
      leading={<ToneIcon icon="alert-circle" tone="danger" />}
      title={`Lost since ${formatDayAndTime(item.lostSince)}`}
      detail={
        hasPermission(item.role, 'manageItems')
          ? 'You get an alert when it’s scanned'
          : 'Admins get an alert when it’s scanned'
      }
    >
      <AppButton
        label="Mark found"
        isPending={lostMutation.isPending}
        onPress={() => lostMutation.mutate(false)}
      />
    </StatusCard>
  );
}
