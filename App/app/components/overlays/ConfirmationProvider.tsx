import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Alert, Keyboard, Platform } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { typography } from '@app/theme/metrics';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const ConfirmationContext = createContext<
  ((confirmation: Confirmation) => Promise<boolean>) | null
>(null);

function showIosAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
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
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: OpenConfirmation) {
  return (
    <Portal>
      <Dialog visible onDismiss={() => resolve(false)} testID="confirmation-dialog">
        <Dialog.Title style={typography.sectionTitle}>{title}</Dialog.Title>
        <Dialog.Content>
          <AppText color="textSecondary">{message}</AppText>
        </Dialog.Content>
        <Dialog.Actions style={{ flexWrap: 'wrap' }}>
          <AppButton label={cancelLabel} variant="text" isCompact onPress={() => resolve(false)} />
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
      showConfirmation({ ...confirmation, resolve }),
    );
    setOpenConfirmation(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {openConfirmation && <AndroidDialog {...openConfirmation} />}
    </ConfirmationContext>
  );
}
