import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '@app/api/createApiClient';
import { useServices } from '@app/services/ServicesContext';

/** A client without the session token, so that no request ties a finder to their account. */
export function useAnonymousApi(): ApiClient {
  const services = useServices();
  return useMemo(() => createApiClient({ services, token: null }), [services]);
}
