// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function TagSection(_props: { item: Item }) {
  return null;
}
