import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';
import { useToast } from '@app/hooks/useToast';

import { getErrorMessage } from './ApiError';
import { InvalidationContext } from './QueryProvider';

/**
 * A change on the server. Afterwards every query is refetched or marked stale, since a change or
 * its rejection can outdate any list. Without `onError`, the error is shown in a toast.
 */
export function useApiMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationKey' | 'onSettled'>,
) {
  const queryClient = useQueryClient();
  const scheduleInvalidation = useRequiredContext(InvalidationContext, 'InvalidationContext');
  const showToast = useToast();
  const hookId = useId();
  const { mutate, ...mutation } = useMutation({
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
    ...options,
    mutationKey: [hookId],
    onSettled: () => scheduleInvalidation(),
  });

  // The second press of a double tap can arrive before `isPending` has disabled the button.
  const mutateUnlessDuplicate = useCallback<typeof mutate>(
    (...args) => {
      const [variables] = args;
      const mutations = queryClient.getMutationCache().findAll({ mutationKey: [hookId] });
      const latestState = mutations.at(-1)?.state;
      const isDuplicate =
        latestState?.status === 'pending' &&
        hashKey([latestState.variables]) === hashKey([variables]);
      if (!isDuplicate) mutate(...args);
    },
    [queryClient, hookId, mutate],
  );

  return { ...mutation, mutate: mutateUnlessDuplicate };
}
