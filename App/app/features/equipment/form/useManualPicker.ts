import { useMutation } from '@tanstack/react-query';

import { formatByteCount, MAX_PDF_BYTES } from '@tapsake/data/limits';

import { useToast } from '@app/hooks/useToast';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

/** Opens the document picker. It stays pending while the system copies the file from its provider. */
export function useManualPicker(onPick: (file: LocalFile) => void) {
  const { files } = useServices();
  const showToast = useToast();

  return useMutation({
    mutationFn: () => files.pickDocument('pdf'),
    onSuccess(file) {
      if (!file) return;
      if (file.byteCount > MAX_PDF_BYTES) {
        const title = `This file is over the ${formatByteCount(MAX_PDF_BYTES)} limit.`;
        showToast({ tone: 'danger', title });
        return;
      }
      onPick(file);
    },
    onError: () => showToast({ tone: 'danger', title: 'That file couldn’t be opened. Try again.' }),
  });
}
