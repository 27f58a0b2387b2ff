import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

/** Characters that the server's `unaccent` replaces and Unicode does not decompose. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
};

function removeAccent(character: string): string {
  return (
    ASCII_REPLACEMENTS[character] ?? character.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  );
}

/** Lower case, without accents. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]/g, removeAccent);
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

function matchesFields(item: ItemSnapshot, filter: ItemFilter): boolean {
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

function matchesSearch({ name, serialNumber, assetNumber }: ItemSnapshot, words: string[]) {
  const text = normalizeSearchText([name, serialNumber, assetNumber].join(' '));
  return containsWordsInOrder(text, words);
}

/** Filters and sorts as `GET /api/items` does. */
export function filterItems(items: ItemSnapshot[], filter: ItemFilter): ItemSnapshot[] {
  const searchWords = normalizeSearchText(filter.search ?? '').split(/\s+/);
  return items
    .filter((item) => matchesFields(item, filter))
    .filter((item) => !filter.search || matchesSearch(item, searchWords))
    .map((item) => ({ item, sortKey: `${normalizeSearchText(item.name)}\0${item.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}
