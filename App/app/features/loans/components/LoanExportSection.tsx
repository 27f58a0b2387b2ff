import { LOAN_EXPORT_FILE_NAME } from '@tapsake/data/loans/lendingTools';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useExportMutation } from '@app/features/csv/hooks/useExportMutation';

export function LoanExportSection({ orgId }: { orgId: string | null }) {
  const path = orgId ? `/api/loan-export?orgId=${orgId}` : '/api/loan-export';
  const exportMutation = useExportMutation(path, LOAN_EXPORT_FILE_NAME);

  return (
    <ListSection>
      <ListRow
        title="Export lending history"
        detail="Every loan, as a CSV file"
        leading={<IconTile icon="tray-arrow-up" color="purple" size={44} />}
        isPending={exportMutation.isPending}
        onPress={exportMutation.mutate}
      />
    </ListSection>
  );
}
