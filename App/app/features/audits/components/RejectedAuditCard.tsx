import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';

import type { AuditReplica } from '../replica/AuditReplica';

/** For an audit that was started offline and that the server then rejected. */
export function RejectedAuditCard({ replica }: { replica: AuditReplica }) {
  const resendMutation = useApiMutation({ mutationFn: () => replica.resendAudit() });
  return (
    <StatusCard
      leading={<ToneIcon icon="cloud-alert" tone="warning" />}
      title="Only on this phone"
      titleTone="warning"
      detail="This audit wasn’t accepted. Your scans are kept here while you stay signed in."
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
