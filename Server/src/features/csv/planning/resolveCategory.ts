import { ITEM_CATEGORIES } from '@tapsake/data/items/categories';

/** Gives one of the app's categories its own spelling. Any other text is kept. */
export function resolveCategory(text = 'Other'): string {
  return ITEM_CATEGORIES.find((category) => category.toLowerCase() === text.toLowerCase()) ?? text;
}
