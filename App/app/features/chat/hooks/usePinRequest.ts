import { useMutation } from '@tanstack/react-query';

import type { Pin } from '@tapsake/data/scans/pin';

import { useConfirmation } from '@app/hooks/useConfirmation';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

/** `requestPin` passes the phone's position to `onPin`, or tells the user why there is none. */
export function usePinRequest(onPin: (pin: Pin) => void) {
  const { links, location } = useServices();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  async function offerSettings() {
    const isConfirmed = await requestConfirmation({
      title: 'Location access is off',
      message: 'Allow Tapsake to use your location to show the owner where the item is.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await links.openSettings();
  }

  const pinMutation = useMutation({ mutationFn: () => location.requestPin() });

  function requestPin(): void {
    // The callbacks of `mutate` are skipped after an unmount, so leaving the thread sends no pin.
    pinMutation.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'granted') onPin(result.pin);
        else if (result.status === 'denied') void offerSettings();
        else showToast({ tone: 'danger', title: 'Couldn’t find your location. Try again.' });
      },
    });
  }

  return { requestPin, isLocating: pinMutation.isPending };
}
