import { useRequiredContext } from '@app/hooks/useRequiredContext';

import { SessionContext } from './SessionProvider';

export function useSession() {
  return useRequiredContext(SessionContext, 'SessionContext');
}
