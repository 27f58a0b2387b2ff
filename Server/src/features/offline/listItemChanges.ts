import type { ItemChanges, ItemChangesRequest, ScopeChanges } from '@tapsake/data/offline/schemas';

import type { ServerContext } from '../../context.ts';
import { decodeCursor, encodeCursor } from '../../database/pagination.ts';
import { type ChangeCursor, changeCursorSchema, type TransactionHorizon } from './changeCursor.ts';
import { listItemSnapshots } from './itemSnapshots.ts';
import {
  CHANGE_PAGE_SIZE,
  getTransactionHorizon,
  listChangePage,
  listScopes,
  type Scope,
} from './queries.ts';

interface ScopeRequest {
  scope: Scope;
  clientCursor: ChangeCursor | null;
  currentHorizon: TransactionHorizon;
}

/** Null when the client has to download the scope from the start. */
function findResumableCursor({ scope, clientCursor, currentHorizon }: ScopeRequest) {
  if (clientCursor?.scopeVersion !== scope.version) return null;
  // Transaction ids go back only when the database is restored to an earlier time.
  return (clientCursor.horizon?.nextId ?? 0) <= currentHorizon.nextId ? clientCursor : null;
}

async function listScopeChanges(
  context: ServerContext,
  userId: string,
  request: ScopeRequest,
): Promise<ScopeChanges> {
  const { scope, currentHorizon } = request;
  const resumableCursor = findResumableCursor(request);
  const cursor = resumableCursor ?? { scopeVersion: scope.version, horizon: null, paging: null };
  const nextHorizon = cursor.paging?.nextHorizon ?? currentHorizon;

  const changes = await listChangePage(context.pool, scope.id, cursor, nextHorizon);
  const itemIds = new Set(changes.map(({ itemId }) => itemId));
  const items = itemIds.size > 0 ? await listItemSnapshots(context, userId, [...itemIds]) : [];

  const lastChange = changes[CHANGE_PAGE_SIZE - 1];
  const nextCursor: ChangeCursor = lastChange
    ? { ...cursor, paging: { nextHorizon, lastChange } }
    : { ...cursor, horizon: nextHorizon, paging: null };
  return {
    scopeId: scope.id,
    isReset: !resumableCursor,
    items,
    removedItemIds: [...itemIds.difference(new Set(items.map(({ id }) => id)))],
    cursor: encodeCursor(nextCursor),
    hasMore: lastChange !== undefined,
  };
}

/** One page of changes for the user's personal items and for each of their organizations. */
export async function listItemChanges(
  context: ServerContext,
  userId: string,
  { cursorsByScopeId }: ItemChangesRequest,
): Promise<ItemChanges> {
  // Taken first, so that a change that commits during this request is sent again, never skipped.
  const currentHorizon = await getTransactionHorizon(context.pool);
  const scopes: ScopeChanges[] = [];
  for (const scope of await listScopes(context.pool, userId)) {
    const clientCursor = decodeCursor(cursorsByScopeId[scope.id], changeCursorSchema);
    scopes.push(await listScopeChanges(context, userId, { scope, clientCursor, currentHorizon }));
  }
  return { scopes };
}
