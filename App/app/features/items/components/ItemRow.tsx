import type { ComponentProps } from 'react';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import { useSession } from '@app/api/useSession';
import { ListRow } from '@app/components/ListRow';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { describeItem } from '../describeItem';
import { ItemStatusChip } from './ItemStatusChip';
import { ItemThumbnail } from './ItemThumbnail';

interface Props extends Partial<ComponentProps<typeof ListRow>> {
  item: ItemSummary;
}

/** Opens Item Detail. Any prop of ListRow overrides the default. */
export function ItemRow({ item, ...rowProps }: Props) {
  const navigation = useAppNavigation();
  const { session } = useSession();
  return (
    <ListRow
      title={item.name}
      detail={describeItem(item, session?.user.id)}
      leading={<ItemThumbnail item={item} />}
      trailing={<ItemStatusChip status={item.status} />}
      hasChevron={false}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
