import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { BorrowerMatchList } from '@tapsake/data/loans/borrowers';

import { useApi } from '@app/api/useApi';

const PATH = '/api/borrowers';
/** Longer than that of other searches, because the server rate-limits this one. */
const DEBOUNCE_MS = 350;

/** Empty `text` returns the latest borrowers. */
export function useBorrowerSearchQuery(text: string) {
  const api = useApi();
  const [search] = useDebounce(text, DEBOUNCE_MS);
  const { data, error, isPaused, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: [PATH, search],
    queryFn: () => api.get<BorrowerMatchList>(PATH, { search }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    matches: data?.users ?? [],
    /** While true, `matches` can be those of an earlier text. */
    isSearching: isFetching || isPlaceholderData || search !== text,
    error,
    isPaused,
    refetch,
  };
}
