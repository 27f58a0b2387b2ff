import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useIsOnline } from '@app/hooks/useIsOnline';
import { formatQuantity } from '@app/utils/formatCounts';

import { useOfflineStore } from '../hooks/useOfflineStore';
import { useQueueStatus } from '../hooks/useQueueStatus';

export function QueueSummary() {
  const { queue } = useOfflineStore();
  const { pendingCount, rejectedCount } = useQueueStatus();
  const isOnline = useIsOnline();

  return (
    <>
      {rejectedCount > 0 && (
        <StatusCard
          leading={<ToneIcon icon="alert-circle" tone="danger" />}
          title={`${formatQuantity(rejectedCount, 'change')} not accepted`}
          titleTone="danger"
          detail="Your other changes aren’t affected."
        >
          {rejectedCount > 1 && (
            <AppButton
              label="Dismiss all"
              variant="tonal"
              isCompact
              onPress={() => void queue.dismissRejectedEntries(queue.listEntries())}
            />
          )}
        </StatusCard>
      )}
      {pendingCount > 0 && (
        <StatusCard
          leading={
            <ToneIcon
              icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
              tone="neutral"
            />
          }
          title={`${formatQuantity(pendingCount, 'change')} saved on this phone`}
          detail={
            isOnline
              ? 'Tapsake keeps trying until everything is sent.'
              : 'Sending starts once you’re connected and the app is open.'
          }
        >
          {isOnline && (
            <AppButton
              label="Send now"
              variant="tonal"
              isCompact
              onPress={() => queue.resumeUploads()}
            />
          )}
        </StatusCard>
      )}
    </>
  );
}
