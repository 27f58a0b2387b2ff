import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@app/hooks/useToast';

import { getErrorMessage } from './ApiError';

/**
 * A change on the server. Afterwards every query is refetched or marked stale, since a change or
 * its rejection can outdate any list. Without `onError`, the error is shown in a toast.
 */
export function useApiMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
    ...options,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
