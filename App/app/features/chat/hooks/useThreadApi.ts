import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '@app/api/createApiClient';
import { useApi } from '@app/api/useApi';
import { useServices } from '@app/services/ServicesContext';

/** The API client of `finderToken`, or that of the session without one. */
export function useThreadApi(finderToken: string | undefined): ApiClient {
  const services = useServices();
  const sessionApi = useApi();
  return useMemo(
    () => (finderToken ? createApiClient({ services, token: finderToken }) : sessionApi),
    [finderToken, services, sessionApi],
  );
}
