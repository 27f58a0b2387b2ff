import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { ScanButton } from '@app/components/ScanButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';

import { useSetTagMutation } from '../linking/useSetTagMutation';

export function UntaggedStatusCard({ item }: { item: Item }) {
  const setTagMutation = useSetTagMutation(item);
  const canManage = hasPermission(item.role, 'manageItems');
  if (item.tagCode) return null;

  return (
    <StatusCard
      leading={<ToneIcon icon="tag-off-outline" tone="neutral" />}
      title="No tag yet"
      detail={canManage ? 'Link one, so that it can be scanned' : 'An Owner or Admin can link one'}
    >
      {canManage && <ScanButton label="Link a tag" onPress={setTagMutation.mutate} />}
    </StatusCard>
  );
}
