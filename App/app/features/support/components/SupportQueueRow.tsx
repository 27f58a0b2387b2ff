import dayjs from 'dayjs';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { PLAN_NAMES } from '@tapsake/data/billing/planRules';
import type { SupportQueueEntry } from '@tapsake/data/support/schemas';

import { AppText } from '@app/components/AppText';
import { GlyphButton } from '@app/components/GlyphButton';
import { StatusChip } from '@app/components/StatusChip';
import { UserAvatar } from '@app/components/UserAvatar';
import { formatMessagePreview } from '@app/features/chat/describeThread';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { MIN_TARGET_SIZE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatDayAndTime } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

interface Props {
  entry: SupportQueueEntry;
  isRemoving: boolean;
  onRemove: () => void;
}

export function SupportQueueRow({ entry, isRemoving, onRemove }: Props) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { requesterName, plan, subject, replyDueAt } = entry;
  const preview = formatMessagePreview(entry.lastMessage);
  const isOverdue = dayjs().isAfter(replyDueAt);
  const deadline = `${isOverdue ? 'Was due' : 'Reply by'} ${formatDayAndTime(replyDueAt)}`;

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={joinDetails(requesterName, PLAN_NAMES[plan], subject, deadline, preview)}
        onPress={() => navigation.navigate('Thread', { threadId: entry.id })}
        style={({ pressed }) => [styles.summary, pressed && { backgroundColor: colors.highlight }]}
      >
        <UserAvatar name={requesterName} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
              {requesterName}
            </AppText>
            {plan !== 'free' && <StatusChip label={PLAN_NAMES[plan]} tone="primary" />}
          </View>
          <AppText variant="detail">{subject}</AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {preview}
          </AppText>
          <AppText variant="label" color={isOverdue ? 'error' : 'text'} style={styles.deadline}>
            {deadline}
          </AppText>
        </View>
      </Pressable>
      {isRemoving ? (
        <ActivityIndicator
          aria-label="Removing"
          color={colors.textSecondary}
          style={styles.progress}
        />
      ) : (
        <GlyphButton
          icon="check-circle-outline"
          label={`No reply needed for ${requesterName}`}
          color={colors.textSecondary}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  progress: { width: MIN_TARGET_SIZE },
  deadline: { marginTop: spacing.xs },
});
