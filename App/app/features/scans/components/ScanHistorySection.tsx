// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function ScanHistorySection(_props: { item: Item }) {
  return null;
}
