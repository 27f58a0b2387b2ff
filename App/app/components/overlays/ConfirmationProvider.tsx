import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Alert, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { spacing, typography } from '@app/theme/metrics';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { UnderlyingContent } from './UnderlyingContent';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  cancelLabel: string;
  resolve: (isConfirmed: boolean) => void;
}

export const ConfirmationContext = createContext<
  ((confirmation: Confirmation) => Promise<boolean>) | null
>(null);

function showIosAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: OpenConfirmation) {
  Alert.alert(title, message, [
    { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
    {
      text: confirmLabel,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(true),
    },
  ]);
}

function AndroidDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: OpenConfirmation) {
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => resolve(false)}
        testID="confirmation-dialog"
        style={styles.dialog}
      >
        <ScrollView style={styles.texts}>
          <Dialog.Title style={styles.title}>{title}</Dialog.Title>
          <Dialog.Content>
            <AppText color="textSecondary">{message}</AppText>
          </Dialog.Content>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <AppButton
            label={cancelLabel}
            variant="text"
            isCompact
            onPress={() => resolve(false)}
            style={styles.cancelButton}
          />
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'tonal'}
            isCompact
            onPress={() => resolve(true)}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [openConfirmation, setOpenConfirmation] = useState<OpenConfirmation | null>(null);

  const requestConfirmation = useCallback(async (confirmation: Confirmation) => {
    Keyboard.dismiss();
    const showConfirmation = Platform.OS === 'ios' ? showIosAlert : setOpenConfirmation;
    const isConfirmed = await new Promise<boolean>((resolve) =>
      showConfirmation({ cancelLabel: 'Cancel', ...confirmation, resolve }),
    );
    setOpenConfirmation(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <UnderlyingContent isCovered={openConfirmation !== null}>{children}</UnderlyingContent>
      {openConfirmation && <AndroidDialog {...openConfirmation} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
  texts: { flexGrow: 0 },
  title: { ...typography.sectionTitle, marginTop: 0 },
  // The reduced padding fits "Keep editing" and "Discard" on one line at a screen width of 320.
  actions: { flexWrap: 'wrap', rowGap: spacing.sm, paddingLeft: spacing.sm },
  cancelButton: { paddingHorizontal: spacing.sm },
});
