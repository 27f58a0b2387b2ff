import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import { buildSearchEntries, type SearchEntry } from './filterItems';

export type TagReference = Pick<ScanRequest, 'tagUid' | 'tagCode'>;

/** Items in memory, by id, by tag and by name. */
export class ItemIndex {
  readonly itemsById = new Map<string, ItemSnapshot>();
  /** Keyed by tag UID and by tag code, which differ in length. */
  private readonly itemsByTag = new Map<string, ItemSnapshot>();
  private searchEntries: SearchEntry[] | undefined;

  /** As on the server, the UID takes precedence, because a URL can be rewritten. */
  findItemByTag({ tagUid, tagCode }: TagReference): ItemSnapshot | undefined {
    return this.itemsByTag.get(tagUid ?? '') ?? this.itemsByTag.get(tagCode ?? '');
  }

  /** Returns the same array until an item changes. */
  listSearchEntries(): SearchEntry[] {
    this.searchEntries ??= buildSearchEntries(this.itemsById.values());
    return this.searchEntries;
  }

  setItem(item: ItemSnapshot): void {
    this.deleteItem(item.id);
    this.itemsById.set(item.id, item);
    for (const tagKey of [item.tagUid, item.tagCode]) {
      if (tagKey) this.itemsByTag.set(tagKey, item);
    }
  }

  deleteItem(itemId: string): void {
    const item = this.itemsById.get(itemId);
    for (const tagKey of [item?.tagUid, item?.tagCode]) {
      // A reused tag may already map to its next item.
      if (tagKey && this.itemsByTag.get(tagKey) === item) this.itemsByTag.delete(tagKey);
    }
    this.itemsById.delete(itemId);
    this.searchEntries = undefined;
  }
}
