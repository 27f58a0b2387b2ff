import type { ServerContext } from '../../context.ts';

/**
 * Merges the pending list of the search index on a second connection, which takes a quarter of the
 * work off an import's own. Nothing waits for it: if it fails, a later insert merges the list.
 */
export function startSearchIndexMerge({ pool, logger }: ServerContext): void {
  pool
    .query(`SELECT gin_clean_pending_list('items_search_keys')`)
    .catch((err: unknown) => logger.warn({ err }, 'Search index merge failed'));
}
