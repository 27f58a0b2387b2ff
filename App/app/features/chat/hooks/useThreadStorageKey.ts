import { useSession } from '@app/api/useSession';

/** The key includes the user's id, so that another account on this phone never reads its value. */
export function useThreadStorageKey(prefix: string, threadId: string): string {
  const { session } = useSession();
  return `${prefix}.${session?.user.id ?? 'anonymous'}.${threadId}`;
}
