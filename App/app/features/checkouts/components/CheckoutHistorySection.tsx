// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function CheckoutHistorySection(_props: { item: Item }) {
  return null;
}
