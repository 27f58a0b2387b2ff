import type { ItemSummary } from '@tapsake/data/items/schemas';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { describeItemIdentity } from '@app/features/tags/describeItemIdentity';

/** Names the item that a screen is about. */
export function ItemIdentityCard({ item }: { item: ItemSummary }) {
  return (
    <ListSection>
      <ListRow
        title={item.name}
        detail={describeItemIdentity(item)}
        leading={<ItemThumbnail item={item} />}
      />
    </ListSection>
  );
}
