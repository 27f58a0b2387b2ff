// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function LastAuditSection(_props: { item: Item }) {
  return null;
}
