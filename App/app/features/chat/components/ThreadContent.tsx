import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SocketClient, ThreadState } from '@tapsake/chat-client';
import { getReadOnlyReason } from '@tapsake/data/chat/messageRules';
import type { Message } from '@tapsake/data/chat/schemas';

import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { OfflineBanner } from '@app/features/offline/components/OfflineBanner';
import { useTheme } from '@app/theme/useTheme';

import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useOlderMessages } from '../hooks/useOlderMessages';
import { useOutbox } from '../hooks/useOutbox';
import { useReadReceipts } from '../hooks/useReadReceipts';
import { useThreadMenuAction } from '../hooks/useThreadMenuAction';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ThreadBanner } from './ThreadBanner';

interface Props {
  client: SocketClient;
  state: ThreadState;
  storeMessages: (messages: Message[]) => void;
}

/** The Thread screen of a loaded thread. */
export function ThreadContent({ client, state, storeMessages }: Props) {
  const { thread, messages } = state;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const menuAction = useThreadMenuAction(thread);
  const olderMessages = useOlderMessages(state, storeMessages);
  const outbox = useOutbox(client, state, storeMessages);
  const status = useConnectionStatus(client);
  useReadReceipts(client, state);

  const isOffline = status === 'offline' || status === 'unauthorized';
  const readOnlyReason = getReadOnlyReason(thread);
  const footerStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.separator,
  };

  return (
    <ScreenLayout title={thread.counterpartName} rightAction={menuAction} hasBanner={false}>
      {/* The keyboard covers the home bar, so the footer's inset goes behind it. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.screen}
      >
        <ThreadBanner thread={thread} />
        <OfflineBanner isDisconnected={isOffline} />
        {messages.length + outbox.entries.length > 0 ? (
          <MessageList
            state={state}
            olderMessages={olderMessages}
            outbox={outbox}
            canSend={!isOffline && !readOnlyReason}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <EmptyState
              icon="message-text-outline"
              title="No messages yet"
              message={`Your messages with ${thread.counterpartName} appear here.`}
            />
          </ScrollView>
        )}
        <View style={[styles.footer, footerStyle]}>
          {readOnlyReason ? (
            <ReadOnlyNotice thread={thread} reason={readOnlyReason} />
          ) : (
            <MessageComposer thread={thread} isOffline={isOffline} onSend={outbox.sendContent} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
});
