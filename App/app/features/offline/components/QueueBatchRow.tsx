import { AppText } from '@app/components/AppText';
import { GlyphButton } from '@app/components/GlyphButton';
import { ListRow } from '@app/components/ListRow';
import { StatusChip } from '@app/components/StatusChip';
import { ToneIcon } from '@app/components/ToneIcon';
import { useTheme } from '@app/theme/useTheme';
import { formatDayAndTime } from '@app/utils/formatDates';
import { capitalizeFirstLetter } from '@app/utils/formatText';

import { useOfflineStore } from '../hooks/useOfflineStore';
import type { Batch } from '../queue/OperationKind';
import { describeBatch, type QueueEntry } from '../queue/QueueEntry';

export function QueueBatchRow({ batch }: { batch: Batch<QueueEntry> }) {
  const { queue } = useOfflineStore();
  const { colors } = useTheme();
  const [{ createdAt, errorMessage }] = batch;
  const { icon, title } = describeBatch(batch);
  const time = capitalizeFirstLetter(formatDayAndTime(createdAt));

  if (errorMessage === undefined) {
    return (
      <ListRow
        title={title}
        detail={time}
        leading={<ToneIcon icon={icon} tone="primary" />}
        trailing={<StatusChip label="Waiting" tone="neutral" />}
      />
    );
  }
  return (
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
      trailing={
        <GlyphButton
          icon="close"
          label={`Dismiss ${title}`}
          color={colors.textSecondary}
          onPress={() => void queue.dismissRejectedEntries(batch)}
        />
      }
    />
  );
}
