import { ToastContext } from '@app/components/overlays/ToastProvider';

import { useRequiredContext } from './useRequiredContext';

/** Returns `showToast`. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}
