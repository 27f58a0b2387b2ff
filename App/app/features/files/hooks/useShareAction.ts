import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@app/api/ApiError';
import type { HeaderAction } from '@app/components/header/HeaderProps';
import { useToast } from '@app/hooks/useToast';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

/** The header button that opens the share sheet with the result of `loadFile`. */
export function useShareAction(loadFile: () => Promise<LocalFile>): HeaderAction {
  const { sharing } = useServices();
  const showToast = useToast();
  const shareMutation = useMutation({
    mutationFn: async () => sharing.shareFile(await loadFile()),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });

  return {
    label: 'Share',
    isEmphasized: true,
    isPending: shareMutation.isPending,
    onPress: () => shareMutation.mutate(),
  };
}
