import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the query of `path`, if stale, when a screen that stays mounted regains focus. */
export function useRefetchOnFocus(path: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: [path], stale: true }, { cancelRefetch: false });
    }, [queryClient, path]),
  );
}
