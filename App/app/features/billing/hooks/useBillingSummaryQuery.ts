import { useQuery } from '@tanstack/react-query';

import type { BillingSummary } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';

const PATH = '/api/billing';

export function useBillingSummaryQuery() {
  const api = useApi();
  return useQuery({ queryKey: [PATH], queryFn: () => api.get<BillingSummary>(PATH) });
}
