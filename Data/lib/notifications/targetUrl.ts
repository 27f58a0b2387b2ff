import { type NotificationTarget, notificationTargetSchema } from './schemas.ts';

function buildTargetPath(target: NotificationTarget): string {
  switch (target.type) {
    case 'item':
      return `item/${target.itemId}`;
    case 'thread':
      return `thread/${target.threadId}`;
    case 'loan':
      return `loan/${target.loanId}`;
    case 'itemList':
      return 'itemList';
  }
}

/** The link with which an email opens `target` in the app. It grants no access. */
export function buildTargetUrl(serverUrl: string, target: NotificationTarget): string {
  return `${serverUrl}/open/${buildTargetPath(target)}`;
}

/** Returns null unless `url` is a result of `buildTargetUrl` for `serverUrl`. */
export function parseTargetUrl(serverUrl: string, url: string): NotificationTarget | null {
  const prefix = `${serverUrl}/open/`;
  if (!url.startsWith(prefix)) return null;
  const [type, id] = url.slice(prefix.length).split(/[/?#]/);
  // The schema keeps only the id field of `type`.
  const fields = { type, itemId: id, threadId: id, loanId: id };
  return notificationTargetSchema.safeParse(fields).data ?? null;
}
