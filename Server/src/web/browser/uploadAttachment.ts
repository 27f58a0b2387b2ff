import { formatByteCount, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@tapsake/data/limits';

const CONNECTION_ERROR_MESSAGE = 'Not sent. Check your connection.';

/** The file's size or type is not accepted, so a retry would fail too. */
export class FileRejectedError extends Error {}

interface AttachmentUpload {
  id: string;
  threadId: string;
  file: File;
  onProgress: (fraction: number) => void;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export async function uploadAttachment({
  id,
  threadId,
  file,
  onProgress,
}: AttachmentUpload): Promise<void> {
  const maxByteCount = file.type.startsWith('image/') ? MAX_IMAGE_BYTES : MAX_PDF_BYTES;
  if (file.size > maxByteCount) {
    throw new FileRejectedError(`This file is over the ${formatByteCount(maxByteCount)} limit.`);
  }

  const form = new FormData();
  form.append('id', id);
  form.append('file', file);
  const request = new XMLHttpRequest();
  request.responseType = 'json';
  request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(loaded / total));
  request.open('POST', `/api/threads/${threadId}/attachments`);
  request.send(form);
  await new Promise((resolve) => request.addEventListener('loadend', resolve));

  if (request.status === 201) return;
  const body = request.response as { error?: { message: string } } | null;
  const message = body?.error?.message ?? CONNECTION_ERROR_MESSAGE;
  throw [413, 415].includes(request.status) ? new FileRejectedError(message) : new Error(message);
}
