import type { ItemChanges, ItemSnapshot, ScopeChanges } from '@tapsake/data/offline/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { ChangeNotifier } from '../ChangeNotifier';
import { listStorageKeys, readStoredValues, removeStorageKeys } from '../storageBatches';
import { getScopeCachePrefix, getUserCachePrefix } from './cacheKeys';

/** The items of one user and their organizations, in memory and each under its own storage key. */
export class ItemCache extends ChangeNotifier {
  isLoaded = false;
  private readonly itemsById = new Map<string, ItemSnapshot>();
  /** Keyed by tag UID and by tag code, which differ in length. */
  private readonly itemsByTag = new Map<string, ItemSnapshot>();
  private cursorsByScopeId = new Map<string, string>();
  private itemList: ItemSnapshot[] | undefined;
  private loadPromise: Promise<void> | undefined;
  private isWritable = true;
  private readonly itemKeyPrefix: string;
  private readonly cursorsKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {
    super();
    this.itemKeyPrefix = `${getUserCachePrefix(userId)}item.`;
    this.cursorsKey = `${getUserCachePrefix(userId)}cursors`;
  }

  /** Resolves once the stored items are in memory. Until then the cache reads as empty. */
  loadItems(): Promise<void> {
    this.loadPromise ??= this.readItems();
    return this.loadPromise;
  }

  /** A response that arrives after sign-out must not store the user's items again. */
  setWritable(isWritable: boolean): void {
    this.isWritable = isWritable;
  }

  findItem(itemId: string): ItemSnapshot | undefined {
    return this.itemsById.get(itemId);
  }

  /** As on the server, the UID wins, because a URL can be rewritten. */
  findItemByTag({ tagUid, tagCode }: Pick<ScanRequest, 'tagUid' | 'tagCode'>) {
    return this.itemsByTag.get(tagUid ?? '') ?? this.itemsByTag.get(tagCode ?? '');
  }

  /** Returns the same array until an item changes. */
  listItems = (): ItemSnapshot[] => (this.itemList ??= [...this.itemsById.values()]);

  /** Whether the items of `orgId`, or without it the personal items, were downloaded. */
  hasScope(orgId: string | undefined): boolean {
    return this.cursorsByScopeId.has(orgId ?? this.userId);
  }

  getCursors(): Record<string, string> {
    return Object.fromEntries(this.cursorsByScopeId);
  }

  /** Skips an item whose cached snapshot is newer. */
  async saveItems(items: ItemSnapshot[]): Promise<void> {
    await this.loadItems();
    const newItems = items.filter((item) => item.readAt >= (this.findItem(item.id)?.readAt ?? ''));
    if (newItems.length === 0) return;
    for (const item of newItems) this.addToMemory(item);
    this.notifyListeners();
    await this.writeValues(
      Object.fromEntries(
        newItems.map((item) => [this.itemKeyPrefix + item.id, JSON.stringify(item)]),
      ),
    );
  }

  async removeItems(itemIds: string[]): Promise<void> {
    await this.loadItems();
    await removeStorageKeys(
      this.storage,
      itemIds.map((itemId) => this.itemKeyPrefix + itemId),
    );
    for (const itemId of itemIds) this.removeFromMemory(itemId);
    this.notifyListeners();
  }

  /** The cached scopes that the user no longer belongs to. */
  listLostScopeIds({ scopes }: ItemChanges): string[] {
    return [...this.cursorsByScopeId.keys()].filter(
      (cachedScopeId) => !scopes.some(({ scopeId }) => scopeId === cachedScopeId),
    );
  }

  /** The cursors are stored last, so that the changes of an interrupted call are fetched again. */
  async applyChanges(changes: ItemChanges): Promise<void> {
    for (const scopeId of this.listLostScopeIds(changes)) {
      await this.removeScopeItems(scopeId);
      const scopePrefix = getScopeCachePrefix(this.userId, scopeId);
      await removeStorageKeys(this.storage, await listStorageKeys(this.storage, scopePrefix));
    }
    for (const scope of changes.scopes) await this.applyScopeChanges(scope);

    this.cursorsByScopeId = new Map(changes.scopes.map(({ scopeId, cursor }) => [scopeId, cursor]));
    this.notifyListeners();
    await this.writeValues({ [this.cursorsKey]: JSON.stringify([...this.cursorsByScopeId]) });
  }

  private async applyScopeChanges(scope: ScopeChanges): Promise<void> {
    if (scope.isReset) await this.removeScopeItems(scope.scopeId);
    await this.removeItems(scope.removedItemIds);
    await this.saveItems(scope.items);
  }

  private removeScopeItems(scopeId: string): Promise<void> {
    const items = this.listItems().filter((item) => (item.orgId ?? this.userId) === scopeId);
    return this.removeItems(items.map(({ id }) => id));
  }

  private async readItems(): Promise<void> {
    const cursorsJson = await this.storage.getItem(this.cursorsKey);
    const items = await readStoredValues<ItemSnapshot>(this.storage, this.itemKeyPrefix);
    this.cursorsByScopeId = new Map(JSON.parse(cursorsJson ?? '[]') as [string, string][]);
    for (const item of items) this.addToMemory(item);
    this.isLoaded = true;
    this.notifyListeners();
  }

  private async writeValues(valuesByKey: Record<string, string>): Promise<void> {
    if (this.isWritable) await this.storage.setMany(valuesByKey);
  }

  private addToMemory(item: ItemSnapshot): void {
    this.removeFromMemory(item.id);
    this.itemsById.set(item.id, item);
    for (const tagKey of [item.tagUid, item.tagCode]) {
      if (tagKey) this.itemsByTag.set(tagKey, item);
    }
  }

  private removeFromMemory(itemId: string): void {
    const item = this.itemsById.get(itemId);
    for (const tagKey of [item?.tagUid, item?.tagCode]) {
      // A reused sticker may already point at its next item.
      if (tagKey && this.itemsByTag.get(tagKey) === item) this.itemsByTag.delete(tagKey);
    }
    this.itemsById.delete(itemId);
    this.itemList = undefined;
  }
}
