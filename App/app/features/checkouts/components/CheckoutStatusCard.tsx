// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function CheckoutStatusCard(_props: { item: Item }) {
  return null;
}
