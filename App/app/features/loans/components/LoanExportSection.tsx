import { LOAN_EXPORT_FILE_NAME } from '@tapsake/data/loans/lendingTools';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useServices } from '@app/services/ServicesContext';

export function LoanExportSection({ orgId }: { orgId: string | null }) {
  const api = useApi();
  const { sharing } = useServices();
  const exportMutation = useApiMutation({
    async mutationFn() {
      const path = orgId ? `/api/loan-export?orgId=${orgId}` : '/api/loan-export';
      const file = await api.downloadFile(path, {
        fileName: LOAN_EXPORT_FILE_NAME,
        mimeType: 'text/csv',
      });
      await sharing.shareFile(file);
    },
  });

  return (
    <ListSection>
      <ListRow
        title="Export lending history"
        detail="Every loan, as a CSV file"
        leading={<IconTile icon="file-export" color="green" size={44} />}
        isPending={exportMutation.isPending}
        onPress={exportMutation.mutate}
      />
    </ListSection>
  );
}
