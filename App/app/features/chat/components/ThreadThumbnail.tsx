import type { ThreadSummary } from '@tapsake/data/chat/schemas';

import { BrandMark } from '@app/components/BrandMark';
import { IconTile } from '@app/components/IconTile';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';

const SIZE = 44;

export function ThreadThumbnail({ thread: { kind, item } }: { thread: ThreadSummary }) {
  if (kind === 'support') return <BrandMark size={SIZE} />;
  return item ? (
    <ItemThumbnail item={item} size={SIZE} />
  ) : (
    <IconTile icon="archive-outline" color="gray" size={SIZE} />
  );
}
