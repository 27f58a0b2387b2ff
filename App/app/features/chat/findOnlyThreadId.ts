import type { Thread } from '@tapsake/data/chat/schemas';

export function findOnlyThreadId(threads: Thread[] | undefined): string | undefined {
  return threads?.length === 1 ? threads[0]?.id : undefined;
}
