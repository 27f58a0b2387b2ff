import { normalizeSearchText } from '@app/features/offline/cache/filterItems';

/** Whether `text` contains `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(search));
}
