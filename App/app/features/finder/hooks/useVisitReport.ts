import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAnonymousApi } from './useAnonymousApi';

interface Visit {
  tagCode: string;
  scanId: string;
}

/** Logs the scan. Offline, the request waits for the connection. */
export function useVisitReport({ tagCode, scanId }: Visit, isEnabled: boolean): void {
  const api = useAnonymousApi();
  const { mutate: reportVisit } = useMutation({
    mutationFn: (visit: Visit) =>
      api.post(`/api/public/tags/${visit.tagCode}/visits`, { id: visit.scanId }),
    networkMode: 'online',
  });

  useEffect(() => {
    if (isEnabled) reportVisit({ tagCode, scanId });
  }, [isEnabled, reportVisit, tagCode, scanId]);
}
