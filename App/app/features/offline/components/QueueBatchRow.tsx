import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { RemovableRow } from '@app/components/RemovableRow';
import { ToneIcon } from '@app/components/ToneIcon';
import { formatDayAndTime } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import { useOfflineStore } from '../hooks/useOfflineStore';
import type { Batch } from '../queue/OperationKind';
import { describeBatch, type QueueEntry } from '../queue/QueueEntry';

export function QueueBatchRow({ batch }: { batch: Batch<QueueEntry> }) {
  const { queue } = useOfflineStore();
  const [{ createdAt, errorMessage }] = batch;
  const { icon, title } = describeBatch(batch);
  const time = capitalizeFirstLetter(formatDayAndTime(createdAt));

  if (errorMessage === undefined) {
    return (
      <ListRow
        title={title}
        detail={joinDetails('Waiting', time)}
        leading={<ToneIcon icon={icon} tone="primary" />}
      />
    );
  }
  return (
    <RemovableRow
      icon="close"
      label={`Dismiss ${title}`}
      onRemove={() => void queue.dismissRejectedEntries(batch)}
    >
      <ListRow
        title={title}
        detail={
          <>
            <AppText variant="detail" color="error">
              {errorMessage}
            </AppText>
            {`\n${time}`}
          </>
        }
        isDetailExpanded
        leading={<ToneIcon icon={icon} tone="danger" />}
      />
    </RemovableRow>
  );
}
