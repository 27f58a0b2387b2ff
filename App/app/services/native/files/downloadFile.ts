import { downloadFile as startDownload, type DownloadResultT } from '@dr.pogodin/react-native-fs';

import type { FileService } from '../../FileService';
import { createCachePath } from './fileCache';
import { convertPathToUri } from './fileUri';

const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;

export const downloadFile: FileService['downloadFile'] = async (request) => {
  const path = await createCachePath(request.fileName);
  const { statusCode, bytesWritten } = await new Promise<DownloadResultT>((resolve, reject) => {
    startDownload({
      fromUrl: request.url,
      toFile: path,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // When iOS could resume an interrupted download, it calls this and leaves `promise` pending.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject);
  });

  return {
    status: statusCode,
    file: {
      uri: convertPathToUri(path),
      name: request.fileName,
      mimeType: request.mimeType,
      byteCount: bytesWritten,
    },
  };
};
