import type { Item } from '@tapsake/data/items/schemas';
import type { ReserveTagRequest, Tag, TagReservation } from '@tapsake/data/tags/schemas';

import type { ApiClient } from '@app/api/createApiClient';

export function reserveTag(api: ApiClient, request: ReserveTagRequest): Promise<TagReservation> {
  return api.post('/api/tags', request);
}

export function setItemTag(api: ApiClient, itemId: string, tag: Tag): Promise<Item> {
  return api.put(`/api/items/${itemId}/tag`, tag);
}
