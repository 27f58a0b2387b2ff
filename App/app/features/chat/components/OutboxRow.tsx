import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { ProgressMeter } from '@app/components/ProgressMeter';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { spacing } from '@app/theme/metrics';

import type { OutboxEntry } from '../hooks/useOutbox';
import type { MessageContent } from '../hooks/useUnsentMessages';
import { bubbleStyles } from './bubbles/bubbleStyles';
import { PdfBubble } from './bubbles/PdfBubble';
import { PhotoBubble } from './bubbles/PhotoBubble';
import { PinBubble } from './bubbles/PinBubble';
import { TextBubble } from './bubbles/TextBubble';

interface Props {
  entry: OutboxEntry;
  canRetry: boolean;
  onRetry: (entry: OutboxEntry) => void;
  onDelete: (entry: OutboxEntry) => void;
}

function ContentBubble({ content }: { content: MessageContent }) {
  if ('body' in content) {
    return content.pin ? (
      <PinBubble pin={content.pin} />
    ) : (
      <TextBubble body={content.body} senderName="You" isOutgoing />
    );
  }
  const { file } = content;
  return file.mimeType.startsWith('image/') ? (
    <PhotoBubble source={{ uri: file.uri }} />
  ) : (
    <PdfBubble file={file} isOutgoing />
  );
}

/** A message that is being sent, or that failed and can be sent again. */
export function OutboxRow({ entry, canRetry, onRetry, onDelete }: Props) {
  useAnnouncement(entry.errorMessage);
  return (
    <View style={bubbleStyles.outgoingColumn}>
      <ContentBubble content={entry.content} />
      {entry.isSending ? (
        <View style={bubbleStyles.caption}>
          {'file' in entry.content && (
            <View style={styles.progress}>
              <ProgressMeter label="Upload" fraction={entry.uploadedFraction} />
            </View>
          )}
          <AppText variant="label" color="textSecondary">
            Sending…
          </AppText>
        </View>
      ) : (
        <>
          <AppText role="alert" variant="label" color="error" style={styles.error}>
            {entry.errorMessage ?? 'This wasn’t sent.'}
          </AppText>
          <View style={styles.actions}>
            <AppButton label="Delete" variant="text" isCompact onPress={() => onDelete(entry)} />
            {canRetry && !entry.isFileRejected && (
              <AppButton
                label="Try again"
                variant="tonal"
                isCompact
                onPress={() => onRetry(entry)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: 120, marginRight: spacing.xs },
  error: { paddingHorizontal: spacing.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', paddingVertical: spacing.xs },
});
