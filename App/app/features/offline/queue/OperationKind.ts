import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import type { ApiClient } from '@app/api/createApiClient';
import type { GlyphName } from '@app/components/Glyph';

export type Batch<Element> = [Element, ...Element[]];

export interface UploadContext {
  api: ApiClient;
  /** Shows an item from a response on every screen, and keeps it for use offline. */
  saveItem: (item: ItemSnapshot) => Promise<void>;
}

/** A change that can be made offline. List each kind in `operationKinds.ts`. */
export interface OperationKind<Payload = unknown, Result = unknown> {
  /** Stored with each entry. A change to the shape of `Payload` needs a new name. */
  name: string;
  /** Consecutive entries with equal keys share one request. Without it, each has its own. */
  getBatchKey?(payload: Payload): string;
  /** Must be idempotent: it is repeated until a response arrives. */
  upload(payloads: Batch<Payload>, context: UploadContext): Promise<Result>;
  /** The reason why an accepted request did not apply `payload`, if there is one. */
  findErrorMessage?(payload: Payload, result: Result): string | undefined;
  /** The row of a batch on the queue's screen. */
  describe(payloads: Batch<Payload>): { icon: GlyphName; title: string };
}
