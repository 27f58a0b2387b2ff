import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { normalizeSearchText } from '../../../utils/searchText';

// These functions search, filter and sort as `GET /api/items` does.

export interface SearchEntry {
  item: ItemSnapshot;
  sortKey: string;
  searchText: string;
}

function containsWordsInOrder(text: string, words: string[]): boolean {
  let startIndex = 0;
  for (const word of words) {
    const index = text.indexOf(word, startIndex);
    if (index === -1) return false;
    startIndex = index + word.length;
  }
  return true;
}

export function matchesFields(item: ItemSnapshot, filter: ItemFilter): boolean {
  const { orgId = null, status, siteId, siteKind, holderUserId, hasTag } = filter;
  return (
    item.orgId === orgId &&
    (!status || item.status === status) &&
    (!siteId || item.siteId === siteId) &&
    (!siteKind || item.siteKind === siteKind) &&
    (!holderUserId || item.checkout?.holderUserId === holderUserId) &&
    (hasTag === undefined || hasTag === (item.tagCode !== null))
  );
}

function buildSearchEntry(item: ItemSnapshot): SearchEntry {
  const name = normalizeSearchText(item.name);
  const numbers = normalizeSearchText([item.serialNumber, item.assetNumber].join(' '));
  return { item, sortKey: `${name}\0${item.id}`, searchText: `${name} ${numbers}` };
}

/** Normalizes and sorts once, so that each search after it is a single pass. */
export function buildSearchEntries(items: Iterable<ItemSnapshot>): SearchEntry[] {
  return Array.from(items, buildSearchEntry).sort((first, second) =>
    first.sortKey < second.sortKey ? -1 : 1,
  );
}

export function searchItems(entries: SearchEntry[], search = ''): ItemSnapshot[] {
  const words = normalizeSearchText(search).split(/\s+/);
  return entries
    .filter(({ searchText }) => containsWordsInOrder(searchText, words))
    .map(({ item }) => item);
}
