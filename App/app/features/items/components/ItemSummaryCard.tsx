import type { Item } from '@tapsake/data/items/schemas';

import { ListSection } from '@app/components/ListSection';

import { describeOwnership } from '../describeItem';
import { ItemRow } from './ItemRow';

/** Identifies the item at the top of a form. */
export function ItemSummaryCard({ item }: { item: Item }) {
  return (
    <ListSection>
      <ItemRow item={item} detail={describeOwnership(item)} onPress={undefined} />
    </ListSection>
  );
}
