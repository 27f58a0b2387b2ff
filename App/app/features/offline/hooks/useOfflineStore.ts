import { useRequiredContext } from '@app/hooks/useRequiredContext';

import { OfflineContext } from '../OfflineContext';

export function useOfflineStore() {
  return useRequiredContext(OfflineContext, 'OfflineContext');
}
