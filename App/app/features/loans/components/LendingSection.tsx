// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function LendingSection(_props: { item: Item }) {
  return null;
}
