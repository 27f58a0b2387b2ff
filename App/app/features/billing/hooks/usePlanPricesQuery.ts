import { useQuery } from '@tanstack/react-query';

import type { PlanPrices } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';

const PATH = '/api/billing/prices';

export function usePlanPricesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [PATH],
    queryFn: () => api.get<PlanPrices>(PATH),
    staleTime: 60_000,
  });
}
