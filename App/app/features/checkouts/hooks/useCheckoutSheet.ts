// PLACEHOLDER
import type { Item } from '@tapsake/data/items/schemas';

export function useCheckoutSheet() {
  return { openCheckoutSheet: (_item: Item, _source: 'tag' | 'url'): void => undefined };
}
