import { ConfirmationContext } from '@app/components/overlays/ConfirmationProvider';

import { useRequiredContext } from './useRequiredContext';

/** Returns `requestConfirmation`, which resolves to true when the user confirms. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
