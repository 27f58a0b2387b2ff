import { useMutation } from '@tanstack/react-query';

import { useToast } from '@app/hooks/useToast';

import type { AuditReplica, LineChange } from '../replica/AuditReplica';

/** A change is only queued, so it can fail only in storage. */
export function useLineChangeMutation(replica: AuditReplica) {
  const showToast = useToast();
  return useMutation({
    mutationFn: (change: LineChange) => replica.recordChange(change),
    onError: () =>
      showToast({
        tone: 'danger',
        title: 'That change wasn’t saved',
        message: 'Free up space on your phone, then try again.',
      }),
  });
}
