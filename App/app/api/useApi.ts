import type { ApiClient } from './createApiClient';
import { useSession } from './useSession';

export function useApi(): ApiClient {
  return useSession().api;
}
