import { useQueryClient } from '@tanstack/react-query';

import type { Report, ReportResolution } from '@tapsake/data/support/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

import { getReportPath } from './useReportQuery';

export function useResolutionMutation(reportId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = getReportPath(reportId);
  return useApiMutation({
    mutationFn: (resolution: ReportResolution) =>
      api.put<Report>(`${path}/resolution`, { resolution }),
    onSuccess: (report) => queryClient.setQueryData([path], report),
  });
}
