import type { ItemChanges, ItemSnapshot, ScopeChanges } from '@tapsake/data/offline/schemas';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { ChangeNotifier } from '../ChangeNotifier';
import { memoizeLoad } from '../memoizeLoad';
import {
  readStoredValues,
  removeKeysWithPrefix,
  removeStorageKeys,
  writeStoredValues,
} from '../storageBatches';
import { getScopeCachePrefix, getUserCachePrefix } from './cacheKeys';
import { ItemIndex, type TagReference } from './ItemIndex';

interface ScopeState {
  cursor: string;
  /** While a scope that was reset is downloading: the `readAt` of its first page. */
  resetAt?: string;
}

/** The items of one user and their organizations, in memory and each under its own storage key. */
export class ItemCache extends ChangeNotifier {
  isLoaded = false;
  private readonly index = new ItemIndex();
  private statesByScopeId = new Map<string, ScopeState>();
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
  loadItems = memoizeLoad(() => this.readItems());

  findItem = (itemId: string) => this.index.itemsById.get(itemId);

  findItemByTag = (tag: TagReference) => this.index.findItemByTag(tag);

  getItemCount = () => this.index.itemsById.size;

  listItems = () => [...this.index.itemsById.values()];

  listSearchEntries = () => this.index.listSearchEntries();

  getCursors(): Record<string, string> {
    return Object.fromEntries([...this.statesByScopeId].map(([id, { cursor }]) => [id, cursor]));
  }

  /** Whether the items of `orgId`, or without it the personal items, were downloaded. */
  hasScope(orgId: string | undefined): boolean {
    return this.statesByScopeId.has(orgId ?? this.userId);
  }

  /** The cached scopes that the user no longer belongs to. */
  listRevokedScopeIds({ scopes }: ItemChanges): string[] {
    return [...this.statesByScopeId.keys()].filter(
      (cachedScopeId) => !scopes.some(({ scopeId }) => scopeId === cachedScopeId),
    );
  }

  /** A response that arrives after sign-out must not store the user's items again. */
  setWritable(isWritable: boolean): void {
    this.isWritable = isWritable;
  }

  /** Skips an item whose cached snapshot is newer. */
  async saveItems(items: ItemSnapshot[]): Promise<void> {
    await this.loadItems();
    const newItems = items.filter((item) => item.readAt >= (this.findItem(item.id)?.readAt ?? ''));
    for (const item of newItems) this.index.setItem(item);
    this.notifyListeners();
    if (this.isWritable) await writeStoredValues(this.storage, this.itemKeyPrefix, newItems);
  }

  async removeItems(itemIds: string[]): Promise<void> {
    await this.loadItems();
    const keys = itemIds.map((itemId) => this.itemKeyPrefix + itemId);
    await removeStorageKeys(this.storage, keys);
    for (const itemId of itemIds) this.index.deleteItem(itemId);
    this.notifyListeners();
  }

  /** The cursors are stored last, so that the changes of an interrupted call are fetched again. */
  async applyChanges(changes: ItemChanges): Promise<void> {
    for (const scopeId of this.listRevokedScopeIds(changes)) {
      await this.removeScopeItems(scopeId);
      await removeKeysWithPrefix(this.storage, getScopeCachePrefix(this.userId, scopeId));
    }
    const states: [string, ScopeState][] = [];
    for (const scope of changes.scopes) {
      states.push([scope.scopeId, await this.applyScopeChanges(scope)]);
    }

    this.statesByScopeId = new Map(states);
    this.notifyListeners();
    if (this.isWritable) await this.storage.setItem(this.cursorsKey, JSON.stringify(states));
  }

  /** A reset scope keeps its old items until its last page, because a download can be interrupted. */
  private async applyScopeChanges(scope: ScopeChanges): Promise<ScopeState> {
    const { scopeId, isReset, items, cursor } = scope;
    const resetAt = isReset ? items[0]?.readAt : this.statesByScopeId.get(scopeId)?.resetAt;
    if (isReset && items.length === 0) await this.removeScopeItems(scopeId);
    await this.removeItems(scope.removedItemIds);
    await this.saveItems(items);
    if (scope.hasMore) return { cursor, resetAt };

    if (resetAt) await this.removeScopeItems(scopeId, { readBefore: resetAt });
    return { cursor };
  }

  private removeScopeItems(scopeId: string, { readBefore }: { readBefore?: string } = {}) {
    const items = this.listItems()
      .filter((item) => (item.orgId ?? this.userId) === scopeId)
      .filter((item) => !readBefore || item.readAt < readBefore);
    return this.removeItems(items.map(({ id }) => id));
  }

  private async readItems(): Promise<void> {
    const cursorsJson = await this.storage.getItem(this.cursorsKey);
    const items = await readStoredValues<ItemSnapshot>(this.storage, this.itemKeyPrefix);
    this.statesByScopeId = new Map(JSON.parse(cursorsJson ?? '[]') as [string, ScopeState][]);
    for (const item of items) this.index.setItem(item);
    this.isLoaded = true;
    this.notifyListeners();
  }
}
