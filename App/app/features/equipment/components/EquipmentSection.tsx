// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function EquipmentSection(_props: { item: Item }) {
  return null;
}
