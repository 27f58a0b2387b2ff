import { useQuery } from '@tanstack/react-query';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text } from 'react-native';

import { ToastContext } from '@app/components/overlays/ToastProvider';
import { ServicesContext } from '@app/services/ServicesContext';

import { pressButton } from '../../testing/interactions';
import { QueryProvider } from './QueryProvider';
import { useApiMutation } from './useApiMutation';

const services = { network: { subscribe: jest.fn() } };

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <ToastContext value={jest.fn()}>{children}</ToastContext>
      </QueryProvider>
    </ServicesContext>
  );
}

async function renderMutation() {
  const mutationFn = jest.fn().mockResolvedValue(null);
  const { result } = await renderHook(() => useApiMutation({ mutationFn }), { wrapper: Providers });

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

test('refetches only the queries that stay mounted after onSuccess', async () => {
  const fetchCounts = { list: 0, detail: 0 };
  function FetchCount({ name }) {
    const { data } = useQuery({ queryKey: [name], queryFn: () => (fetchCounts[name] += 1) });
    return <Text>{`${name} ${data}`}</Text>;
  }
  function Screens() {
    const [isDeleted, setIsDeleted] = useState(false);
    const { mutate } = useApiMutation({
      mutationFn: jest.fn(),
      onSuccess: () => setIsDeleted(true),
    });
    return (
      <>
        <FetchCount name="list" />
        {!isDeleted && <FetchCount name="detail" />}
        <Button title="Delete" onPress={() => mutate()} />
      </>
    );
  }
  await render(<Screens />, { wrapper: Providers });
  await screen.findByText('detail 1');

  await pressButton(/delete/i);

  await screen.findByText('list 2');
  expect(fetchCounts.detail).toBe(1);
});
