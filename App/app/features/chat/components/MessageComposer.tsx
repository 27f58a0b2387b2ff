import { StyleSheet, TextInput, View } from 'react-native';

import { messageBodySchema, type Thread } from '@tapsake/data/chat/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { ThemeColors } from '@app/theme/colors';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing, typography } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { useDraftText } from '../hooks/useDraftText';
import type { MessageContent } from '../hooks/useUnsentMessages';
import { AttachButton } from './AttachButton';

interface Props {
  thread: Thread;
  /** Sending is disabled. The field stays editable, so a brief outage does not close the keyboard. */
  isOffline: boolean;
  onSend: (content: MessageContent) => void;
}

function getSendButtonColors(colors: ThemeColors, isOffline: boolean, canSend: boolean) {
  if (isOffline) return { fill: colors.surfaceVariant, text: colors.textDisabled };
  return canSend ? { fill: colors.primary, text: colors.onPrimary } : colors.tones.primary;
}

export function MessageComposer({ thread, isOffline, onSend }: Props) {
  const { colors } = useTheme();
  const [text, setText] = useDraftText(thread.id);
  const { data: body = '', error } = messageBodySchema.safeParse(text);
  const canSend = body !== '' && !isOffline;
  const sendColors = getSendButtonColors(colors, isOffline, canSend);
  const errorMessage = error?.issues[0]?.message;
  useAnnouncement(errorMessage);

  function sendText() {
    onSend({ body });
    setText('');
  }

  return (
    <>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="detail" color="error" isCentered style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <View style={styles.row}>
        <AttachButton
          canSharePin={thread.kind === 'found' && thread.side === 'other'}
          isDisabled={isOffline}
          onSend={onSend}
        />
        <TextInput
          aria-label="Message"
          multiline
          value={text}
          onChangeText={setText}
          placeholder={isOffline ? 'Reconnect to send' : 'Message'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { color: colors.text, borderColor: colors.separator },
            isOffline && {
              backgroundColor: colors.surfaceVariant,
              borderColor: colors.surfaceVariant,
            },
          ]}
        />
        <PressableArea
          aria-label="Send"
          disabled={!canSend}
          onPress={sendText}
          style={[styles.sendButton, { backgroundColor: sendColors.fill }]}
        >
          <Glyph name="arrow-up" size={24} color={sendColors.text} />
        </PressableArea>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    fontSize: typography.body.fontSize,
  },
  sendButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.pill,
  },
});
