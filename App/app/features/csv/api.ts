import type { ImportOptions, ImportReport } from '@tapsake/data/csv/schemas';
import { formatByteCount, MAX_CSV_BYTES } from '@tapsake/data/limits';

import { ApiError } from '@app/api/ApiError';
import type { ApiClient } from '@app/api/createApiClient';
import type { UploadRequest } from '@app/services/FileService';

export type ImportInput = ImportOptions & Pick<UploadRequest, 'file'>;
type ImportUpload = ImportInput & Pick<UploadRequest, 'onProgress'> & { dryRun: boolean };

export async function uploadImport(
  api: ApiClient,
  orgId: string,
  { file, columnMapping, dateOrder, dryRun, onProgress }: ImportUpload,
): Promise<ImportReport> {
  if (file.byteCount > MAX_CSV_BYTES) {
    const message = `This file is over the ${formatByteCount(MAX_CSV_BYTES)} limit.`;
    throw new ApiError('PAYLOAD_TOO_LARGE', null, message);
  }
  return api.uploadFile<ImportReport>(`/api/orgs/${orgId}/imports`, {
    method: 'POST',
    file,
    onProgress,
    fields: {
      dryRun: String(dryRun),
      ...(columnMapping && { columnMapping: JSON.stringify(columnMapping) }),
      ...(dateOrder && { dateOrder }),
    },
  });
}
