import { idSchema } from '@tapsake/data/fields';

import { RequestError } from './RequestError.ts';

/** A path parameter that is not a UUID names no resource, so it is a 404. */
export function parsePathId(parameter: unknown): string {
  const result = idSchema.safeParse(parameter);
  if (!result.success) throw new RequestError('NOT_FOUND');
  return result.data;
}
