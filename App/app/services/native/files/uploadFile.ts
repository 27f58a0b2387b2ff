import { unlink, uploadFiles } from '@dr.pogodin/react-native-fs';
import { z } from 'zod';

import type { FileService, UploadRequest } from '../../FileService';
import { createCachePath } from './fileCache';
import { writeMultipartBody } from './writeMultipartBody';

// react-native-fs sets no upload timeout on Android. This value equals the default on iOS.
const IDLE_TIMEOUT_MS = 60_000;

const responseSchema = z.object({ statusCode: z.number(), body: z.string() });
const statusErrorSchema = z.object({ result: responseSchema });

/** `uploadFiles` rejects for a status of 400 or above, with the response in `error.result`. */
function recoverErrorResponse(error: unknown) {
  const statusError = statusErrorSchema.safeParse(error);
  if (!statusError.success) throw error;
  return statusError.data.result;
}

function sendBodyFile(request: UploadRequest, bodyPath: string, contentType: string) {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise((resolve, reject) => {
    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(
        () => reject(new Error(`The upload was idle for ${IDLE_TIMEOUT_MS} ms`)),
        IDLE_TIMEOUT_MS,
      );
    }

    const upload = uploadFiles({
      toUrl: request.url,
      method: request.method,
      binaryStreamOnly: true,
      // Android takes the Content-Type from `headers`; iOS takes it from `filetype`.
      headers: { ...request.headers, 'Content-Type': contentType },
      files: [{ filename: 'body', filepath: bodyPath, filetype: contentType }],
      progress({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
        // The callback also receives the events of concurrent uploads.
        if (jobId !== upload.jobId) return;
        restartIdleTimer();
        request.onProgress?.(totalBytesSent / totalBytesExpectedToSend);
      },
    });
    restartIdleTimer();
    upload.promise.then(resolve, reject);
  }).finally(() => clearTimeout(idleTimer));
}

export const uploadFile: FileService['uploadFile'] = async (request) => {
  const bodyPath = await createCachePath('multipart-body');
  const contentType = await writeMultipartBody(bodyPath, request);
  const result = await sendBodyFile(request, bodyPath, contentType)
    .catch(recoverErrorResponse)
    .finally(() => unlink(bodyPath));

  // After a network failure, iOS resolves without a statusCode instead of rejecting.
  const response = responseSchema.safeParse(result);
  if (!response.success) throw new Error('The upload received no response');
  return { status: response.data.statusCode, body: response.data.body };
};
