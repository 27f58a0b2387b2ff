import { AppButton } from './AppButton';
import { ButtonRow } from './ButtonRow';

interface ButtonMutation {
  isPending: boolean;
  mutate: () => void;
}

interface Props {
  acceptMutation: ButtonMutation;
  declineMutation: ButtonMutation;
}

/** Decline and Accept for a request card. Each is disabled while the other is pending. */
export function AcceptDeclineButtons({ acceptMutation, declineMutation }: Props) {
  return (
    <ButtonRow>
      <AppButton
        label="Decline"
        variant="tonal"
        isCompact
        isPending={declineMutation.isPending}
        isDisabled={acceptMutation.isPending}
        onPress={declineMutation.mutate}
      />
      <AppButton
        label="Accept"
        isCompact
        isPending={acceptMutation.isPending}
        isDisabled={declineMutation.isPending}
        onPress={acceptMutation.mutate}
      />
    </ButtonRow>
  );
}
