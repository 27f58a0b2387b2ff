import type { Holder } from '@tapsake/data/checkouts/schemas';
import type { ItemSummary } from '@tapsake/data/items/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { ItemStatusChip } from '@app/features/items/components/ItemStatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatTimeOrDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

function HeldItemRow({ item }: { item: ItemSummary }) {
  const { siteName, checkout, status } = item;
  return (
    <ItemRow
      item={item}
      detail={joinDetails(siteName, checkout && `Since ${formatTimeOrDay(checkout.checkedOutAt)}`)}
      trailing={status === 'lost' && <ItemStatusChip status={status} />}
      hasChevron
    />
  );
}

export function HolderSection({ orgId, holder }: { orgId: string; holder: Holder }) {
  const { id: holderUserId, displayName, itemCount, items } = holder;
  const navigation = useAppNavigation();
  const isCurrentUser = useCurrentUser().id === holderUserId;

  function openAllItems() {
    navigation.navigate('FilteredItemList', {
      title: displayName,
      filter: { orgId, holderUserId },
    });
  }

  return (
    <ListSection title={isCurrentUser ? `${displayName} (you)` : displayName} leadingWidth={44}>
      {items.map((item) => (
        <HeldItemRow key={item.id} item={item} />
      ))}
      {itemCount > items.length && (
        <ListRow
          title={`See all ${formatQuantity(itemCount, 'item')}`}
          titleColor="primary"
          onPress={openAllItems}
        />
      )}
    </ListSection>
  );
}
