import { useQuery } from '@tanstack/react-query';

import type { Report } from '@tapsake/data/support/schemas';

import { useApi } from '@app/api/useApi';

export const getReportPath = (reportId: string) => `/api/reports/${reportId}`;

export function useReportQuery(reportId: string) {
  const api = useApi();
  const path = getReportPath(reportId);
  return useQuery({ queryKey: [path], queryFn: () => api.get<Report>(path) });
}
