import { AppButton } from '@app/components/AppButton';
import { ButtonRow } from '@app/components/ButtonRow';
import { useItemLostMutation } from '@app/features/items/hooks/useItemLostMutation';

import type { SheetDescription } from './describeSheet';

export interface SheetCallbacks {
  onChangeHolder: (isUndo: boolean) => void;
  onMarkedFound: () => void;
  onClose: () => void;
}

interface Props extends SheetCallbacks {
  itemId: string;
  button: SheetDescription['button'];
}

export function SheetButtons({ itemId, button, onChangeHolder, onMarkedFound, onClose }: Props) {
  const lostMutation = useItemLostMutation(itemId);

  if (!button || button === 'undo') {
    return (
      <ButtonRow>
        {button && (
          <AppButton
            label="Undo"
            icon="undo-variant"
            variant="tonal"
            onPress={() => onChangeHolder(true)}
          />
        )}
        <AppButton label="Done" onPress={onClose} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <AppButton label="Done" variant="tonal" onPress={onClose} />
      {button === 'markFound' ? (
        <AppButton
          label="Mark found"
          isPending={lostMutation.isPending}
          onPress={() => lostMutation.mutate(false, { onSuccess: onMarkedFound })}
        />
      ) : (
        <AppButton
          label={button === 'checkout' ? 'Check out' : 'Return'}
          onPress={() => onChangeHolder(false)}
        />
      )}
    </ButtonRow>
  );
}
