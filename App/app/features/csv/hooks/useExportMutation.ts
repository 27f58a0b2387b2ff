import { buildExportFileName } from '@tapsake/data/csv/buildExportFileName';
import type { ExportKind } from '@tapsake/data/csv/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useServices } from '@app/services/ServicesContext';
import { getLocalCalendarDate } from '@app/utils/formatDates';

/** Downloads an export and opens the share sheet with it. */
export function useExportMutation(orgId: string, kind: ExportKind) {
  const api = useApi();
  const { sharing } = useServices();
  return useApiMutation({
    mutationFn: async () => {
      const file = await api.downloadFile(`/api/orgs/${orgId}/exports/${kind}`, {
        fileName: buildExportFileName(kind, getLocalCalendarDate()),
        mimeType: 'text/csv',
      });
      await sharing.shareFile(file);
    },
  });
}
