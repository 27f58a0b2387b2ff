import type { Thread } from '@tapsake/data/chat/schemas';

export interface ThreadBanner {
  /** The line under the item's name. */
  detail: string;
  chip?: { label: string; tone: 'success' | 'warning' | 'danger' | 'neutral' };
  /** A button that posts to `path`. */
  action?: { label: string; path: string };
}

/** What differs between the web threads of a finder and of a borrower. */
export interface ThreadPageVariant {
  kind: Thread['kind'];
  /** The page of a thread is `<pathPrefix>/<threadId>`. */
  pathPrefix: string;
  getBanner: (thread: Thread, now: Date) => ThreadBanner;
}
