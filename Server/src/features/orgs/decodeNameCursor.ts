import { NIL as NIL_UUID } from 'uuid';

import { decodeCursor, textCursorSchema } from '../../database/pagination.ts';

/** The lower bound for `(name, id) > ($1, $2)` in a list that is sorted by name. */
export function decodeNameCursor(cursor: string | undefined): [string, string] {
  return decodeCursor(cursor, textCursorSchema) ?? ['', NIL_UUID];
}
