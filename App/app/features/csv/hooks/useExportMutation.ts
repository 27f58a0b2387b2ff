import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useServices } from '@app/services/ServicesContext';

/** Downloads the CSV file at `path` and opens the share sheet with it. */
export function useExportMutation(path: string, fileName: string) {
  const api = useApi();
  const { sharing } = useServices();
  return useApiMutation({
    async mutationFn() {
      await sharing.shareFile(await api.downloadFile(path, { fileName, mimeType: 'text/csv' }));
    },
  });
}
