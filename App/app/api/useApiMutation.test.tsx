import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ToastContext } from '@app/components/overlays/ToastProvider';

import { useApiMutation } from './useApiMutation';

async function renderMutation() {
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const mutationFn = jest.fn().mockResolvedValue(null);
  const { result } = await renderHook(() => useApiMutation({ mutationFn }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ToastContext value={jest.fn()}>{children}</ToastContext>
      </QueryClientProvider>
    ),
  });

  /** Calls `mutate` with each of `values` before the next render, and waits for the result. */
  async function mutateInOneTick(...values) {
    await act(() => values.forEach((value) => result.current.mutate(value)));
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
  }
  return { mutationFn, mutateInOneTick };
}

test('ignores a call that repeats the pending one', async () => {
  const { mutationFn, mutateInOneTick } = await renderMutation();

  await mutateInOneTick({ name: 'Drill' }, { name: 'Drill' });

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('runs each call that differs from the latest one', async () => {
  const { mutationFn, mutateInOneTick } = await renderMutation();

  await mutateInOneTick(true, false, true);

  expect(mutationFn).toHaveBeenCalledTimes(3);
});

test('repeats a call that has settled', async () => {
  const { mutationFn, mutateInOneTick } = await renderMutation();
  await mutateInOneTick(true);

  await mutateInOneTick(true);

  expect(mutationFn).toHaveBeenCalledTimes(2);
});
