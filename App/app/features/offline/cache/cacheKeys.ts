/** Sign-out deletes every key with this prefix. */
export const CACHE_KEY_PREFIX = 'cache.';

/** A new format version makes the next launch delete the old cache and download it again. */
export function getUserCachePrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}v1.${userId}.`;
}

/** A key with this prefix is also deleted when the user's membership of the scope ends. */
export function getScopeCachePrefix(userId: string, scopeId: string): string {
  return `${getUserCachePrefix(userId)}scope.${scopeId}.`;
}
