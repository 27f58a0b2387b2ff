// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function ItemOrgSection(_props: { item: Item }) {
  return null;
}
