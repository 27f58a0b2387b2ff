// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function LoanStatusCard(_props: { item: Item }) {
  return null;
}
