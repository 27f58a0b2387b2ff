import { useMutation } from '@tanstack/react-query';

import { useApi } from '@app/api/useApi';

import { type ImportInput, uploadImport } from '../api';

/** A dry run, which changes nothing on the server. */
export function usePreviewMutation(orgId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (input: ImportInput) => uploadImport(api, orgId, { ...input, dryRun: true }),
  });
}
