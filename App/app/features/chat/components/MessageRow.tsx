import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';
import { formatDay, formatTimeOfDay } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import type { MessageLayout } from '../layOutMessages';
import { AttachmentBubble } from './bubbles/AttachmentBubble';
import { bubbleStyles } from './bubbles/bubbleStyles';
import { PinBubble } from './bubbles/PinBubble';
import { TextBubble } from './bubbles/TextBubble';
import { ReadTick } from './ReadTick';

export const MessageRow = memo(function MessageRow(layout: MessageLayout) {
  const { isOutgoing, isRead, isFirstOfDay, isLastOfGroup, senderName } = layout;
  const { body, pin, attachment, createdAt } = layout.message;
  const deliveryStatus = isRead ? 'Read' : 'Sent';
  const caption = joinDetails(
    layout.isSenderNameVisible && senderName,
    formatTimeOfDay(createdAt),
    isOutgoing && deliveryStatus,
  );

  return (
    <View style={isOutgoing ? bubbleStyles.outgoingColumn : bubbleStyles.incomingColumn}>
      {isFirstOfDay && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.day}>
          {capitalizeFirstLetter(formatDay(createdAt))}
        </AppText>
      )}
      {body !== '' && <TextBubble body={body} senderName={senderName} isOutgoing={isOutgoing} />}
      {pin && <PinBubble pin={pin} />}
      {attachment && <AttachmentBubble attachment={attachment} isOutgoing={isOutgoing} />}
      {isLastOfGroup && (
        <View style={bubbleStyles.caption}>
          <AppText variant="label" color="textSecondary" style={styles.caption}>
            {caption}
          </AppText>
          {isOutgoing && <ReadTick isRead={isRead} />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  caption: { flexShrink: 1, fontWeight: '400' },
});
