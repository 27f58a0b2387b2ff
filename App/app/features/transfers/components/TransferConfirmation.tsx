import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { Item } from '@tapsake/data/items/schemas';
import { TRANSFER_LIFETIME_DAYS } from '@tapsake/data/transfers/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { Footnote } from '@app/components/Footnote';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useBackButton } from '@app/hooks/useBackButton';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { formatDay, getLocalCalendarDate } from '@app/utils/formatDates';

import { TransferContents } from './TransferContents';
import { TransferHeader } from './TransferHeader';

interface Props {
  item: Item;
  toEmail: string;
  onBack: () => void;
}

export function TransferConfirmation({ item, toEmail, onBack }: Props) {
  const api = useApi();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [transferId] = useState(() => generateUuid());
  const sendMutation = useApiMutation({
    mutationFn: () => api.post(`/api/items/${item.id}/transfers`, { id: transferId, toEmail }),
    onSuccess: () => showToast({ tone: 'success', title: 'Transfer request sent' }),
  });
  const isSending = sendMutation.isPending;
  useDiscardGuard({ hasUnsavedChanges: true, isSaving: isSending });

  // Android's back button does what the header's Back does, instead of closing the screen.
  useBackButton(isFocused, () => {
    if (!isSending) onBack();
    return true;
  });

  const expiryDay = formatDay(getLocalCalendarDate(TRANSFER_LIFETIME_DAYS));
  const closeScreen = () => navigation.goBack();

  return (
    <ScreenLayout
      title="Transfer"
      leftAction={{ label: 'Back', isDisabled: isSending, onPress: onBack }}
    >
      <ScrollContent>
        <TransferHeader item={item} toEmail={toEmail} />
        <View style={styles.details}>
          <TransferContents item={item} />
          <Footnote
            icon="clock-outline"
            text={`It stays yours until they accept. The request expires in ${TRANSFER_LIFETIME_DAYS} days, on ${expiryDay}.`}
          />
          <Footnote
            icon="message-lock-outline"
            text="Once they accept, your chats about it close and its public note is cleared."
          />
          {item.orgName !== null && (
            <Footnote
              icon="office-building-outline"
              text={`Its checkouts, activity and audits stay with ${item.orgName}.`}
            />
          )}
        </View>
      </ScrollContent>
      <BottomBar>
        <AppButton
          label="Send transfer request"
          isPending={isSending}
          onPress={() => sendMutation.mutate(undefined, { onSuccess: closeScreen })}
        />
        <AppButton label="Cancel" variant="text" isDisabled={isSending} onPress={closeScreen} />
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
