import { ITEM_CATEGORIES, type ItemCategory } from '@tapsake/data/items/categories';

import type { GlyphName } from '@app/components/Glyph';
import type { TileColor } from '@app/theme/colors';

const CATEGORY_STYLES: Record<ItemCategory, { icon: GlyphName; color: TileColor }> = {
  Keys: { icon: 'key-variant', color: 'purple' },
  Wallet: { icon: 'wallet', color: 'brown' },
  Bag: { icon: 'bag-personal', color: 'teal' },
  Luggage: { icon: 'bag-suitcase', color: 'plum' },
  Electronics: { icon: 'laptop', color: 'blue' },
  Camera: { icon: 'camera', color: 'slate' },
  Bike: { icon: 'bike', color: 'green' },
  Pet: { icon: 'paw', color: 'pink' },
  Clothing: { icon: 'tshirt-crew', color: 'indigo' },
  Book: { icon: 'book-open-variant', color: 'olive' },
  Instrument: { icon: 'guitar-acoustic', color: 'red' },
  Tool: { icon: 'hammer-wrench', color: 'orange' },
  Equipment: { icon: 'engine', color: 'cyan' },
  Other: { icon: 'tag', color: 'gray' },
};

/** An imported category keeps its text and has the style of Other. */
export function getCategoryStyle(category: string) {
  return CATEGORY_STYLES[ITEM_CATEGORIES.find((name) => name === category) ?? 'Other'];
}
