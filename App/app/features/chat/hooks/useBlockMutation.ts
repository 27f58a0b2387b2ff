import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

/** Its variable is true to block and false to unblock. */
export function useBlockMutation(threadId: string) {
  const api = useApi();
  const path = `/api/threads/${threadId}/block`;
  return useApiMutation({
    mutationFn: (isBlocked: boolean) => (isBlocked ? api.put(path) : api.delete(path)),
  });
}
