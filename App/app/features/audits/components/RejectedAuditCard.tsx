import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';

import type { AuditReplica } from '../replica/AuditReplica';
import { AUDIT_RETENTION_DAYS } from '../replica/AuditStorage';
import { listRejectedEntries } from '../replica/queuedOperations';

/** For an audit that was started offline and that the server then rejected. */
export function RejectedAuditCard({ replica }: { replica: AuditReplica }) {
  const { queue } = useOfflineStore();
  const [firstRejection] = listRejectedEntries(queue, replica.auditId);
  const reason = firstRejection?.errorMessage ?? 'This audit wasn’t accepted.';
  const resendMutation = useApiMutation({ mutationFn: () => replica.resendAudit() });
  return (
    <StatusCard
      leading={<ToneIcon icon="cloud-alert" tone="warning" />}
      title="Only on this phone"
      titleTone="warning"
      detail={`${reason} Your scans are kept here for ${AUDIT_RETENTION_DAYS} days, or until you sign out.`}
    >
      <AppButton
        label="Send again"
        variant="tonal"
        isCompact
        isPending={resendMutation.isPending}
        onPress={resendMutation.mutate}
      />
    </StatusCard>
  );
}
