import { useMutation } from '@tanstack/react-query';

import { formatByteCount, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@tapsake/data/limits';

import { useToast } from '@app/hooks/useToast';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

const MAX_BYTE_COUNTS = { image: MAX_IMAGE_BYTES, pdf: MAX_PDF_BYTES };

/**
 * `pickFile` opens a picker and passes a file within its size limit to `onPick`. `isPicking` stays
 * true while the system copies the file from its provider.
 */
export function useFilePicker(onPick: (file: LocalFile) => void) {
  const { files } = useServices();
  const showToast = useToast();

  const pickMutation = useMutation({
    mutationFn: (kind: 'image' | 'pdf') =>
      kind === 'pdf' ? files.pickDocument(kind) : files.pickImage(),
    onSuccess(file, kind) {
      if (!file) return;
      if (file.byteCount > MAX_BYTE_COUNTS[kind]) {
        const limit = formatByteCount(MAX_BYTE_COUNTS[kind]);
        showToast({ tone: 'danger', title: `This file is over the ${limit} limit.` });
        return;
      }
      onPick(file);
    },
    onError: () =>
      showToast({ tone: 'danger', title: 'That file couldn’t be opened. Try another.' }),
  });

  return { pickFile: pickMutation.mutate, isPicking: pickMutation.isPending };
}
