import { useMutation } from '@tanstack/react-query';

import type { PinState } from '@tapsake/data/finder/wording';

import { useServices } from '@app/services/ServicesContext';

/** The state of "Share my location". `state` is undefined while the option is off. */
export function usePinOption() {
  const { location } = useServices();
  const pinMutation = useMutation({ mutationFn: () => location.requestPin() });
  const state: PinState | undefined = pinMutation.isPending
    ? { status: 'locating' }
    : pinMutation.data;

  return {
    state,
    pin: state?.status === 'granted' ? state.pin : null,
    setIsOn: (isOn: boolean) => (isOn ? pinMutation.mutate() : pinMutation.reset()),
  };
}
