import type { ServerContext } from '../../context.ts';

let isMergeRunning = false;

/**
 * Merges the pending list of the search index on a second connection, which takes a quarter of the
 * work off an import's own. Nothing waits for it: if it fails, a later insert merges the list.
 */
export function startSearchIndexMerge({ pool, logger }: ServerContext): void {
  // Each further merge would hold a connection of the pool while it waits for the running one.
  if (isMergeRunning) return;
  isMergeRunning = true;
  pool
    .query(`SELECT gin_clean_pending_list('items_search_keys')`)
    .finally(() => (isMergeRunning = false))
    .catch((err: unknown) => logger.warn({ err }, 'Search index merge failed'));
}
