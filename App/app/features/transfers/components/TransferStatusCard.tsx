// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function TransferStatusCard(_props: { item: Item }) {
  return null;
}
