import { useQuery } from '@tanstack/react-query';

import { useServices } from '@app/services/ServicesContext';

import { readFinderThreads } from '../finderThreadStorage';

/** Whether this phone has messaged the owner of a found item. */
export function useHasFinderThreads(): boolean {
  const { storage } = useServices();
  const { data: hasThreads = false } = useQuery({
    queryKey: ['hasFinderThreads'],
    queryFn: async () => (await readFinderThreads(storage)).length > 0,
    networkMode: 'always',
  });
  return hasThreads;
}
